import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, useTheme } from '@/theme';

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** An unframed input in the theme's type and colours. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={colors.textDisabled}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors, getTextStyle }) => {
  const { fontSize, lineHeight } = getTextStyle('body');
  return {
    // A line height misaligns the text of a single-line input on iOS.
    input: { minWidth: 0, fontSize, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
    multiline: { lineHeight, textAlignVertical: 'top' },
  };
});
