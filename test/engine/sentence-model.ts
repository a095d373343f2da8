import { encodeFloat32, TINY_SHAPE, writeQwen3Model } from './qwen3-model';
import { createVocabulary, encodeToken } from './vocabulary';

/** What the model of `writeSentenceModel` replies to every prompt. */
export const MODEL_SENTENCE = 'Even a long night gives way to breakfast, so rest your busy head.';

/** Large enough that no sampling setting selects another token. */
const TRANSITION_WEIGHT = 10;

interface SentenceModelOptions {
  /** Must not repeat a word. A non-ASCII word is emitted one byte a token. */
  sentence?: string;
  /** Repeats the sentence forever instead of ending the turn. */
  isEndless?: boolean;
  /** Texts whose words become single tokens. */
  texts?: string[];
}

function splitTokens(sentence: string): string[] {
  return sentence.split(' ').flatMap((word) => {
    const token = encodeToken(` ${word}`);
    return Buffer.byteLength(word) === word.length ? [token] : [...token];
  });
}

/**
 * Writes a GGUF file of under 1 MB whose weights are a bigram table. Its layers are all zeros, each
 * token's embedding is a one-hot state, and the output matrix maps a state to the next token.
 */
export async function writeSentenceModel(
  path: string,
  { sentence = MODEL_SENTENCE, isEndless = false, texts = [] }: SentenceModelOptions = {},
) {
  const sentenceTokens = splitTokens(sentence);
  if (new Set(sentenceTokens).size < sentenceTokens.length) {
    throw new Error(`sentence must not repeat a token: "${sentence}"`);
  }
  const vocabulary = createVocabulary(texts, sentenceTokens);
  const sentenceIds = sentenceTokens.map((token) => vocabulary.tokens.indexOf(token));
  // State 0 is any token outside the sentence, and state n is the sentence's nth token.
  const nextIdByState = [...sentenceIds, isEndless ? sentenceIds[0]! : vocabulary.endOfTurnId];

  await writeQwen3Model(path, TINY_SHAPE, vocabulary, (name, rowLength, rowCount) => {
    const weights = new Float32Array(rowLength * rowCount);
    if (name === 'token_embd') {
      vocabulary.tokens.forEach((_, id) => {
        weights[id * rowLength + sentenceIds.indexOf(id) + 1] = 1;
      });
    }
    if (name === 'output') {
      nextIdByState.forEach((nextId, state) => {
        weights[nextId * rowLength + state] = TRANSITION_WEIGHT;
      });
    }
    return encodeFloat32(weights);
  });
}
