import { View } from 'react-native';

import { createStyles, fixedColors } from '@/theme';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

type CountBadgeProps = {
  count: number;
  /** `alert` is the small red badge on an icon; `primary` is for a list row. */
  tone?: 'primary' | 'alert';
};

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, tone = 'primary' }: CountBadgeProps) {
  const styles = useStyles();
  if (count <= 0) return null;

  const isAlert = tone === 'alert';
  return (
    <View style={[styles.badge, isAlert && styles.alert]}>
      <AppText
        variant="captionBold"
        color="primaryText"
        maxScale={isAlert ? 1 : 1.4}
        style={isAlert && styles.alertText}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  alert: { minWidth: 19, minHeight: 19, paddingHorizontal: 5, backgroundColor: fixedColors.alert },
  alertText: { color: fixedColors.white },
}));
