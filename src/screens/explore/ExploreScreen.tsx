import { Text } from 'react-native';

export function ExploreScreen() {
  return <Text role="heading">Explore</Text>;
}
