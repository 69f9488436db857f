import { useState } from 'react';

import { countCharacters } from '@/lib/format';
import { useTheme } from '@/theme';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './input-styles';

const COUNTER_THRESHOLD_RATIO = 0.7;

export type TextFieldProps = FieldProps &
  AppTextInputProps & {
    value: string;
    /** Drives the counter. Longer input is flagged and never truncated, so a paste loses nothing. */
    maxLength?: number;
    /** The initial height of a multiline field. */
    minLines?: number;
  };

export function TextField({
  label,
  hint,
  privacyNote,
  error,
  maxLength,
  minLines = 4,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { getTextStyle, spacing } = useTheme();
  const styles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(inputProps.value);
  const hasCounter =
    maxLength !== undefined && (inputProps.multiline || length >= maxLength * COUNTER_THRESHOLD_RATIO);

  return (
    <Field
      label={label}
      hint={hint}
      privacyNote={privacyNote}
      error={error}
      counter={hasCounter ? { length, maxLength } : undefined}
    >
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint ?? privacyNote}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.frame,
          inputProps.multiline && { minHeight: minLines * getTextStyle('body').lineHeight + spacing.xl + 2 },
          inputProps.editable === false && styles.readOnly,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
}
