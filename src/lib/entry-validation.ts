import { countWords } from './word-count';

export const MIN_WORD_COUNT = 20;
export const MAX_WORD_COUNT = 50;
/** The model's context is sized for an entry of this many UTF-8 bytes. */
const MAX_BYTE_COUNT = 1000;

export type EntryError = 'tooFewWords' | 'tooManyWords' | 'tooManyBytes';

export function getEntryError(userText: string): EntryError | null {
  const wordCount = countWords(userText);
  if (wordCount > MAX_WORD_COUNT) return 'tooManyWords';
  if (new TextEncoder().encode(userText.trim()).length > MAX_BYTE_COUNT) return 'tooManyBytes';
  return wordCount < MIN_WORD_COUNT ? 'tooFewWords' : null;
}
