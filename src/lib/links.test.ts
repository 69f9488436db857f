import { splitLinks } from './links';

function findUrls(text: string) {
  return splitLinks(text).flatMap((segment) => segment.url ?? []);
}

test.each([
  ['See example.org/map.', 'https://example.org/map'],
  ['(http://example.org/a?b=1)', 'http://example.org/a?b=1'],
  ['Write to ines@example.org', 'mailto:ines@example.org'],
])('"%s" links to %s', (text, expected) => {
  expect(findUrls(text)).toEqual([expected]);
});

test.each(['file:///notes.txt', 'ftp://example.org'])('%s stays plain text', (text) => {
  expect(findUrls(text)).toEqual([]);
});

test('the segments preserve the whole text', () => {
  const text = 'Olá 👋\n\nexample.org  and more';
  expect(
    splitLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
