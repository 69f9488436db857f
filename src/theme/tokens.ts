import type { TextStyle } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
  gutter: 16,
} as const;

export const radii = { small: 6, tile: 12, photo: 14, input: 16, card: 20, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 54, input: 52 } as const;

/** Values for the `boxShadow` style. Only floating elements have one. */
export const shadows = {
  floating: '0 4px 14px rgba(5, 15, 34, 0.18)',
  glow: '0 0 64px rgba(252, 211, 77, 0.24)',
} as const;

export const textVariants = {
  display: { fontSize: 38, lineHeight: 46, fontWeight: '900', letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '900', letterSpacing: -0.3 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: '800', letterSpacing: -0.2 },
  cardTitle: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.2 },
  row: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryBold: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  tag: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionBold: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const textSizeScales = { small: 0.9, medium: 1, large: 1.15, extraLarge: 1.35 } as const;
export type TextSize = keyof typeof textSizeScales;
