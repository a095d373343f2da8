import { createHash } from 'node:crypto';

import type { TensorType } from './gguf-file';
import { encodeFloat32, type ModelShape, type TensorData, writeQwen3Model } from './qwen3-model';
import { createVocabulary, encodeToken } from './vocabulary';

const Q4_K_BLOCK_LENGTH = 256;
const Q4_K_BLOCK_BYTES = 144;
/** Float16 scale 2^-7, float16 minimum 7.5 × 2^-7, and unit sub-block scales: a zero mean. */
const Q4_K_BLOCK_HEADER = Buffer.from('0020' + '802b' + '010101010101010111111111', 'hex');

interface RandomModelOptions {
  shape: ModelShape;
  weightType: TensorType;
  /** Texts whose words become single tokens. */
  texts: string[];
  /** Number of invented words to add, which makes most output tokens whole words. */
  fillerWordCount: number;
}

function createSeededBytes(seed: string, byteCount: number): Buffer {
  return createHash('shake128', { outputLength: byteCount }).update(seed).digest();
}

function createFloat32Weights(seed: string, rowLength: number, rowCount: number): TensorData {
  // Uniform with a variance of 1 / rowLength, which keeps the size of the activations.
  const scale = Math.sqrt(3 / rowLength);
  const bytes = createSeededBytes(seed, rowLength * rowCount);
  return encodeFloat32(Float32Array.from(bytes, (byte) => (byte / 127.5 - 1) * scale));
}

function createQuantizedWeights(seed: string, rowLength: number, rowCount: number): TensorData {
  const blockCount = (rowLength * rowCount) / Q4_K_BLOCK_LENGTH;
  const data = createSeededBytes(seed, blockCount * Q4_K_BLOCK_BYTES);
  for (let offset = 0; offset < data.length; offset += Q4_K_BLOCK_BYTES) {
    Q4_K_BLOCK_HEADER.copy(data, offset);
  }
  return { type: 'Q4_K', data };
}

/** Writes a model with seeded random weights: its text is meaningless but depends on the prompt. */
export async function writeRandomModel(
  path: string,
  { shape, weightType, texts, fillerWordCount }: RandomModelOptions,
) {
  const fillerTokens = Array.from({ length: fillerWordCount }, (_, index) =>
    encodeToken(` w${index}`),
  );
  const createMatrix = weightType === 'F32' ? createFloat32Weights : createQuantizedWeights;
  await writeQwen3Model(path, shape, createVocabulary(texts, fillerTokens), createMatrix);
}
