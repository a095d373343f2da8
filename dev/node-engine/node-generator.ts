import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { MODEL_MANIFEST } from '@/data/model-manifest';
import type { Generator, GeneratorError, GeneratorErrorCode } from '@/services/generator';
import { createLlamaGenerator, type LlamaGeneratorOptions } from '@/services/llama-generator';

import { createNodeContextFactory } from './node-context';

const LOAD_FAILURE_REASONS: Partial<Record<GeneratorErrorCode, string>> = {
  modelMissing: 'the file does not exist',
  modelDamaged: 'it is not a complete GGUF file',
  outOfMemory: 'there is not enough memory',
};

/** Returns `MODEL_PATH` if it is set, else the manifest's file in models/ if it exists. */
export function findModelPath(): string | null {
  if (process.env.MODEL_PATH) return resolve(process.env.MODEL_PATH);
  const defaultPath = resolve('models', MODEL_MANIFEST.fileName);
  return existsSync(defaultPath) ? defaultPath : null;
}

/** Returns the production adapter on llama.node, loaded. A failure names the file and the cause. */
export async function loadNodeGenerator(
  modelPath: string,
  options: Partial<LlamaGeneratorOptions> = {},
): Promise<Generator> {
  const createContext = createNodeContextFactory(modelPath);
  const generator = createLlamaGenerator({ createContext, ...options });
  await generator.load().catch(({ code }: GeneratorError) => {
    const reason = LOAD_FAILURE_REASONS[code] ?? 'it is not a GGUF model that llama.cpp supports';
    throw new Error(`Cannot load the model at "${modelPath}": ${reason}`);
  });
  return generator;
}
