import type { TextStyle } from 'react-native';

import { palettes, tints, type PaletteName } from './colors';
import {
  radii,
  shadows,
  sizes,
  spacing,
  textSizeScales,
  textVariants,
  type TextSize,
  type TextVariant,
} from './tokens';

const MAX_FONT_SCALE = 2;
const LARGE_TEXT_FONT_SCALE = 1.3;

export function calculateFontScale(systemFontScale: number, textSize: TextSize) {
  return Math.min(systemFontScale * textSizeScales[textSize], MAX_FONT_SCALE);
}

export function buildTheme(paletteName: PaletteName, fontScale: number) {
  return {
    colors: palettes[paletteName],
    tints: tints[paletteName],
    isDark: paletteName === 'dark',
    isHighContrast: paletteName === 'highContrast',
    spacing,
    radii,
    sizes,
    shadows,
    fontScale,
    /** True when side-by-side content should stack to leave its text enough width. */
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
    /** Returns the style of `variant`, already scaled. Use it with `allowFontScaling={false}`. */
    getTextStyle: (variant: TextVariant, maxScale = MAX_FONT_SCALE) => {
      const style = textVariants[variant];
      const scale = Math.min(fontScale, maxScale);
      return {
        ...style,
        fontSize: Math.round(style.fontSize * scale),
        lineHeight: Math.round(style.lineHeight * scale),
      } satisfies TextStyle;
    },
  };
}

export type Theme = ReturnType<typeof buildTheme>;
