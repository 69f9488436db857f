import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { createStyles, fixedColors, useTheme, type Theme } from '@/theme';

import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

function getVariantColors({ colors }: Theme) {
  const none = 'transparent';
  return {
    primary: { fill: colors.primary, border: none, text: colors.primaryText },
    accent: { fill: colors.accent, border: none, text: colors.accentText },
    outline: { fill: none, border: colors.primary, text: colors.primary },
    danger: { fill: none, border: colors.errorText, text: colors.errorText },
    dangerFilled: { fill: colors.errorText, border: none, text: colors.surface },
    text: { fill: none, border: none, text: colors.accent },
    inverse: { fill: fixedColors.white, border: none, text: fixedColors.navy },
    inverseOutline: { fill: none, border: fixedColors.white, text: fixedColors.white },
  };
}

export type ButtonVariant = keyof ReturnType<typeof getVariantColors>;

export type ButtonProps = Omit<AppPressableProps, 'children'> & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner in place of the label and ignores presses. The button keeps its size. */
  busy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  compact = false,
  busy = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const styles = useStyles();
  const theme = useTheme();
  const { fill, border, text } = getVariantColors(theme)[variant];
  const isCompact = compact || variant === 'text';
  return (
    <AppPressable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        isCompact && styles.compact,
        busy && styles.busy,
        { backgroundColor: fill, borderColor: border },
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && !theme.isLargeText && (
          <Icon inline name={icon} size={isCompact ? 18 : 21} style={{ color: text }} />
        )}
        <AppText variant={isCompact ? 'label' : 'row'} align="center" style={[styles.label, { color: text }]}>
          {label}
        </AppText>
      </View>
      {busy && <ActivityIndicator aria-hidden color={text} style={StyleSheet.absoluteFill} />}
    </AppPressable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    // A pill on one line, and a rounded rectangle when the label wraps.
    borderRadius: sizes.button / 2,
  },
  compact: { minHeight: sizes.touchTarget },
  busy: { opacity: 1 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
