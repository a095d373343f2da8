import { addNativeLogListener, initLlama, toggleNativeLog } from 'llama.rn';
import { Platform } from 'react-native';

import type { Generator } from './generator';
import { createLlamaGenerator } from './llama-generator';

/**
 * iOS runs every layer on Metal; llama.rn uses the CPU where Metal is unsupported. Android stays
 * on the CPU, because llama.rn's GPU backend there (OpenCL) does not support Q4_K weights.
 */
const GPU_LAYER_COUNT = Platform.OS === 'ios' ? 99 : 0;

/** `path` is a resource name in the iOS bundle if `isBundleAsset` is set, else a file path. */
export function createNativeGenerator(location: {
  path: string;
  isBundleAsset: boolean;
}): Generator {
  return createLlamaGenerator({
    async createContext(parameters, onLog) {
      // The log reaches JavaScript during the load only, before the context has seen any text.
      await toggleNativeLog(true);
      const subscription = addNativeLogListener((_level, line) => onLog(line));
      try {
        return await initLlama({
          ...parameters,
          model: location.path,
          is_model_asset: location.isBundleAsset,
          n_gpu_layers: GPU_LAYER_COUNT,
        });
      } finally {
        subscription.remove();
        await toggleNativeLog(false);
      }
    },
  });
}
