import { z } from 'zod';

// A word is a run of letters, or one punctuation token: the forms that lib/text-tokens.ts produces.
const WORD = "(?:[a-z][a-z']*|[0-9]+|[.,])";
const WORDS = `${WORD}(?: ${WORD})*`;
const GROUP = '\\{[a-z-]+\\}';
const OPTIONS = `(?:${GROUP}|${WORDS})(?:\\|(?:${GROUP}|${WORDS}))*`;
const REQUIRED_SLOT = `(?:${WORD}|${GROUP}|\\(${OPTIONS}\\))`;
const SLOT = `(?:${REQUIRED_SLOT}|\\[${OPTIONS}\\]|\\.{3})`;

const phraseSchema = z.string().regex(new RegExp(`^${REQUIRED_SLOT}(?: ${SLOT})*$`), {
  error: ({ input }) =>
    `Phrase "${input}" must consist of lower-case words, (a|b), {group}, [a|b] and ..., ` +
    'separated by single spaces and not nested, and must start with one of the first three.',
});

export const phraseListSchema = z.array(phraseSchema).min(1);

/** Lists of phrases by category name. */
export const phraseCategoriesSchema = z.record(z.string(), phraseListSchema);

export const wordListSchema = z
  .array(
    z.string().regex(new RegExp(`^${WORDS}$`), {
      error: ({ input }) =>
        `Entry "${input}" must consist of lower-case words or numbers, separated by single spaces.`,
    }),
  )
  .min(1);

/** Lists of words by group name or by standard spelling. */
export const wordListsSchema = z.record(z.string(), wordListSchema);

/** Reports each `{group}` in the phrases of `data` that `data.groups` does not define. */
export function checkGroupReferences(
  data: { groups: Record<string, string[]> },
  context: z.RefinementCtx,
): void {
  for (const reference of new Set(JSON.stringify(data).match(new RegExp(GROUP, 'g')))) {
    if (!Array.isArray(data.groups[reference.slice(1, -1)])) {
      context.addIssue(`Word group ${reference} is not defined in "groups".`);
    }
  }
}
