const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F2ECE3',
  text: '#0D2A57',
  textMuted: '#475569',
  textDisabled: '#64748B',
  primary: '#0D2A57',
  primaryText: '#FFFFFF',
  selectedBackground: '#E0F2FE',
  selectedBorder: '#BBD3EE',
  accent: '#0F766E',
  accentMuted: '#9AD8CF',
  accentText: '#FFFFFF',
  border: '#E7E1D6',
  inputBorder: '#64748B',
  tabBar: '#0D2A57',
  tabActive: '#FFFFFF',
  tabInactive: '#A9BEDC',
  star: '#D97706',
  successFill: '#ECFDF5',
  successBorder: '#A7E8D0',
  successText: '#065F46',
  warningFill: '#FEF3C7',
  warningBorder: '#F5D87A',
  warningText: '#92400E',
  errorFill: '#FEF2F2',
  errorBorder: '#F8C4C4',
  errorText: '#B91C1C',
};

type Palette = typeof lightColors;
export type ColorName = keyof Palette;

const darkColors: Palette = {
  background: '#08162E',
  surface: '#112447',
  surfaceMuted: '#1A3159',
  text: '#F1F5F9',
  textMuted: '#A9BEDC',
  textDisabled: '#7F97BA',
  primary: '#BAE6FD',
  primaryText: '#0D2A57',
  selectedBackground: '#173B68',
  selectedBorder: '#2B558C',
  accent: '#5EEAD4',
  accentMuted: '#16665C',
  accentText: '#08162E',
  border: '#243F6B',
  inputBorder: '#7F97BA',
  tabBar: '#050F22',
  tabActive: '#FFFFFF',
  tabInactive: '#A9BEDC',
  star: '#F59E0B',
  successFill: '#0B3B36',
  successBorder: '#16665C',
  successText: '#99F6E4',
  warningFill: '#42300A',
  warningBorder: '#705416',
  warningText: '#FDE68A',
  errorFill: '#451A1F',
  errorBorder: '#772E36',
  errorText: '#FCA5A5',
};

const highContrastColors: Palette = {
  ...lightColors,
  background: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  text: '#000000',
  textMuted: '#1E293B',
  textDisabled: '#475569',
  selectedBackground: '#DBEAFE',
  selectedBorder: '#000000',
  accent: '#115E59',
  border: '#000000',
  inputBorder: '#000000',
  tabInactive: '#FFFFFF',
  star: '#7A3D00',
  successFill: '#FFFFFF',
  successBorder: '#004D00',
  successText: '#004D00',
  warningFill: '#FFFFFF',
  warningBorder: '#7A3D00',
  warningText: '#7A3D00',
  errorFill: '#FFFFFF',
  errorBorder: '#7A0000',
  errorText: '#7A0000',
};

export const palettes = { light: lightColors, dark: darkColors, highContrast: highContrastColors };
export type PaletteName = keyof typeof palettes;

export const tintNames = ['blue', 'rose', 'sand', 'green', 'lilac'] as const;
export type TintName = (typeof tintNames)[number];

/** `fill` backs a tag and `strongFill` an avatar. `text` is readable on both. */
type Tints = Record<TintName, { fill: string; strongFill: string; text: string }>;

const lightTints: Tints = {
  blue: { fill: '#EAF2FB', strongFill: '#CFE3F8', text: '#17427F' },
  rose: { fill: '#FCECEF', strongFill: '#F8D7DE', text: '#8E2442' },
  sand: { fill: '#FBF1DF', strongFill: '#F5E2BD', text: '#7A4A0B' },
  green: { fill: '#E7F1EB', strongFill: '#CDE8D8', text: '#17603A' },
  lilac: { fill: '#EFEDFB', strongFill: '#DCDAF5', text: '#4A3A96' },
};

const darkTints: Tints = {
  blue: { fill: '#173B68', strongFill: '#234C82', text: '#CFE3F8' },
  rose: { fill: '#4A2238', strongFill: '#662F4A', text: '#F8D7DE' },
  sand: { fill: '#43351A', strongFill: '#5C4820', text: '#F5E2BD' },
  green: { fill: '#143F38', strongFill: '#1C5546', text: '#CDE8D8' },
  lilac: { fill: '#312E6B', strongFill: '#423D87', text: '#DCDAF5' },
};

export const tints: Record<PaletteName, Tints> = {
  light: lightTints,
  dark: darkTints,
  highContrast: lightTints,
};

/** Identical in every palette: the brand, and whatever is drawn over a photo or a map. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  navy: '#0D2A57',
  teal: '#5EEAD4',
  amber: '#FCD34D',
  paleTeal: '#D5F5EE',
  alert: '#DC2626',
  backdrop: 'rgba(5, 15, 34, 0.6)',
  photoLabel: 'rgba(13, 42, 87, 0.88)',
  brandGradient: ['#040F24', '#0B1F4B', '#12426B', '#0F5E5C'],
} as const;
