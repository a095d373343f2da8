import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { checkGroupReferences, phraseListSchema, wordListsSchema } from './phrase-schema';

describe('phraseListSchema', () => {
  it('accepts every kind of slot', () => {
    const phrases = ["(i|we) don't [often|{adverb}] ... {verb} ."];
    expect(phraseListSchema.parse(phrases)).toEqual(phrases);
  });

  it.each(['', 'Upper', 'two  spaces', '(a|b', '(a|)', '(a|(b|c))', '[a] b', '... b', 'a-b', 'a1'])(
    'rejects "%s" and quotes it',
    (phrase) => {
      expect(phraseListSchema.safeParse([phrase]).error?.issues[0]?.message).toContain(
        `Phrase "${phrase}"`,
      );
    },
  );
});

describe('checkGroupReferences', () => {
  it('names an undefined group', () => {
    const schema = z
      .object({ groups: wordListsSchema, phrases: phraseListSchema })
      .superRefine(checkGroupReferences);
    const { error } = schema.safeParse({ groups: { fruit: ['fig'] }, phrases: ['{fruit} {nut}'] });
    expect(error?.issues.map(({ message }) => message)).toEqual([
      'Word group {nut} is not defined in "groups".',
    ]);
  });
});
