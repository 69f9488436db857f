import { Text } from 'react-native';

export function CommunityScreen() {
  return <Text role="heading">Community</Text>;
}
