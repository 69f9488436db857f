export const colors = {
  ink: '#2F2440',
  shadow: '#4F2320',
  cream: '#FFF8EA',
  linen: '#F3E4CC',
  sand: '#E9C9A0',
  wood: '#C98E58',
  walnut: '#7C4E35',
  terracotta: '#CF6440',
  coral: '#EE9474',
  blush: '#F7C9B4',
  pink: '#DE5F82',
  plum: '#86577A',
  mustard: '#EDB13F',
  sun: '#FFE3A1',
  peach: '#FBDDD0',
  lime: '#B4C67E',
  olive: '#7FA653',
  sage: '#9BB88C',
  leaf: '#528F62',
  forest: '#24564A',
  teal: '#2F8583',
  sea: '#62B4C0',
  sky: '#B5DEE8',
  azure: '#8FC9E0',
  blue: '#4A76AC',
  navy: '#22375F',
};

/** The colours that vary between two pictures of one scene. */
export interface Palette {
  wall: string;
  floor: string;
  primary: string;
  accent: string;
}

export const palettes = {
  terracotta: { wall: '#F8E0C4', floor: '#CF9763', primary: colors.terracotta, accent: colors.teal },
  sage: { wall: '#D3DFC4', floor: '#D6A673', primary: '#3C7560', accent: colors.mustard },
  ochre: { wall: '#F3C877', floor: '#B5744A', primary: colors.teal, accent: colors.terracotta },
  coastal: { wall: '#F4EFE3', floor: '#E0BC8E', primary: colors.blue, accent: colors.mustard },
  rose: { wall: '#F2B3A5', floor: '#BD7D58', primary: '#2C6D69', accent: colors.mustard },
  indigo: { wall: '#41608D', floor: '#B98253', primary: colors.mustard, accent: colors.coral },
  forest: { wall: '#376B60', floor: '#B27A4D', primary: '#DB7A4C', accent: colors.sun },
} satisfies Record<string, Palette>;

/** Interpolates between two `#RRGGBB` colours; `ratio` 0 returns `from` and 1 returns `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const parseChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(parseChannel(from) * (1 - ratio) + parseChannel(to) * ratio);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function darkenColor(color: string, ratio = 0.18): string {
  return mixColors(color, colors.shadow, ratio);
}

export function lightenColor(color: string, ratio = 0.22): string {
  return mixColors(color, colors.cream, ratio);
}
