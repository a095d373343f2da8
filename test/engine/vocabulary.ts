import { MODEL_MANIFEST } from '@/data/model-manifest';
import { buildMessages } from '@/lib/prompt';

import type { Metadata } from './gguf-file';

const END_OF_TURN = '<|im_end|>';
const TOKEN_TYPES = { normal: 1, control: 3, userDefined: 4 };
/** Typed as in Qwen3: think tags appear in the output text, and control tokens do not. */
const SPECIAL_TOKEN_TYPES = new Map([
  ['<|endoftext|>', TOKEN_TYPES.control],
  ['<|im_start|>', TOKEN_TYPES.control],
  [END_OF_TURN, TOKEN_TYPES.control],
  ['<think>', TOKEN_TYPES.userDefined],
  ['</think>', TOKEN_TYPES.userDefined],
]);

const TEMPLATE_PIECES = ['system', 'user', 'assistant', '\n\n'];

/** The `llama-bpe` pre-tokenizer, under which a piece that is in the vocabulary is one token. */
const PIECE_PATTERN =
  /'(?:s|t|re|ve|m|ll|d)|[^\r\n\p{L}\p{N}]?\p{L}+|\p{N}{1,3}| ?[^\s\p{L}\p{N}]+[\r\n]*|\s*[\r\n]+|\s+/giu;

const BYTES = Array.from({ length: 256 }, (_, byte) => byte);
const NON_PRINTABLE_BYTES = BYTES.filter(
  (byte) => byte <= 32 || (byte >= 127 && byte <= 160) || byte === 173,
);
/** GPT-2's byte mapping: non-printable bytes take the code points from 256 on. */
const BYTE_TOKENS = BYTES.map((byte) => {
  const index = NON_PRINTABLE_BYTES.indexOf(byte);
  return String.fromCodePoint(index < 0 ? byte : 256 + index);
});

export function encodeToken(piece: string): string {
  return Array.from(Buffer.from(piece), (byte) => BYTE_TOKENS[byte]).join('');
}

export interface Vocabulary {
  tokens: string[];
  endOfTurnId: number;
  metadata: Metadata;
}

/**
 * Returns a vocabulary of every byte, `extraTokens`, and one token for each word of the app's
 * prompt and of `texts`. Other words cost one token a byte.
 */
export function createVocabulary(texts: string[], extraTokens: string[] = []): Vocabulary {
  const promptTexts = buildMessages('', '').map(({ content }) => content);
  const pieces = [...promptTexts, ...TEMPLATE_PIECES, ...texts].flatMap(
    (text) => text.match(PIECE_PATTERN) ?? [],
  );
  const tokens = [
    ...new Set([
      ...BYTE_TOKENS,
      ...SPECIAL_TOKEN_TYPES.keys(),
      ...pieces.map(encodeToken),
      ...extraTokens,
    ]),
  ];
  const endOfTurnId = tokens.indexOf(END_OF_TURN);
  return {
    tokens,
    endOfTurnId,
    metadata: {
      'tokenizer.ggml.model': 'gpt2',
      'tokenizer.ggml.pre': 'llama-bpe',
      'tokenizer.ggml.tokens': tokens,
      'tokenizer.ggml.token_type': tokens.map(
        (token) => SPECIAL_TOKEN_TYPES.get(token) ?? TOKEN_TYPES.normal,
      ),
      // The loader requires at least one merge.
      'tokenizer.ggml.merges': [`${encodeToken('\n')} ${encodeToken('\n')}`],
      'tokenizer.ggml.bos_token_id': tokens.indexOf('<|endoftext|>'),
      'tokenizer.ggml.eos_token_id': endOfTurnId,
      'tokenizer.ggml.add_bos_token': false,
      'tokenizer.chat_template': MODEL_MANIFEST.chatTemplate,
    },
  };
}
