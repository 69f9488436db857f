import { createStyles } from '@/theme';

export const useInputStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    minHeight: sizes.input,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineWidth: 1 },
  invalid: { borderColor: colors.errorText, outlineColor: colors.errorText },
  readOnly: { backgroundColor: colors.surfaceMuted },
}));
