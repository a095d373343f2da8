import { z } from 'zod';

import { wordListSchema, wordListsSchema } from './phrase-schema';
import spellingsJson from './spellings.json';

const spellingsSchema = z.strictObject({
  /** Words that may stand between any two words of a phrase. */
  fillerWords: wordListSchema,
  /** Maps a standard spelling to its contractions, slang forms and misspellings. */
  variants: wordListsSchema,
});

export const SPELLINGS = spellingsSchema.parse(spellingsJson);
