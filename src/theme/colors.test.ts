import { fixedColors, palettes, tintNames, tints, type ColorName, type PaletteName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function calculateContrast(...colors: [string, string]) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function buildPairs(foregrounds: ColorName[], backgrounds: ColorName[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background] as const),
  );
}

const textPairs = [
  ...buildPairs(
    ['text', 'textMuted', 'primary', 'accent', 'successText', 'warningText', 'errorText'],
    ['background', 'surface', 'surfaceMuted', 'selectedBackground'],
  ),
  ...buildPairs(['textDisabled'], ['surface']),
  ...buildPairs(['primaryText'], ['primary', 'errorText']),
  ...buildPairs(['accentText'], ['accent']),
  ...buildPairs(['tabActive', 'tabInactive'], ['tabBar']),
  ...buildPairs(['successText'], ['successFill']),
  ...buildPairs(['warningText'], ['warningFill']),
  ...buildPairs(['errorText'], ['errorFill']),
];

describe.each(Object.keys(palettes) as PaletteName[])('%s palette', (paletteName) => {
  const colors = palettes[paletteName];

  test.each(textPairs)('%s text on %s meets the minimum contrast', (text, background) => {
    expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['inputBorder', 'star'] as const)('%s meets the minimum contrast for graphics', (name) => {
    expect(calculateContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test.each(tintNames)('a %s tag meets the minimum contrast', (tintName) => {
    const { text, fill } = tints[paletteName][tintName];
    expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(tintNames)('initials on a %s avatar meet the minimum contrast', (tintName) => {
    const { strongFill } = tints[paletteName][tintName];
    expect(calculateContrast(colors.text, strongFill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each([
    ['an open', colors.successText, tints[paletteName].green.strongFill],
    ['a blocked', colors.errorText, tints[paletteName].rose.fill],
  ])('%s calendar day meets the minimum contrast', (_kind, text, fill) => {
    expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test('a badge count meets the minimum contrast', () => {
  expect(calculateContrast(fixedColors.white, fixedColors.alert)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(fixedColors.brandGradient)('text on gradient stop %s meets the minimum contrast', (background) => {
  expect(calculateContrast(fixedColors.paleTeal, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
