import { countWords, splitWords } from '@/lib/word-count';

const MIN_PHRASE_WORD_COUNT = 4;
const MAX_PHRASE_WORD_COUNT = 8;

/** Punctuation that ends a clause, except the period of a common abbreviation. */
const PUNCTUATION_BOUNDARY =
  /(?<!\b(?:[ap]\.m|dr|mrs?|ms))[.,;:!?…]+(?=”?(?:\s|$))|[()—\n]|\s[-–]\s/i;
/** A conjunction followed by the subject of a new clause. */
const CONJUNCTION_BOUNDARY =
  /\s(?:and|but|so|because|when|while|although|even though)\s(?=(?:i|im|he|she|it|we|they|my|now|then|nobody|everyone)\b)/i;
const LEADING_CONNECTIVES = /^[”\s]*(?:(?:and|but|so|or|then)\s+)*/i;

/** Rewrites each quotation with curly double marks, and each apostrophe as a curly one. */
function normalizeQuotationMarks(text: string): string {
  return text
    .replace(/"([^"]*)"/g, '“$1”')
    .replace(/(^|\s)['‘](.+?)['’](?!\w)/g, '$1“$2”')
    .replace(/'/g, '’');
}

/** Turns paired double quotation marks into single ones and removes unpaired ones. */
function nestQuotationMarks(phrase: string): string {
  return phrase.replace(/“([^“”]*)”/g, '‘$1’').replace(/["“”]/g, '');
}

function splitClauses(userText: string): string[] {
  return normalizeQuotationMarks(userText)
    .split(PUNCTUATION_BOUNDARY)
    .flatMap((segment) => segment.split(CONJUNCTION_BOUNDARY))
    .map((clause) => splitWords(clause.replace(LEADING_CONNECTIVES, '')).join(' '));
}

function isQuotable(clause: string): boolean {
  const wordCount = countWords(clause);
  // A final period belongs to an abbreviation and would collide with the template's punctuation.
  return (
    wordCount >= MIN_PHRASE_WORD_COUNT &&
    wordCount <= MAX_PHRASE_WORD_COUNT &&
    !clause.endsWith('.')
  );
}

/** Returns the end of the longest clause, with a leading ellipsis if words were dropped. */
function getLongestClauseEnding(clauses: string[]): string {
  const [words = []] = clauses.map(splitWords).sort((left, right) => right.length - left.length);
  return words.length > MAX_PHRASE_WORD_COUNT
    ? `…${words.slice(1 - MAX_PHRASE_WORD_COUNT).join(' ')}`
    : words.join(' ');
}

/**
 * Returns at least one short phrase of `userText`. Each ends where a clause ends and can be placed
 * between double quotation marks.
 */
export function extractPhrases(userText: string): string[] {
  const clauses = splitClauses(userText);
  const quotableClauses = clauses.filter(isQuotable);
  const phrases = quotableClauses.length > 0 ? quotableClauses : [getLongestClauseEnding(clauses)];
  return phrases.map(nestQuotationMarks);
}
