import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/form/AppTextInput';
import { Row } from '@/components/Layout';
import { createStyles } from '@/theme';

export const CODE_LENGTH = 6;

type CodeInputProps = { value: string; isInvalid: boolean; onChange: (value: string) => void };

/** Digit boxes under one invisible input, which receives typing, paste and the system's autofill. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : undefined;

  // Taking the last digits lets a pasted code replace those typed before it.
  function handleChangeText(text: string) {
    onChange(text.replace(/\D/g, '').slice(-CODE_LENGTH));
  }

  return (
    <View>
      <Row aria-hidden gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === activeIndex && styles.active, isInvalid && styles.invalid]}
          >
            <AppText variant="title" maxScale={1.4}>
              {value[index]}
            </AppText>
          </View>
        ))}
      </Row>
      <AppTextInput
        aria-label="6-digit code"
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        caretHidden
        inputMode="numeric"
        selectionColor="transparent"
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.selectedBackground },
  invalid: { borderColor: colors.errorText, backgroundColor: colors.surface },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { position: 'absolute', width: '100%', height: '100%', color: 'transparent', opacity: 0.02 },
}));
