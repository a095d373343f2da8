/** Named lists of words or word sequences, which a phrase refers to as `{name}`. */
type WordGroups = Record<string, string[]>;

export type PhraseList = string[];

/** The part of a phrase of `list` that is not parsed yet. */
interface Remainder {
  text: string;
  list: PhraseList;
}

/** One position of a phrase: a word, `(a|b)`, `[a|b]`, `{group}` or `...`. */
export interface PhraseSlot {
  /** The lists with a phrase that ends with this slot. */
  completedLists: PhraseList[];
  /** Returns the index of everything that follows this slot. */
  getNextIndex: () => PhraseIndex;
}

/** One of the word sequences that fill a slot. */
export interface Alternative {
  words: string[];
  slot: PhraseSlot;
}

/** One level of a trie of phrases: the slots that can come next. */
export interface PhraseIndex {
  alternativesByFirstWord: Map<string, Alternative[]>;
  optionalSlots: PhraseSlot[];
  gapSlot?: PhraseSlot;
}

const GAP = '...';
const SLOT_TERMINATORS: Record<string, string> = { '(': ') ', '[': '] ' };

/**
 * Indexes `lists`, whose phrases must satisfy the schema in data/phrase-schema.ts. Only first slots
 * are parsed here. Each further level is parsed when a text first reaches it, which keeps startup
 * short.
 */
export function createPhraseIndex(lists: PhraseList[], groups: WordGroups): PhraseIndex {
  const phrases = lists.flatMap((list) => list.map((text) => ({ text, list })));
  return indexRemainders(phrases, groups);
}

/** Returns `text`, a validated list entry, as its words are spelled in a word graph. */
export function removeApostrophes(text: string): string {
  return text.includes("'") ? text.split("'").join('') : text;
}

function indexRemainders(phrases: Remainder[], groups: WordGroups): PhraseIndex {
  const index: PhraseIndex = { alternativesByFirstWord: new Map(), optionalSlots: [] };
  groupByFirstSlot(phrases).forEach((remainders, source) => {
    const slot = createSlot(remainders, groups);
    if (source === GAP) {
      index.gapSlot = slot;
      return;
    }
    if (source.startsWith('[')) index.optionalSlots.push(slot);
    for (const entry of listEntries(source, groups)) {
      // Skipping `split` for one-word entries shortens indexing.
      const words = entry.includes(' ') ? entry.split(' ') : [entry];
      appendValue(index.alternativesByFirstWord, words[0]!, { words, slot });
    }
  });
  return index;
}

/** Maps the source of each distinct first slot to what follows it in `phrases`. */
function groupByFirstSlot(phrases: Remainder[]): Map<string, Remainder[]> {
  const remaindersBySource = new Map<string, Remainder[]>();
  for (const { text, list } of phrases) {
    const terminator = SLOT_TERMINATORS[text[0]!] ?? ' ';
    const length = `${text} `.indexOf(terminator) + terminator.length - 1;
    appendValue(remaindersBySource, text.slice(0, length), { text: text.slice(length + 1), list });
  }
  return remaindersBySource;
}

function createSlot(remainders: Remainder[], groups: WordGroups): PhraseSlot {
  let nextIndex: PhraseIndex | undefined;
  return {
    completedLists: remainders.filter(({ text }) => text === '').map(({ list }) => list),
    getNextIndex: () =>
      (nextIndex ??= indexRemainders(
        remainders.filter(({ text }) => text !== ''),
        groups,
      )),
  };
}

/** Returns the alternatives of the slot `source`, with each `{group}` replaced by its entries. */
function listEntries(source: string, groups: WordGroups): string[] {
  const options = source[0]! in SLOT_TERMINATORS ? source.slice(1, -1).split('|') : [source];
  const entries: string[] = [];
  for (const option of options) {
    if (option.startsWith('{')) entries.push(...groups[option.slice(1, -1)]!);
    else entries.push(option);
  }
  return entries.map(removeApostrophes);
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}
