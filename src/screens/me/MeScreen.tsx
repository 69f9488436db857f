import { Text } from 'react-native';

export function MeScreen() {
  return <Text role="heading">Me</Text>;
}
