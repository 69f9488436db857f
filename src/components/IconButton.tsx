import { View } from 'react-native';

import { createStyles, fixedColors } from '@/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

export type IconButtonProps = Omit<AppPressableProps, 'children'> & {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  /** `floating` is for use over a photo or a map, and `inverse` over the photo viewer. */
  variant?: 'outline' | 'primary' | 'plain' | 'floating' | 'inverse';
  badgeCount?: number;
};

const iconColors = {
  outline: 'text',
  primary: 'primaryText',
  plain: 'text',
  floating: 'text',
  inverse: 'tabActive',
} as const;

export function IconButton({
  icon,
  label,
  variant = 'outline',
  badgeCount = 0,
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <AppPressable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} new` : label}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}
    >
      <Icon name={icon} color={iconColors[variant]} />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={badgeCount} tone="alert" />
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  inverse: { backgroundColor: fixedColors.photoLabel },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
