import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { fixedColors } from './colors';
import { useTheme } from './ThemeProvider';

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: fixedColors.alert,
      },
    }),
    [colors, isDark],
  );
}
