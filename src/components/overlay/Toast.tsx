import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { useAnnouncement } from '@/hooks/use-announcement';
import { createStyles } from '@/theme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { hideToast, type ToastContent } from './overlay-store';
import { useEntranceStyle } from './use-entrance-style';

const settingsByTone = {
  success: { icon: 'checkmark-circle', durationMs: 3000 },
  info: { icon: 'information-circle', durationMs: 4000 },
  error: { icon: 'alert-circle', durationMs: 6000 },
} as const;

/** Appears at the top, where neither the keyboard nor a footer covers it, and lets touches through. */
export function Toast({ toast }: { toast: ToastContent }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(-16);
  const { icon, durationMs } = settingsByTone[toast.tone];
  useAnnouncement(toast.message);

  useEffect(() => {
    const timeoutId = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, durationMs]);

  const content = (
    <View style={[styles.container, { top: insets.top }]}>
      <Animated.View
        accessible
        role="status"
        style={[styles.toast, toast.tone === 'error' && styles.error, entranceStyle]}
      >
        <Icon name={icon} color="primaryText" />
        <AppText variant="label" color="primaryText" maxScale={1.5} style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
  // On iOS, a modally presented screen covers the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{content}</FullWindowOverlay>
  ) : (
    content
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    paddingTop: spacing.sm,
    pointerEvents: 'none',
  },
  toast: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.errorText },
  message: { flexShrink: 1 },
}));
