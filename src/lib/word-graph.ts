import { SPELLINGS } from '@/data/spellings';

import { removeApostrophes } from './phrase-index';
import { CLAUSE_END, isWord, SENTENCE_END, splitTokens } from './text-tokens';
import { listTypos } from './typos';

/** The word that any digit run is also read as. */
const ANY_NUMBER = 'anynumber';
const MAX_WORD_LENGTH = 16;
const DIGIT_LETTERS: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 4: 'a', 5: 's', 7: 't' };
const DIGIT_OR_TRIPLED_LETTER = /[0-9]|([a-z])\1\1/;

/** A position between two words. A text is a chain of nodes with alternative readings as edges. */
export interface WordNode {
  /** Index of the token that the outgoing edges start at. */
  tokenIndex: number;
  edges: WordEdge[];
  /** The edges that a phrase may skip: filler words and commas. */
  fillerEdges: WordEdge[];
}

interface WordEdge {
  word: string;
  target: WordNode;
}

export interface WordGraph {
  tokens: string[];
  /** Every node. `nodes[i]` precedes `tokens[i]`; nodes inside an expansion follow those. */
  nodes: WordNode[];
}

type Variants = [standardSpelling: string, variants: string[]];

/** Maps a variant spelling, without separators, to the word sequences that it stands for. */
const EXPANSIONS = indexVariants([
  ...Object.entries(SPELLINGS.variants),
  ...SPELLINGS.typoTolerantWords.map((word): Variants => [word, listTypos(word)]),
  ...SPELLINGS.runTogetherPhrases.map((phrase): Variants => [phrase, [phrase]]),
]);
const FILLER_WORDS = new Set([CLAUSE_END, ...SPELLINGS.fillerWords.map(joinLetters)]);

/**
 * Builds every reading of `text`. Adjacent tokens are also read as one word, so a separator has the
 * same effect inside a word ("sui-cide") as between words ("kill-myself").
 */
export function createWordGraph(text: string): WordGraph {
  const tokens = splitTokens(text);
  const nodes = [...tokens, SENTENCE_END].map((_, tokenIndex) => createNode(tokenIndex));

  function addEdge(source: WordNode, word: string, target: WordNode): void {
    source.edges.push({ word, target });
    if (FILLER_WORDS.has(word)) source.fillerEdges.push({ word, target });
  }

  function addReading(source: WordNode, word: string, target: WordNode): void {
    addEdge(source, word, target);
    EXPANSIONS.get(word)?.forEach((words) => {
      // Repeating the typed words would let a phrase skip the full stop in "end. My life".
      const typedWords = tokens.slice(source.tokenIndex, target.tokenIndex).filter(isWord);
      if (typedWords.join(' ') === words.join(' ')) return;
      let node = source;
      words.forEach((expandedWord, wordIndex) => {
        const nextNode = wordIndex === words.length - 1 ? target : createNode(source.tokenIndex);
        if (nextNode !== target) nodes.push(nextNode);
        addEdge(node, expandedWord, nextNode);
        node = nextNode;
      });
    });
  }

  // Tested once here, because a regular expression test per word dominates the cost on Hermes.
  const hasDisguisedWords = DIGIT_OR_TRIPLED_LETTER.test(tokens.filter(isWord).join(''));

  tokens.forEach((firstToken, startIndex) => {
    const source = nodes[startIndex]!;
    if (!isWord(firstToken)) return addEdge(source, firstToken, nodes[startIndex + 1]!);

    let word = '';
    const endIndex = Math.min(tokens.length, startIndex + 2 * MAX_WORD_LENGTH);
    for (let index = startIndex; index < endIndex; index++) {
      const token = tokens[index]!;
      if (!isWord(token)) continue;
      word += token;
      if (index > startIndex && word.length > MAX_WORD_LENGTH) break;
      const target = nodes[index + 1]!;
      for (const reading of hasDisguisedWords ? listReadings(word) : [word]) {
        addReading(source, reading, target);
        // A dropped "g", as in "thinkin".
        if (reading.endsWith('in')) addReading(source, `${reading}g`, target);
      }
    }
  });
  return { tokens, nodes };
}

/** Returns the readings of `word` as a number, leetspeak ("k1ll") or stretched word ("dieee"). */
function listReadings(word: string): string[] {
  if (!DIGIT_OR_TRIPLED_LETTER.test(word)) return [word];
  if (/^[0-9]+$/.test(word)) return [word, ANY_NUMBER];
  const letters = word.replace(/[0-9]/g, (digit) => DIGIT_LETTERS[digit] ?? digit);
  const spellings = [letters.replace(/(.)\1{2,}/g, '$1'), letters.replace(/(.)\1{2,}/g, '$1$1')];
  return [...new Set([word, ...spellings])];
}

function indexVariants(variantLists: Variants[]): Map<string, string[][]> {
  const expansions = new Map<string, string[][]>();
  for (const [standardSpelling, variants] of variantLists) {
    const words = removeApostrophes(standardSpelling).split(' ');
    for (const key of variants.map(joinLetters)) {
      expansions.set(key, [...(expansions.get(key) ?? []), words]);
    }
  }
  return expansions;
}

function createNode(tokenIndex: number): WordNode {
  return { tokenIndex, edges: [], fillerEdges: [] };
}

function joinLetters(entry: string): string {
  return removeApostrophes(entry).split(' ').join('');
}
