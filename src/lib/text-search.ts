import { splitWords } from './word-count';

const EXCERPT_LEADING_WORD_COUNT = 4;

/** Characters that NFD does not decompose, and the ones that people type for them. */
const REPLACEMENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_PATTERN = new RegExp(`[\\u0300-\\u036f${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

/** A search folds every stored text, which is mostly ASCII with a few recurring characters. */
const foldedCharacters = new Map<string, string>();

function foldCharacter(character: string): string {
  const foldedCharacter =
    foldedCharacters.get(character) ??
    character
      .normalize('NFD')
      .toLowerCase()
      .replace(FOLDED_PATTERN, (part) => REPLACEMENTS[part] ?? '');
  foldedCharacters.set(character, foldedCharacter);
  return foldedCharacter;
}

function foldText(text: string): string {
  return text.replace(NON_ASCII_PATTERN, foldCharacter).toLowerCase();
}

export function getSearchTerms(query: string): string[] {
  return splitWords(foldText(query));
}

/** Whether `text` contains every term, ignoring case and accents. */
export function containsTerms(text: string, terms: string[]): boolean {
  if (terms.length === 0) return true;
  const foldedText = foldText(text);
  return terms.every((term) => foldedText.includes(term));
}

/** Returns `text` from a few words before the first word that contains a term. */
export function createExcerpt(text: string, terms: string[]): string {
  const words = splitWords(text);
  const matchIndex = splitWords(foldText(text)).findIndex((word) =>
    terms.some((term) => word.includes(term)),
  );
  const startIndex = Math.max(0, matchIndex - EXCERPT_LEADING_WORD_COUNT);
  return `${startIndex > 0 ? '…' : ''}${words.slice(startIndex).join(' ')}`;
}
