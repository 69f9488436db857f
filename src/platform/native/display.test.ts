import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { display } from './display';

test('follows a change of the system text size', () => {
  const { result } = renderHook(display.useFontScale);

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } }));

  expect(result.current).toBe(1.5);
});
