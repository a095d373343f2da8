import { describe, expect, it } from 'vitest';

import { PERSONAS } from '@/data/personas';
import { countWords } from '@/lib/word-count';

import { extractPhrases } from './entry-phrases';
import { createSamplePerspective } from './sample-perspectives';

const createAllSamples = (userText: string) =>
  PERSONAS.map(({ id }) => createSamplePerspective(id, userText));

describe('createSamplePerspective', () => {
  it('returns a distinct text for each persona', () => {
    expect(new Set(createAllSamples('I missed the deadline.')).size).toBe(PERSONAS.length);
  });

  it('quotes the entry in every text', () => {
    const samples = createAllSamples('I missed the deadline.');
    expect(samples.filter((text) => !text.includes('“I missed the deadline”'))).toEqual([]);
  });

  it.each(['I missed the deadline.', 'My sister has not answered since last Sunday.'])(
    'writes 45 to 70 words for "%s"',
    (userText) => {
      const wordCounts = createAllSamples(userText).map(countWords);
      expect(Math.min(...wordCounts)).toBeGreaterThanOrEqual(45);
      expect(Math.max(...wordCounts)).toBeLessThanOrEqual(70);
    },
  );
});

describe('extractPhrases', () => {
  it('splits at punctuation and conjunctions', () => {
    expect(
      extractPhrases('The rent went up, then the car broke down and I cannot sleep now.'),
    ).toEqual(['The rent went up', 'the car broke down', 'I cannot sleep now']);
  });

  it.each(['I said “you too”.', 'I said "you too".', "I said 'you too'."])(
    'nests the quotation marks of %s',
    (userText) => {
      expect(extractPhrases(userText)).toEqual(['I said ‘you too’']);
    },
  );

  it('removes a quotation mark whose pair is in another clause', () => {
    expect(extractPhrases('She said “we should talk, maybe”.')).toEqual([
      'She said we should talk',
    ]);
  });

  it('does not split at an abbreviation', () => {
    expect(extractPhrases('I woke at 3 a.m. again.')).toEqual(['I woke at 3 a.m. again']);
  });

  it('returns the end of a long clause when no clause is short enough', () => {
    expect(extractPhrases('All week long the same question keeps coming back to me.')).toEqual([
      '…same question keeps coming back to me',
    ]);
  });
});
