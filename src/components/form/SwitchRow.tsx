import { Platform, Switch, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles, fixedColors, useTheme } from '@/theme';

import { AppPressable } from '../AppPressable';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { RowLabel } from '../RowLabel';

type SwitchRowProps = {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** A row of a `MenuGroup`. Its label toggles the switch too; screen readers see only the switch as a control. */
export function SwitchRow({ label, description, icon, value, onChange, disabled }: SwitchRowProps) {
  const { colors, isLargeText } = useTheme();
  const styles = useStyles();
  // iOS shows the state in the track, and Android in the thumb.
  const activeColors = Platform.select<{ track: string; thumb: string }>({
    ios: { track: colors.accent, thumb: colors.accentText },
    default: { track: colors.accentMuted, thumb: colors.accent },
  });

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <View style={styles.row}>
      <AppPressable
        role="none"
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={toggleValue}
        style={styles.label}
      >
        {icon && !isLargeText && <IconTile icon={icon} />}
        <RowLabel label={label} description={description} />
      </AppPressable>
      <Switch
        // The native switch ignores `aria-*` props.
        accessible
        accessibilityLabel={label}
        accessibilityState={{ checked: value }}
        value={value}
        onValueChange={toggleValue}
        disabled={disabled}
        trackColor={{ false: colors.inputBorder, true: activeColors.track }}
        thumbColor={value ? activeColors.thumb : fixedColors.white}
        ios_backgroundColor={colors.inputBorder}
        style={styles.control}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  label: {
    flex: 1,
    minHeight: 57,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  control: { alignSelf: 'center', height: Platform.OS === 'ios' ? undefined : 26 },
}));
