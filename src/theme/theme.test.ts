import { buildTheme, calculateFontScale } from './theme';

test('the chosen text size multiplies the system font scale', () => {
  expect(calculateFontScale(1.2, 'large')).toBeCloseTo(1.38);
});

test('the font scale is at most 2', () => {
  expect(calculateFontScale(3.1, 'extraLarge')).toBe(2);
});

test('a text style scales its size and its line height', () => {
  expect(buildTheme('light', 2).getTextStyle('body')).toMatchObject({ fontSize: 32, lineHeight: 46 });
});

test('maxScale limits one text style', () => {
  expect(buildTheme('light', 2).getTextStyle('body', 1.5).fontSize).toBe(24);
});
