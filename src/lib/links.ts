import { tokenize } from 'linkifyjs';

const ALLOWED_SCHEME_PATTERN = /^(https?|mailto):/i;

/** Splits `text` into consecutive segments. Only web and email addresses get a `url`. */
export function splitLinks(text: string): { text: string; url?: string }[] {
  return tokenize(text).map((token) => {
    const url = token.isLink ? token.toHref('https') : '';
    return { text: token.toString(), url: ALLOWED_SCHEME_PATTERN.test(url) ? url : undefined };
  });
}
