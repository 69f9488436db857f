import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createStyles } from '@/theme';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { FieldError } from './Field';

type CheckboxProps = { label: string; value: boolean; onChange: (value: boolean) => void; error?: string };

export function Checkbox({ label, value, onChange, error }: CheckboxProps) {
  const styles = useStyles();

  function toggleValue() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <View>
      <AppPressable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={toggleValue}
        style={styles.row}
      >
        <View style={[styles.box, Boolean(error) && styles.invalid, value && styles.checked]}>
          {value && <Icon name="checkmark" size={18} color="primaryText" />}
        </View>
        <AppText style={styles.label}>{label}</AppText>
      </AppPressable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  invalid: { borderColor: colors.errorText },
  label: { flex: 1 },
}));
