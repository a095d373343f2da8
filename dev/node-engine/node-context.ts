import { statSync } from 'node:fs';

import { MODEL_MANIFEST } from '@/data/model-manifest';
import type { CreateContext } from '@/services/llama-context';

import { startEngineProcess } from './engine-process';

/** Returns the adapter's `createContext` for @fugood/llama.node. */
export function createNodeContextFactory(modelPath: string, threadCount?: number): CreateContext {
  return async (parameters, onLog) => {
    // The manifest's chat template suits the manifest's model. Any other file uses its own.
    const sizeBytes = statSync(modelPath, { throwIfNoEntry: false })?.size;
    const chatTemplate = sizeBytes === MODEL_MANIFEST.sizeBytes ? parameters.chat_template : '';

    let isLoading = true;
    const { callEngine, terminate } = startEngineProcess((text) => isLoading && onLog(text));
    try {
      await callEngine({
        method: 'load',
        options: {
          ...parameters,
          model: modelPath,
          chat_template: chatTemplate,
          n_threads: threadCount,
        },
      });
    } catch (error) {
      await terminate();
      throw error;
    } finally {
      isLoading = false;
    }

    return {
      completion: (completionParameters, onToken) =>
        callEngine({ method: 'completion', parameters: completionParameters }, onToken),
      // Nothing awaits a stop. If the process has ended, the completion itself rejects.
      stopCompletion: () => Promise.allSettled([callEngine({ method: 'stopCompletion' })]),
      tokenize: (text) => callEngine({ method: 'tokenize', text }),
      clearCache: () => callEngine<void>({ method: 'clearCache' }),
      release: () => callEngine<void>({ method: 'release' }).finally(terminate),
    };
  };
}
