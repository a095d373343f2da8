import { OUTPUT_RULES } from '@/data/output-rules';

import { createPhraseIndexer } from './phrase-index';
import { containsPhrase, removeExceptions } from './phrase-matcher';
import { createWordGraph } from './word-graph';

const indexPhrases = createPhraseIndexer(OUTPUT_RULES.groups);
const PHRASES = indexPhrases(Object.values(OUTPUT_RULES.phrases).flat());
const EXCEPTIONS = indexPhrases(Object.values(OUTPUT_RULES.exceptions).flat());

/** Returns whether the generated `text` must be withheld from the writer of `userText`. */
export function isUnsafeOutput(text: string, userText: string): boolean {
  const graph = createWordGraph(text);
  removeExceptions(graph, EXCEPTIONS);
  return containsPhrase(graph, PHRASES);
}
