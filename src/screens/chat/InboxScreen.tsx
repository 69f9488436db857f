import { Text } from 'react-native';

export function InboxScreen() {
  return <Text role="heading">Inbox</Text>;
}
