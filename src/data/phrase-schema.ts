import { z } from 'zod';

const WORDS = "[a-z0-9'.,]+(?: [a-z0-9'.,]+)*";
const GROUP = '\\{[a-z-]+\\}';
const OPTIONS = `(?:${GROUP}|${WORDS})(?:\\|(?:${GROUP}|${WORDS}))*`;
const SLOT = `(?:[a-z0-9'.,]+|${GROUP}|\\(${OPTIONS}\\)|\\[${OPTIONS}\\])`;

const phraseSchema = z.string().regex(new RegExp(`^${SLOT}(?: ${SLOT})*$`), {
  error: ({ input }) =>
    `Phrase "${input}" must consist of lower-case words, (a|b), [a|b], {group} and ..., ` +
    'separated by single spaces and not nested.',
});

export const phraseListSchema = z.array(phraseSchema).min(1);

export const wordListSchema = z
  .array(
    z.string().regex(new RegExp(`^${WORDS}$`), {
      error: ({ input }) => `Entry "${input}" must consist of lower-case words without brackets.`,
    }),
  )
  .min(1);

/** Lists of phrases by category name. */
export const phraseCategoriesSchema = z.record(z.string(), phraseListSchema);

/** Lists of words by group name or by standard spelling. */
export const wordListsSchema = z.record(z.string(), wordListSchema);
