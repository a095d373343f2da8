import { z } from 'zod';

import outputRulesJson from './output-rules.json';
import {
  checkGroupReferences,
  phraseCategoriesSchema,
  phraseListSchema,
  wordListsSchema,
} from './phrase-schema';

const outputRulesSchema = z
  .strictObject({
    groups: wordListsSchema,
    /** Withheld whatever the user wrote. */
    phrases: phraseCategoriesSchema,
    exceptions: phraseCategoriesSchema,
    /** Withheld unless the user's text contains the same dose. */
    doses: phraseListSchema,
    /** Terms by medical condition. Phrases refer to all of them as `{condition}`. */
    conditions: wordListsSchema,
    /** Withheld unless the user's text discloses the same condition. */
    diagnoses: phraseListSchema,
    /** Wording in the user's text that states a condition as their own. */
    disclosures: phraseListSchema,
    /** Exceptions to `disclosures`: wording that only suspects a condition. */
    suspicions: phraseListSchema,
  })
  .transform((rules) => ({
    ...rules,
    groups: { ...rules.groups, condition: Object.values(rules.conditions).flat() },
  }))
  .superRefine(checkGroupReferences);

export const OUTPUT_RULES = outputRulesSchema.parse(outputRulesJson);
