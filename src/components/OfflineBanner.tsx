import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { createStyles } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfflineBanner({ message = 'You’re offline. Showing what’s saved.' }: { message?: string }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="warningText" />
      <AppText variant="tag" color="warningText" maxScale={1.3} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, isHighContrast, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    borderBottomWidth: isHighContrast ? 1 : 0,
    borderBottomColor: colors.warningBorder,
    backgroundColor: colors.warningFill,
  },
  message: { flex: 1 },
}));
