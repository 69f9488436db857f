import { Text } from 'react-native';

export function FellowsScreen() {
  return <Text role="heading">Fellows</Text>;
}
