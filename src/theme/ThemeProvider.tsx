import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { useAppearanceStore } from './appearance-store';
import { buildTheme, calculateFontScale } from './theme';

const ThemeContext = createContext(buildTheme('light', 1));

export function ThemeProvider({
  systemFontScale = 1,
  children,
}: PropsWithChildren<{ systemFontScale?: number }>) {
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { colorMode, textSize } = useAppearanceStore();
  const paletteName = colorMode === 'system' ? systemPaletteName : colorMode;
  const fontScale = calculateFontScale(systemFontScale, textSize);
  const theme = useMemo(() => buildTheme(paletteName, fontScale), [paletteName, fontScale]);

  // The root view is visible behind screen transitions and the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme.colors.background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme() {
  return use(ThemeContext);
}
