import type { LlamaModelOptions } from '@fugood/llama.node/lib/binding';

import type { CompletionParameters } from '@/services/llama-context';

export type EngineCall =
  | { method: 'load'; options: LlamaModelOptions }
  | { method: 'completion'; parameters: CompletionParameters }
  | { method: 'tokenize'; text: string }
  | { method: 'stopCompletion' | 'clearCache' | 'release' };

export type EngineRequest = EngineCall & { id: number };

/** `id` is that of the request. Any number of `token` responses precede a `result` or `error`. */
export type EngineResponse = { id: number } & (
  { type: 'token'; token: string } | { type: 'result'; result: unknown } | { type: 'error' }
);
