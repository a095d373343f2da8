/** Token for a run of `.`, `!` or `?`. */
export const SENTENCE_END = '.';
/** Token for a comma, colon, semicolon or ellipsis. */
export const CLAUSE_END = ',';

const APOSTROPHES = /['`\u00b4\u02bc\u2018\u2019\u201b\u2032\uff07\uff40]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TOKEN = /[a-z]+|[0-9]+|[.,]/g;

/**
 * Splits `text` into lower-case ASCII words, digit runs and punctuation tokens. Apostrophes and
 * accents are removed, and `$` and `@` are read as the letters that they resemble. Any other
 * character, such as a hyphen or zero-width space, is a separator.
 */
export function splitTokens(text: string): string[] {
  const normalizedText = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/\$/g, 's')
    .replace(/@/g, 'a')
    .replace(/\.{2,}|[:;]/g, CLAUSE_END)
    .replace(/[.!?]+/g, SENTENCE_END);
  return normalizedText.match(TOKEN) ?? [];
}

export function isWord(token: string): boolean {
  return token !== SENTENCE_END && token !== CLAUSE_END;
}
