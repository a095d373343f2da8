import { CRISIS_PHRASES } from '@/data/crisis-phrases';

import { createPhraseIndex, type PhraseIndex } from './phrase-index';
import { containsPhrase, removeExceptions } from './phrase-matcher';
import { createWordGraph } from './word-graph';

const indexPhrases = (phrases: string[]): PhraseIndex =>
  createPhraseIndex(phrases, CRISIS_PHRASES.groups);
const PHRASES = indexPhrases(Object.values(CRISIS_PHRASES.phrases).flat());
const EXCEPTIONS = indexPhrases(Object.values(CRISIS_PHRASES.exceptions).flat());
const PAIRS = Object.values(CRISIS_PHRASES.pairs).map(({ first, second }) => [
  indexPhrases(first),
  indexPhrases(second),
]);

/** Returns whether `text` contains listed suicide or self-harm wording. See docs/safety.md. */
export function detectCrisis(text: string): boolean {
  // The appended full stop lets a phrase that ends a sentence match unpunctuated text.
  const graph = createWordGraph(`${text} .`);
  removeExceptions(graph, EXCEPTIONS);
  return (
    containsPhrase(graph, PHRASES) ||
    PAIRS.some((pair) => pair.every((cues) => containsPhrase(graph, cues)))
  );
}
