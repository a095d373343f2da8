import type { CrisisPhrases } from '@/data/crisis-phrases';

import { createPhraseIndex, type PhraseIndex } from './phrase-index';

interface CrisisIndex {
  literalMarkers: PhraseIndex;
  exceptions: PhraseIndex;
  /** Every other list in one index, so that one pass over a text checks them all. */
  wording: PhraseIndex;
}

export function createCrisisIndex(data: CrisisPhrases): CrisisIndex {
  const wordingLists = [
    ...Object.values(data.phrases),
    ...Object.values(data.ambiguous).flatMap(({ phrases, unless }) => [phrases, unless]),
    ...Object.values(data.pairs).flatMap(({ first, second }) => [first, second]),
    ...Object.values(data.cues).flatMap(({ strong, weak }) => [strong, weak]),
  ];
  return {
    literalMarkers: createPhraseIndex([data.literalMarkers], data.groups),
    exceptions: createPhraseIndex(Object.values(data.exceptions), data.groups),
    wording: createPhraseIndex(wordingLists, data.groups),
  };
}
