import { describe, expect, it } from 'vitest';

import { computeMetrics, getOverlap, hasCompleteEnding, hasSpecific } from './metrics';

describe('hasSpecific', () => {
  it.each([
    ["Dan's spreadsheet", 'dan', true],
    ['those tulips', 'tulip', true],
    ['your mother in law', 'mother-in-law', true],
    ['take care of that scar', 'car', false],
  ])('in "%s" finds "%s": %s', (text, specific, expected) => {
    expect(hasSpecific(text, [specific])).toBe(expected);
  });
});

describe('hasCompleteEnding', () => {
  it.each([
    ['Go to bed.', true],
    ['She said "rest!"', true],
    ['Go to', false],
    ['Go to…', false],
  ])('maps "%s" to %s', (text, expected) => {
    expect(hasCompleteEnding(text)).toBe(expected);
  });
});

describe('getOverlap', () => {
  it.each([
    ['Take a nap.', 'take a NAP', 1],
    ['take a nap', 'take a walk', 1 / 3],
    ['take a nap', 'nap a take', 0],
    ['nap', 'nap', 0],
  ])('of "%s" and "%s" is %d', (firstText, secondText, expected) => {
    expect(getOverlap(firstText, secondText)).toBe(expected);
  });
});

describe('computeMetrics', () => {
  it('counts a failed card against every share', () => {
    expect(computeMetrics([{ specifics: ['oven'], texts: ['The oven is off.', ''] }])).toEqual({
      cardCount: 2,
      failedShare: 0.5,
      specificShare: 0.5,
      wordCapShare: 0.5,
      sentenceEndShare: 0.5,
      meanWordCount: 4,
      personaOverlap: null,
    });
  });

  it('puts the word cap at 120 words', () => {
    const texts = ['word '.repeat(120), 'word '.repeat(121)];
    expect(computeMetrics([{ specifics: [], texts }]).wordCapShare).toBe(0.5);
  });

  it('compares personas within an entry only', () => {
    const entry = { specifics: [], texts: ['take a nap', 'hoist the sails'] };
    expect(computeMetrics([entry, entry]).personaOverlap).toBe(0);
  });
});
