import { splitTokens } from './text-tokens';

/** Named lists of words or word sequences, which a phrase refers to as `{name}`. */
export type WordGroups = Record<string, string[]>;

/** One position of a phrase: a word, `(a|b)`, `[a|b]`, `{group}` or `...`. */
export interface PhraseSlot {
  kind: 'required' | 'optional' | 'gap';
  /** Maps each alternative's first word to the words that follow it. */
  alternatives: Map<string, string[][]>;
}

/** Maps a word to the phrases that can start with it. */
export type PhraseIndex = Map<string, PhraseSlot[][]>;

const GAP = '...';
const SLOT = /\([^)]*\)|\[[^\]]*\]|[^ ]+/g;

/**
 * Returns a function that indexes phrases. Its indexes share parsed slots, and alternatives are
 * never multiplied out, so the cost is proportional to the size of the list.
 */
export function createPhraseIndexer(groups: WordGroups): (phrases: string[]) => PhraseIndex {
  const slotCache = new Map<string, PhraseSlot>();

  function getSlot(source: string): PhraseSlot {
    const slot = slotCache.get(source) ?? parseSlot(source, groups);
    slotCache.set(source, slot);
    return slot;
  }

  return (phrases) => {
    const index: PhraseIndex = new Map();
    for (const phrase of phrases) {
      const slots = (phrase.match(SLOT) ?? []).map(getSlot);
      if (slots[0]?.kind !== 'required') {
        throw new Error(`Phrase "${phrase}" must start with a word, (a|b) or {group}.`);
      }
      slots[0].alternatives.forEach((_, word) => appendValue(index, word, slots));
    }
    return index;
  };
}

function parseSlot(source: string, groups: WordGroups): PhraseSlot {
  const alternatives = new Map<string, string[][]>();
  if (source === GAP) return { kind: 'gap', alternatives };

  for (const option of source.replace(/^[([]|[)\]]$/g, '').split('|')) {
    const entries = option.startsWith('{') ? groups[option.slice(1, -1)] : [option];
    if (!entries) throw new Error(`Word group ${option} in "${source}" is not defined.`);
    for (const entry of entries) {
      const words = splitTokens(entry);
      if (!words[0]) throw new Error(`Alternative "${entry}" in "${source}" contains no word.`);
      appendValue(alternatives, words[0], words.slice(1));
    }
  }
  return { kind: source.startsWith('[') ? 'optional' : 'required', alternatives };
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}
