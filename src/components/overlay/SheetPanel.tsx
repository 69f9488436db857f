import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, useTheme } from '@/theme';

import { Backdrop } from './Backdrop';
import { useEntranceStyle } from './use-entrance-style';

type SheetPanelProps = PropsWithChildren<{ fullHeight?: boolean; onClose: () => void }>;

export function SheetPanel({ fullHeight = false, onClose, children }: SheetPanelProps) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(120);
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.md }]}>
      <Backdrop onPress={onClose} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          fullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom },
          entranceStyle,
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  fullHeight: { flex: 1 },
}));
