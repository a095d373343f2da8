import type { PhraseIndex, PhraseSlot } from './phrase-index';
import { SENTENCE_END } from './text-tokens';
import type { WordGraph, WordNode } from './word-graph';

// Both limits bound the work per start position, which keeps matching linear in the text's length.
const MAX_SKIPPED_FILLERS = 3;
/** Counted in letters, not words, so that a separator inside a word does not change the result. */
const MAX_GAP_LETTERS = 30;

/** Token range of a match; `endIndex` is exclusive. */
interface PhraseMatch {
  startIndex: number;
  endIndex: number;
}

/** Returns whether any phrase of `index` occurs in `graph` as whole words. */
export function containsPhrase(graph: WordGraph, index: PhraseIndex): boolean {
  return findMatches(graph, index).length > 0;
}

/** Returns the tokens of each match of `index` in `graph`, joined by spaces. */
export function listMatchedTexts(graph: WordGraph, index: PhraseIndex): string[] {
  return findMatches(graph, index).map(({ startIndex, endIndex }) =>
    graph.tokens.slice(startIndex, endIndex).join(' '),
  );
}

/** Removes from `graph` the words that a phrase of `exceptions` covers. Other words still match. */
export function removeExceptions(graph: WordGraph, exceptions: PhraseIndex): void {
  const isCovered = graph.tokens.map(() => false);
  for (const { startIndex, endIndex } of findMatches(graph, exceptions)) {
    isCovered.fill(true, startIndex, endIndex);
  }
  for (const node of graph.nodes) {
    if (isCovered[node.tokenIndex]) node.edges = [];
  }
}

function findMatches(graph: WordGraph, index: PhraseIndex): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  let startIndex = 0;

  /** Matches the slots from `slotIndex` on, starting at `node`. */
  function matchSlots(slots: PhraseSlot[], slotIndex: number, node: WordNode): void {
    const slot = slots[slotIndex];
    if (!slot) {
      matches.push({ startIndex, endIndex: node.tokenIndex });
      return;
    }
    if (slot.kind !== 'required') matchSlots(slots, slotIndex + 1, node);
    const endNodes =
      slot.kind === 'gap' ? listGapEnds(graph, node) : listSlotEnds(slot, node, slotIndex > 0);
    for (const endNode of endNodes) matchSlots(slots, slotIndex + 1, endNode);
  }

  for (const node of graph.nodes) {
    startIndex = node.tokenIndex;
    for (const { word } of node.edges) {
      index.get(word)?.forEach((slots) => matchSlots(slots, 0, node));
    }
  }
  return matches;
}

/** Returns the nodes at which an alternative of `slot` ends when it starts at `node`. */
function listSlotEnds(slot: PhraseSlot, node: WordNode, canSkipFillers: boolean): WordNode[] {
  const endNodes: WordNode[] = [];
  visitEdges(node, canSkipFillers ? MAX_SKIPPED_FILLERS : 0, (word, target) => {
    slot.alternatives.get(word)?.forEach((words) => collectWordEnds(words, 0, target, endNodes));
  });
  return endNodes;
}

function collectWordEnds(
  words: string[],
  wordIndex: number,
  node: WordNode,
  endNodes: WordNode[],
): void {
  if (wordIndex === words.length) {
    if (!endNodes.includes(node)) endNodes.push(node);
    return;
  }
  visitEdges(node, MAX_SKIPPED_FILLERS, (word, target) => {
    if (word === words[wordIndex]) collectWordEnds(words, wordIndex + 1, target, endNodes);
  });
}

/** Calls `visit` for each edge of `node` and of the nodes up to `skipCount` fillers after it. */
function visitEdges(
  node: WordNode,
  skipCount: number,
  visit: (word: string, target: WordNode) => void,
): void {
  for (const { word, target } of node.edges) visit(word, target);
  if (skipCount === 0) return;
  for (const target of node.skipTargets) visitEdges(target, skipCount - 1, visit);
}

/** Returns the nodes of the same sentence that are at most `MAX_GAP_LETTERS` after `node`. */
function listGapEnds({ tokens, nodes }: WordGraph, node: WordNode): WordNode[] {
  const endNodes: WordNode[] = [];
  let letterCount = 0;
  for (let index = node.tokenIndex; index < tokens.length; index++) {
    const token = tokens[index]!;
    letterCount += token.length;
    if (token === SENTENCE_END || letterCount > MAX_GAP_LETTERS) break;
    endNodes.push(nodes[index + 1]!);
  }
  return endNodes;
}
