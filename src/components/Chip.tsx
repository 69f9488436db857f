import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles } from '@/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type ChipProps = Omit<AppPressableProps, 'children' | 'onPress' | 'role'> & {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** `radio` for one choice of several, `checkbox` for a toggle, `button` for an action. */
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
};

export function Chip({
  label,
  icon,
  selected = false,
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'primaryText' : 'text';

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={handlePress}
      style={[styles.target, style]}
      {...pressableProps}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon inline name={icon} size={16} color={color} />}
        <AppText variant="secondaryBold" color={color} maxScale={1.6} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </AppPressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
}));
