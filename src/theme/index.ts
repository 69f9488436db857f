export { useAppearanceStore, useIsAppearanceLoaded, type ColorMode } from './appearance-store';
export { fixedColors, tintNames, type ColorName, type TintName } from './colors';
export { createStyles } from './create-styles';
export type { Theme } from './theme';
export { ThemeProvider, useTheme } from './ThemeProvider';
export type { TextSize, TextVariant } from './tokens';
export { useNavigationTheme } from './use-navigation-theme';
