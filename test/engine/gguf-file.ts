import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

// Layout: https://github.com/ggml-org/ggml/blob/master/docs/gguf.md
const GGUF_VERSION = 3;
const ALIGNMENT_BYTES = 32;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, boolean: 7, string: 8, array: 9 };
const TENSOR_TYPES = { F32: 0, Q4_K: 12 };

export type TensorType = keyof typeof TENSOR_TYPES;

export interface Tensor {
  name: string;
  /** Row length first. */
  shape: number[];
  type: TensorType;
  data: Buffer;
}

/** A number is written as uint32, and an array of numbers as int32. */
export type Metadata = Record<
  string,
  string | number | boolean | { float32: number } | string[] | number[]
>;

const encodeUint32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeString = (text: string) =>
  Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);

function encodeValue(value: Metadata[string]): Buffer[] {
  if (typeof value === 'string') return [encodeUint32(VALUE_TYPES.string), encodeString(value)];
  if (typeof value === 'number') return [encodeUint32(VALUE_TYPES.uint32), encodeUint32(value)];
  if (typeof value === 'boolean') return [encodeUint32(VALUE_TYPES.boolean), Buffer.of(+value)];
  if (!Array.isArray(value)) {
    return [encodeUint32(VALUE_TYPES.float32), Buffer.from(Float32Array.of(value.float32).buffer)];
  }
  return [
    encodeUint32(VALUE_TYPES.array),
    encodeUint32(typeof value[0] === 'string' ? VALUE_TYPES.string : VALUE_TYPES.int32),
    encodeUint64(value.length),
    ...value.map((item) => (typeof item === 'string' ? encodeString(item) : encodeUint32(item))),
  ];
}

function padToAlignment(data: Buffer): Buffer {
  return Buffer.concat([data], Math.ceil(data.length / ALIGNMENT_BYTES) * ALIGNMENT_BYTES);
}

export async function writeGgufFile(path: string, metadata: Metadata, tensors: Tensor[]) {
  const entries = Object.entries(metadata);
  const header = [
    Buffer.from('GGUF'),
    encodeUint32(GGUF_VERSION),
    encodeUint64(tensors.length),
    encodeUint64(entries.length),
    ...entries.flatMap(([key, value]) => [encodeString(key), ...encodeValue(value)]),
  ];
  const dataBlocks: Buffer[] = [];
  let dataOffset = 0;
  for (const { name, shape, type, data } of tensors) {
    header.push(encodeString(name), encodeUint32(shape.length), ...shape.map(encodeUint64));
    header.push(encodeUint32(TENSOR_TYPES[type]), encodeUint64(dataOffset));
    const dataBlock = padToAlignment(data);
    dataBlocks.push(dataBlock);
    dataOffset += dataBlock.length;
  }
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, [padToAlignment(Buffer.concat(header)), ...dataBlocks]);
}
