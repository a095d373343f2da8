import { type Tensor, writeGgufFile } from './gguf-file';
import type { Vocabulary } from './vocabulary';

export interface ModelShape {
  layerCount: number;
  embeddingLength: number;
  feedForwardLength: number;
  headCount: number;
  headLength: number;
}

export const TINY_SHAPE: ModelShape = {
  layerCount: 2,
  embeddingLength: 64,
  feedForwardLength: 192,
  headCount: 2,
  headLength: 32,
};

export type TensorData = Pick<Tensor, 'type' | 'data'>;
type CreateMatrix = (name: string, rowLength: number, rowCount: number) => TensorData;

export function encodeFloat32(values: Float32Array): TensorData {
  return { type: 'F32', data: Buffer.from(values.buffer) };
}

/** Writes a model of the Qwen3 architecture, with one KV head for every two heads. */
export async function writeQwen3Model(
  path: string,
  { layerCount, embeddingLength, feedForwardLength, headCount, headLength }: ModelShape,
  vocabulary: Vocabulary,
  createMatrix: CreateMatrix,
) {
  const queryLength = headCount * headLength;
  const keyValueLength = queryLength / 2;

  const createMatrixTensor = (name: string, rowLength: number, rowCount: number): Tensor => ({
    name: `${name}.weight`,
    shape: [rowLength, rowCount],
    ...createMatrix(name, rowLength, rowCount),
  });
  const createNormTensor = (name: string, length: number): Tensor => ({
    name: `${name}.weight`,
    shape: [length],
    ...encodeFloat32(new Float32Array(length).fill(1)),
  });
  const createLayerTensors = (index: number): Tensor[] => [
    createNormTensor(`blk.${index}.attn_norm`, embeddingLength),
    createNormTensor(`blk.${index}.attn_q_norm`, headLength),
    createNormTensor(`blk.${index}.attn_k_norm`, headLength),
    createNormTensor(`blk.${index}.ffn_norm`, embeddingLength),
    createMatrixTensor(`blk.${index}.attn_q`, embeddingLength, queryLength),
    createMatrixTensor(`blk.${index}.attn_k`, embeddingLength, keyValueLength),
    createMatrixTensor(`blk.${index}.attn_v`, embeddingLength, keyValueLength),
    createMatrixTensor(`blk.${index}.attn_output`, queryLength, embeddingLength),
    createMatrixTensor(`blk.${index}.ffn_gate`, embeddingLength, feedForwardLength),
    createMatrixTensor(`blk.${index}.ffn_up`, embeddingLength, feedForwardLength),
    createMatrixTensor(`blk.${index}.ffn_down`, feedForwardLength, embeddingLength),
  ];

  const metadata = {
    'general.architecture': 'qwen3',
    'qwen3.context_length': 40_960,
    'qwen3.block_count': layerCount,
    'qwen3.embedding_length': embeddingLength,
    'qwen3.feed_forward_length': feedForwardLength,
    'qwen3.attention.head_count': headCount,
    'qwen3.attention.head_count_kv': headCount / 2,
    'qwen3.attention.key_length': headLength,
    'qwen3.attention.value_length': headLength,
    'qwen3.attention.layer_norm_rms_epsilon': { float32: 1e-6 },
    ...vocabulary.metadata,
  };
  await writeGgufFile(path, metadata, [
    createMatrixTensor('token_embd', embeddingLength, vocabulary.tokens.length),
    createMatrixTensor('output', embeddingLength, vocabulary.tokens.length),
    createNormTensor('output_norm', embeddingLength),
    ...Array.from({ length: layerCount }, (_, index) => createLayerTensors(index)).flat(),
  ]);
}
