import { createStyles } from '@/theme';

import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Column } from '../Layout';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './input-styles';

type SelectFieldProps = FieldProps & {
  icon: IconName;
  valueText: string | undefined;
  placeholder: string;
  onPress: () => void;
  /** Adds a button that clears an optional value. */
  onClear?: () => void;
};

/** Looks like a text field and opens a picker. */
export function SelectField({
  icon,
  valueText,
  placeholder,
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps) {
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const isClearable = Boolean(valueText && onClear);
  return (
    <Field {...fieldProps}>
      <Column justify="center">
        <AppPressable
          aria-label={`${fieldProps.label}, ${valueText ?? placeholder}`}
          onPress={onPress}
          style={[
            inputStyles.frame,
            Boolean(fieldProps.error) && inputStyles.invalid,
            styles.row,
            isClearable && styles.clearable,
          ]}
        >
          <Icon name={icon} size={20} />
          <AppText color={valueText ? 'text' : 'textDisabled'} style={styles.value}>
            {valueText ?? placeholder}
          </AppText>
        </AppPressable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={`Clear ${fieldProps.label.toLowerCase()}`}
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </Column>
    </Field>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
  clearable: { paddingRight: sizes.touchTarget },
  clearButton: { position: 'absolute', right: spacing.xxs },
}));
