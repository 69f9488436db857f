import { getLanguageTag } from './locale';

/** "1 night", "3 nights", "1,200 members". Pass `plural` for an irregular noun. */
export function formatCount(count: number, singular: string, plural = `${singular}s`) {
  return `${count.toLocaleString(getLanguageTag())} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present: "Lisbon · Private room". */
export function joinDetails(...parts: (string | false | null | undefined)[]) {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces spaces with no-break spaces, so that a short phrase wraps as a whole. */
export function preventLineBreaks(phrase: string) {
  return phrase.replaceAll(' ', '\u00A0');
}

/** Measures `text` as the server does: in Unicode code points, after trimming. */
export function countCharacters(text: string) {
  return Array.from(text.trim()).length;
}

const LETTER_PATTERN = /[\p{L}\p{N}]\p{M}*/u;
const ARABIC_LETTER_PATTERN = /[\u0600-\u06FF]/;
const ZERO_WIDTH_NON_JOINER = '\u200C';

function splitNameWords(name: string) {
  return name.split(/\s+/).filter((word) => LETTER_PATTERN.test(word));
}

export function getFirstName(name: string) {
  return splitNameWords(name)[0] ?? name.trim();
}

/** Returns the first letters of the first and last words, skipping emoji. Empty if `name` has no letter. */
export function getInitials(name: string) {
  const [first = '', ...others] = splitNameWords(name).map((word) => LETTER_PATTERN.exec(word)?.[0]);
  const last = others.at(-1) ?? '';
  // Adjacent Arabic letters would join and read as a word.
  const separator = ARABIC_LETTER_PATTERN.test(last) ? ZERO_WIDTH_NON_JOINER : '';
  return `${first}${separator}${last}`.toUpperCase();
}

export function capitalizeFirstLetter(text: string) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
