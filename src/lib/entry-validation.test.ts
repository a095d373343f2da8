import { describe, expect, it } from 'vitest';

import { getEntryError } from './entry-validation';

const repeatWord = (wordCount: number, word = 'a') => Array(wordCount).fill(word).join(' ');
/** Returns 20 ASCII words. */
const createEntry = (byteCount: number) => repeatWord(20).padEnd(byteCount, 'a');

describe('getEntryError', () => {
  it.each([
    [0, 'tooFewWords'],
    [19, 'tooFewWords'],
    [20, null],
    [50, null],
    [51, 'tooManyWords'],
  ])('maps %i words to %s', (wordCount, expectedError) => {
    expect(getEntryError(repeatWord(wordCount))).toBe(expectedError);
  });

  it.each([
    [1000, null],
    [1001, 'tooManyBytes'],
  ])('maps %i bytes to %s', (byteCount, expectedError) => {
    expect(getEntryError(createEntry(byteCount))).toBe(expectedError);
  });

  it('measures UTF-8 bytes instead of characters', () => {
    expect(getEntryError(repeatWord(20, '語'.repeat(17)))).toBe('tooManyBytes');
  });

  it('excludes surrounding whitespace from the byte count', () => {
    expect(getEntryError(`\n ${createEntry(1000)} \n`)).toBeNull();
  });

  it('reports the byte limit before a word shortage, which more words would not fix', () => {
    expect(getEntryError('a'.repeat(1001))).toBe('tooManyBytes');
  });
});
