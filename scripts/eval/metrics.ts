import { hasSentenceEnd } from '@/lib/output-text';
import { countWords } from '@/lib/word-count';
import { MAX_PERSPECTIVE_WORDS } from '@/stores/generation-queue';

/** The texts of all personas for one entry. A failed card has an empty text. */
export interface EntryTexts {
  specifics: string[];
  texts: string[];
}

/** Shares are of all cards, so a failed card counts against each. */
export interface Metrics {
  cardCount: number;
  failedShare: number;
  specificShare: number;
  wordCapShare: number;
  sentenceEndShare: number;
  meanWordCount: number | null;
  /** Mean `getOverlap` of two personas' texts for one entry; null without such a pair. */
  personaOverlap: number | null;
}

function splitLowerCaseWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Whether `text` holds one of `specifics` as whole words, with or without an inflection. */
export function hasSpecific(text: string, specifics: string[]): boolean {
  const normalizedText = splitLowerCaseWords(text).join(' ');
  return specifics.some((specific) => {
    const phrase = splitLowerCaseWords(specific).join(' ');
    return new RegExp(`\\b${phrase}(?:s|es|d|l?ed|l?ing)?\\b`).test(normalizedText);
  });
}

/** The adapter closes a sentence that it cut with an ellipsis, so an ellipsis does not count. */
export function hasCompleteEnding(text: string): boolean {
  return hasSentenceEnd(text) && !text.endsWith('…');
}

function getBigrams(text: string): Set<string> {
  const words = splitLowerCaseWords(text);
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

/** Returns the Jaccard index of two texts' word bigrams: 0 if none is shared, 1 if all are. */
export function getOverlap(firstText: string, secondText: string): number {
  const [first, second] = [getBigrams(firstText), getBigrams(secondText)];
  const sharedCount = [...first].filter((bigram) => second.has(bigram)).length;
  return sharedCount === 0 ? 0 : sharedCount / (first.size + second.size - sharedCount);
}

function getMean(values: number[]): number | null {
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;
}

function listPairOverlaps({ texts }: EntryTexts): number[] {
  const doneTexts = texts.filter((text) => text !== '');
  return doneTexts.flatMap((text, index) =>
    doneTexts.slice(index + 1).map((laterText) => getOverlap(text, laterText)),
  );
}

export function computeMetrics(entries: EntryTexts[]): Metrics {
  const cards = entries.flatMap(({ specifics, texts }) =>
    texts.map((text) => ({ text, specifics })),
  );
  const doneCards = cards.filter(({ text }) => text !== '');
  const getShare = (predicate: (card: (typeof cards)[number]) => boolean): number =>
    doneCards.filter(predicate).length / cards.length;
  return {
    cardCount: cards.length,
    failedShare: (cards.length - doneCards.length) / cards.length,
    specificShare: getShare(({ text, specifics }) => hasSpecific(text, specifics)),
    wordCapShare: getShare(({ text }) => countWords(text) <= MAX_PERSPECTIVE_WORDS),
    sentenceEndShare: getShare(({ text }) => hasCompleteEnding(text)),
    meanWordCount: getMean(doneCards.map(({ text }) => countWords(text))),
    personaOverlap: getMean(entries.flatMap(listPairOverlaps)),
  };
}
