/** Unicode White_Space (`\s` omits NEXT LINE, U+0085) and the zero-width space, U+200B. */
const WORD_PATTERN = /[^\s\u0085\u200B]+/g;

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

export function countWords(text: string): number {
  return splitWords(text).length;
}
