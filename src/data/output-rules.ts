import { z } from 'zod';

import outputRulesJson from './output-rules.json';
import { phraseCategoriesSchema, wordListsSchema } from './phrase-schema';

const outputRulesSchema = z.strictObject({
  groups: wordListsSchema,
  phrases: phraseCategoriesSchema,
  exceptions: phraseCategoriesSchema,
});

export const OUTPUT_RULES = outputRulesSchema.parse(outputRulesJson);
