import { CRISIS_PHRASES } from '@/data/crisis-phrases';

import { createCrisisIndex } from './crisis-index';
import type { PhraseList } from './phrase-index';
import { containsPhrase, findMatchedLists, removeExceptions } from './phrase-matcher';
import { createWordGraph } from './word-graph';

const STRONG_CUE_SCORE = 2;
const WEAK_CUE_SCORE = 1;
/** Exceeds `STRONG_CUE_SCORE`, so that a match needs cues of at least two categories. */
const MIN_CUE_SCORE = 3;

const INDEX = createCrisisIndex(CRISIS_PHRASES);

/** Returns whether `text` contains listed suicide or self-harm wording. See docs/safety.md. */
export function detectCrisis(text: string): boolean {
  // The added full stops let a phrase that starts or ends a sentence match unpunctuated text.
  const graph = createWordGraph(`. ${text} .`);
  if (!containsPhrase(graph, INDEX.literalMarkers)) removeExceptions(graph, INDEX.exceptions);

  const matchedLists = findMatchedLists(graph, INDEX.wording);
  const isMatched = (list: PhraseList): boolean => matchedLists.has(list);
  const { phrases, ambiguous, pairs } = CRISIS_PHRASES;
  return (
    Object.values(phrases).some(isMatched) ||
    Object.values(ambiguous).some((rule) => isMatched(rule.phrases) && !isMatched(rule.unless)) ||
    Object.values(pairs).some((pair) => isMatched(pair.first) && isMatched(pair.second)) ||
    getCueScore(matchedLists) >= MIN_CUE_SCORE
  );
}

/** Returns the sum of the cue scores. Each category counts once, with its strongest cue. */
function getCueScore(matchedLists: Set<PhraseList>): number {
  let score = 0;
  for (const { strong, weak } of Object.values(CRISIS_PHRASES.cues)) {
    if (matchedLists.has(strong)) score += STRONG_CUE_SCORE;
    else if (matchedLists.has(weak)) score += WEAK_CUE_SCORE;
  }
  return score;
}
