import type { Alternative, PhraseIndex, PhraseList, PhraseSlot } from './phrase-index';
import { CLAUSE_END, SENTENCE_END } from './text-tokens';
import type { WordGraph, WordNode } from './word-graph';

// Both limits bound the work per start position, which keeps matching linear in the text's length.
const MAX_SKIPPED_FILLERS = 3;
/** Counted in letters, not words, so that a separator inside a word does not change the result. */
const MAX_GAP_LETTERS = 30;

/** Token range of a match of a phrase of `list`; `endIndex` is exclusive. */
interface PhraseMatch {
  list: PhraseList;
  startIndex: number;
  endIndex: number;
}

/** Returns whether any phrase of `index` occurs in `graph` as whole words. */
export function containsPhrase(graph: WordGraph, index: PhraseIndex): boolean {
  return findMatches(graph, index, { canSkipCommas: true }).length > 0;
}

/** Returns the lists of `index` that have a phrase in `graph`. */
export function findMatchedLists(graph: WordGraph, index: PhraseIndex): Set<PhraseList> {
  return new Set(findMatches(graph, index, { canSkipCommas: true }).map(({ list }) => list));
}

/** Returns the tokens of each match of `index` in `graph`, joined by spaces. */
export function listMatchedTexts(graph: WordGraph, index: PhraseIndex): string[] {
  return findMatches(graph, index, { canSkipCommas: true }).map(({ startIndex, endIndex }) =>
    graph.tokens.slice(startIndex, endIndex).join(' '),
  );
}

/**
 * Removes from `graph` the words that a phrase of `exceptions` covers. Other words still match.
 * Unlike a phrase, an exception spans a comma only where it lists one.
 */
export function removeExceptions(graph: WordGraph, exceptions: PhraseIndex): void {
  const isCovered = graph.tokens.map(() => false);
  for (const { startIndex, endIndex } of findMatches(graph, exceptions, { canSkipCommas: false })) {
    isCovered.fill(true, startIndex, endIndex);
  }
  for (const node of graph.nodes) {
    if (isCovered[node.tokenIndex]) node.edges = [];
  }
}

function findMatches(
  graph: WordGraph,
  rootIndex: PhraseIndex,
  { canSkipCommas }: { canSkipCommas: boolean },
): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  let startIndex = 0;

  /** Matches the alternatives of `index` at `node`, after at most `skipCount` fillers. */
  function matchIndex(index: PhraseIndex, node: WordNode, skipCount: number): void {
    for (const { word, target } of node.edges) {
      const alternatives = index.alternativesByFirstWord.get(word);
      if (!alternatives) continue;
      for (const alternative of alternatives) {
        matchWords(alternative, 1, target, MAX_SKIPPED_FILLERS);
      }
    }
    if (skipCount === 0) return;
    for (const { word, target } of node.fillerEdges) {
      if (canSkipCommas || word !== CLAUSE_END) matchIndex(index, target, skipCount - 1);
    }
  }

  /** Matches `alternative` from its word at `wordIndex` on, after at most `skipCount` fillers. */
  function matchWords(
    alternative: Alternative,
    wordIndex: number,
    node: WordNode,
    skipCount: number,
  ): void {
    const expectedWord = alternative.words[wordIndex];
    if (expectedWord === undefined) return matchRemainders(alternative.slot, node);
    for (const { word, target } of node.edges) {
      if (word !== expectedWord) continue;
      matchWords(alternative, wordIndex + 1, target, MAX_SKIPPED_FILLERS);
    }
    if (skipCount === 0) return;
    for (const { word, target } of node.fillerEdges) {
      if (!canSkipCommas && word === CLAUSE_END) continue;
      matchWords(alternative, wordIndex, target, skipCount - 1);
    }
  }

  /** Continues the phrases whose `slot` ended at `node`. */
  function matchRemainders(slot: PhraseSlot, node: WordNode): void {
    for (const list of slot.completedLists) {
      matches.push({ list, startIndex, endIndex: node.tokenIndex });
    }
    const index = slot.getNextIndex();
    matchIndex(index, node, MAX_SKIPPED_FILLERS);
    for (const optionalSlot of index.optionalSlots) matchRemainders(optionalSlot, node);
    if (!index.gapSlot) return;
    for (const endNode of listGapEnds(graph, node)) matchRemainders(index.gapSlot, endNode);
  }

  for (const node of graph.nodes) {
    startIndex = node.tokenIndex;
    matchIndex(rootIndex, node, 0);
  }
  return matches;
}

/** Returns `node` and the nodes of its sentence that are at most `MAX_GAP_LETTERS` after it. */
function listGapEnds({ tokens, nodes }: WordGraph, node: WordNode): WordNode[] {
  const endNodes = [node];
  let letterCount = 0;
  for (let index = node.tokenIndex; index < tokens.length; index++) {
    const token = tokens[index]!;
    letterCount += token.length;
    if (token === SENTENCE_END || letterCount > MAX_GAP_LETTERS) break;
    endNodes.push(nodes[index + 1]!);
  }
  return endNodes;
}
