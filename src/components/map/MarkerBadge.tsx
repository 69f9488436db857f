import { View } from 'react-native';

import { createStyles } from '@/theme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

type MarkerBadgeProps = {
  /** Replaces the count. */
  icon?: IconName;
  count?: number;
  selected?: boolean;
};

export function MarkerBadge({ icon, count, selected = false }: MarkerBadgeProps) {
  const styles = useStyles();
  const color = selected ? 'primaryText' : 'text';
  return (
    <View collapsable={false} style={styles.target}>
      <View style={[styles.badge, selected && styles.selected]}>
        {icon ? (
          <Icon name={icon} size={18} color={color} />
        ) : (
          <AppText variant="label" color={color} maxScale={1}>
            {count}
          </AppText>
        )}
      </View>
    </View>
  );
}

// A native marker is a bitmap of its own bounds, which would clip a shadow, so the badge has a border.
const useStyles = createStyles(({ colors, radii, spacing }) => ({
  target: { padding: spacing.xxs },
  badge: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.surface, backgroundColor: colors.primary },
}));
