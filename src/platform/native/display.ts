import { useWindowDimensions } from 'react-native';

import type { DisplayAdapter } from '../display';

export const display: DisplayAdapter = {
  useFontScale: () => useWindowDimensions().fontScale,
};
