import { Text } from 'react-native';

export function MemberStatusScreen() {
  return <Text role="heading">Your application</Text>;
}
