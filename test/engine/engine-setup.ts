import { onTestFinished } from 'vitest';

import type { GenerateOptions } from '@/services/generator';
import type {
  CompletionParameters,
  CompletionResult,
  LlamaContext,
} from '@/services/llama-context';
import { createLlamaGenerator } from '@/services/llama-generator';

import { createNodeContextFactory } from '../../dev/node-engine/node-context';
import { createTemporaryModelPath } from './temporary-model';

export const ENTRY_TEXT =
  'I waved at my neighbour this morning and she looked straight past me, so now I keep wondering whether my late parcel annoyed her.';

/** Loads the production adapter on real llama.cpp, and records the result of each completion. */
export async function loadEngine(
  writeModel: (path: string) => Promise<void>,
  parameterOverrides: Partial<CompletionParameters> = {},
) {
  const modelPath = await createTemporaryModelPath();
  await writeModel(modelPath);
  const results: CompletionResult[] = [];
  let context: LlamaContext;
  const generator = createLlamaGenerator({
    async createContext(contextParameters, onLog) {
      context = await createNodeContextFactory(modelPath, 1)(contextParameters, onLog);
      return {
        ...context,
        async completion(parameters, onToken) {
          const result = await context.completion(
            { ...parameters, ...parameterOverrides },
            onToken,
          );
          results.push(result);
          return result;
        },
      };
    },
  });
  await generator.load();
  onTestFinished(generator.unload);

  return {
    generator,
    results,
    generateText: ({
      systemPrompt = 'You are The Cat.',
      userText = ENTRY_TEXT,
      ...options
    }: Partial<GenerateOptions & { systemPrompt: string; userText: string }> = {}) =>
      generator.generate(systemPrompt, userText, { maxWords: 120, timeoutMs: 30_000, ...options }),
    tokenizeText: async (text: string) => Array.from((await context.tokenize(text)).tokens),
  };
}
