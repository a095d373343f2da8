import { z } from 'zod';

import crisisPhrasesJson from './crisis-phrases.json';
import {
  checkGroupReferences,
  phraseCategoriesSchema,
  phraseListSchema,
  wordListsSchema,
} from './phrase-schema';

const crisisPhrasesSchema = z
  .strictObject({
    groups: wordListsSchema,
    phrases: phraseCategoriesSchema,
    /** A pair matches when the text contains a phrase of each of its lists, in any order. */
    pairs: z.record(
      z.string(),
      z.strictObject({ first: phraseListSchema, second: phraseListSchema }),
    ),
    exceptions: phraseCategoriesSchema,
  })
  .superRefine(checkGroupReferences);

export const CRISIS_PHRASES = crisisPhrasesSchema.parse(crisisPhrasesJson);
