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
    /** These phrases match unless the text also contains a phrase of `unless`. */
    ambiguous: z.record(
      z.string(),
      z.strictObject({ phrases: phraseListSchema, unless: phraseListSchema }),
    ),
    /** A pair matches when the text contains a phrase of each of its lists, in any order. */
    pairs: z.record(
      z.string(),
      z.strictObject({ first: phraseListSchema, second: phraseListSchema }),
    ),
    /** Cues of several categories add up to a match. lib/crisis.ts defines the scores. */
    cues: z.record(
      z.string(),
      z.strictObject({ strong: phraseListSchema, weak: phraseListSchema }),
    ),
    exceptions: phraseCategoriesSchema,
    /** No exception applies to a text that contains one of these phrases. */
    literalMarkers: phraseListSchema,
  })
  .superRefine(checkGroupReferences);

export type CrisisPhrases = z.infer<typeof crisisPhrasesSchema>;

export const CRISIS_PHRASES = crisisPhrasesSchema.parse(crisisPhrasesJson);
