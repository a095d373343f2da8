import { z } from 'zod';

import { wordListSchema, wordListsSchema } from './phrase-schema';
import spellingsJson from './spellings.json';

const spellingsSchema = z.strictObject({
  /** Words that may stand between any two words of a phrase. */
  fillerWords: wordListSchema,
  /** Words whose one-letter typos are derived. A shorter word's typos are often other words. */
  typoTolerantWords: z.array(z.string().regex(/^[a-z]{6,}$/)),
  /** Word sequences that are also recognised when typed without spaces. */
  runTogetherPhrases: wordListSchema,
  /** Maps a standard spelling to its contractions, slang forms and misspellings. */
  variants: wordListsSchema,
});

export const SPELLINGS = spellingsSchema.parse(spellingsJson);
