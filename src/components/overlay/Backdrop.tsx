import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { fixedColors } from '@/theme';

import { useEntranceStyle } from './use-entrance-style';

/** Not focusable: every overlay also has a labelled button that dismisses it. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  const entranceStyle = useEntranceStyle(0);
  return (
    <Animated.View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: fixedColors.backdrop }, entranceStyle]}
    />
  );
}
