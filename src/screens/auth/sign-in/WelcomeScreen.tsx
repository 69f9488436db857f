import { Text } from 'react-native';

export function WelcomeScreen() {
  return <Text role="heading">Porchlight</Text>;
}
