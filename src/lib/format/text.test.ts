import { countCharacters, formatCount, getFirstName, getInitials, joinDetails } from './text';

test.each([
  ['Inês Carvalho', 'IC'],
  ['łucja maria nowak', 'ŁN'],
  ['Cher', 'C'],
  ['🌻 Sam Lee 👩‍🔬', 'SL'],
  ['E\u0301mile (Zola)', 'E\u0301Z'],
  ['דנה לוי', 'דל'],
  ['سارة حداد', 'س\u200Cح'],
  ['𠮷田', '𠮷'],
  ['🌻', ''],
])('the initials of %s are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [' Inês  Carvalho', 'Inês'],
  ['🌻 Sam Lee', 'Sam'],
  ['🌻', '🌻'],
])('the first name of "%s" is %s', (name, expected) => {
  expect(getFirstName(name)).toBe(expected);
});

test.each([
  [0, '0 replies'],
  [1, '1 reply'],
  [2, '2 replies'],
])('a count of %i reads "%s"', (count, expected) => {
  expect(formatCount(count, 'reply', 'replies')).toBe(expected);
});

test('absent details leave no separator', () => {
  expect(joinDetails(undefined, 'Lisbon', '', false, 'Sleeps 2')).toBe('Lisbon · Sleeps 2');
});

test('characters are code points, counted after trimming', () => {
  expect(countCharacters(' 😀😀 ')).toBe(2);
});
