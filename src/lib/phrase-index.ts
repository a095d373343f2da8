/** Named lists of words or word sequences, which a phrase refers to as `{name}`. */
type WordGroups = Record<string, string[]>;

/** One position of a phrase: a word, `(a|b)`, `[a|b]`, `{group}` or `...`. */
export interface PhraseSlot {
  /** Whether a phrase ends with this slot. */
  isLast: boolean;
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
 * Indexes `phrases`, which must satisfy the schema in data/phrase-schema.ts. Only first slots are
 * parsed here. Each further level is parsed when a text first reaches it, which keeps startup short.
 */
export function createPhraseIndex(phrases: string[], groups: WordGroups): PhraseIndex {
  const index: PhraseIndex = { alternativesByFirstWord: new Map(), optionalSlots: [] };
  groupByFirstSlot(phrases).forEach((remainders, source) => {
    const slot = createSlot(remainders, groups);
    if (source === GAP) {
      index.gapSlot = slot;
      return;
    }
    if (source.startsWith('[')) index.optionalSlots.push(slot);
    for (const entry of listEntries(source, groups)) {
      const words = entry.split(' ');
      appendValue(index.alternativesByFirstWord, words[0]!, { words, slot });
    }
  });
  return index;
}

/** Returns `text`, a validated list entry, as its words are spelled in a word graph. */
export function removeApostrophes(text: string): string {
  return text.includes("'") ? text.split("'").join('') : text;
}

/** Maps the source of each distinct first slot to what follows it in `phrases`. */
function groupByFirstSlot(phrases: string[]): Map<string, string[]> {
  const remaindersBySource = new Map<string, string[]>();
  for (const phrase of phrases) {
    const terminator = SLOT_TERMINATORS[phrase[0]!] ?? ' ';
    const length = `${phrase} `.indexOf(terminator) + terminator.length - 1;
    appendValue(remaindersBySource, phrase.slice(0, length), phrase.slice(length + 1));
  }
  return remaindersBySource;
}

function createSlot(remainders: string[], groups: WordGroups): PhraseSlot {
  let nextIndex: PhraseIndex | undefined;
  return {
    isLast: remainders.includes(''),
    getNextIndex: () => (nextIndex ??= createPhraseIndex(remainders.filter(Boolean), groups)),
  };
}

/** Returns the alternatives of the slot `source`, with each `{group}` replaced by its entries. */
function listEntries(source: string, groups: WordGroups): string[] {
  const options = source[0]! in SLOT_TERMINATORS ? source.slice(1, -1).split('|') : [source];
  return options
    .flatMap((option) => (option.startsWith('{') ? groups[option.slice(1, -1)]! : option))
    .map(removeApostrophes);
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) values.push(value);
  else map.set(key, [value]);
}
