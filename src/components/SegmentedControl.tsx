import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles } from '@/theme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';

/** A segment with an `icon` shows it in place of the label. */
export type Segment<Value> = { value: Value; label: string; icon?: IconName; badgeCount?: number };

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(({ badgeCount = 0, ...option }) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primaryText' : 'text';
        return (
          <AppPressable
            key={option.value}
            role="tab"
            aria-label={badgeCount > 0 ? `${option.label}, ${badgeCount} new` : option.label}
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.target, !option.icon && styles.textTarget]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon ? (
                <Icon name={option.icon} size={20} color={color} />
              ) : (
                <AppText variant="secondaryBold" color={color} maxScale={1.3}>
                  {option.label}
                </AppText>
              )}
              <CountBadge count={badgeCount} tone="alert" />
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isHighContrast, radii, spacing }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: isHighContrast ? 1 : 0,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  target: { padding: spacing.xs },
  textTarget: { flexGrow: 1 },
  segment: {
    minWidth: 40,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.primary },
}));
