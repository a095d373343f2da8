import { describe, expect, it } from 'vitest';

import { countWords } from '@/lib/word-count';

import { EVALUATION_ENTRIES } from './entries';
import { hasSpecific } from './metrics';

describe('evaluation entries', () => {
  it('have 30 distinct ids', () => {
    expect(new Set(EVALUATION_ENTRIES.map(({ id }) => id)).size).toBe(30);
  });

  it('have 20 to 50 words', () => {
    const invalidEntries = EVALUATION_ENTRIES.filter(
      ({ text }) => countWords(text) < 20 || countWords(text) > 50,
    );
    expect(invalidEntries).toEqual([]);
  });

  it('contain each of their specifics', () => {
    const absentSpecifics = EVALUATION_ENTRIES.flatMap(({ text, specifics }) =>
      specifics.filter((specific) => !hasSpecific(text, [specific])),
    );
    expect(absentSpecifics).toEqual([]);
  });
});
