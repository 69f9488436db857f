import { useTheme } from './ThemeProvider';

const lightMapColors = {
  land: '#F1ECE2',
  water: '#BFDFF5',
  park: '#D3E8D0',
  road: '#FFFFFF',
  boundary: '#D3C9B6',
  label: '#475569',
  areaFill: 'rgba(13, 42, 87, 0.12)',
  areaStroke: 'rgba(13, 42, 87, 0.4)',
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  land: '#172C50',
  water: '#061227',
  park: '#15403F',
  road: '#29456F',
  boundary: '#365684',
  label: '#A9BEDC',
  areaFill: 'rgba(186, 230, 253, 0.16)',
  areaStroke: 'rgba(186, 230, 253, 0.55)',
};

export function useMapColors() {
  return useTheme().isDark ? darkMapColors : lightMapColors;
}
