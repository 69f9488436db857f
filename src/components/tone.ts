import type { Theme, TintName } from '@/theme';

export type StatusTone = 'info' | 'neutral' | 'success' | 'warning' | 'error';
export type Tone = StatusTone | TintName;

export function getToneColors({ colors, tints }: Theme, tone: Tone) {
  switch (tone) {
    case 'info':
      return { fill: colors.selectedBackground, border: colors.selectedBorder, text: colors.text };
    case 'neutral':
      return { fill: colors.surfaceMuted, border: colors.border, text: colors.textMuted };
    case 'success':
    case 'warning':
    case 'error':
      return { fill: colors[`${tone}Fill`], border: colors[`${tone}Border`], text: colors[`${tone}Text`] };
    default:
      return { fill: tints[tone].fill, border: tints[tone].strongFill, text: tints[tone].text };
  }
}
