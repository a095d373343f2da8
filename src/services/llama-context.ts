import { MODEL_MANIFEST } from '@/data/model-manifest';
import type { ChatMessage } from '@/lib/prompt';

// The subset of the engine's API that llama.rn and @fugood/llama.node have in common.

export interface ContextParameters {
  chat_template: string;
  n_ctx: number;
  n_batch: number;
  n_ubatch: number;
  n_parallel: number;
  ctx_shift: boolean;
  use_mmap: boolean;
  use_mlock: boolean;
}

/** Omits `ignore_eos` and `logit_bias`: either one crashes llama.rn 0.12.9. */
export interface CompletionParameters {
  messages: ChatMessage[];
  jinja: boolean;
  enable_thinking: boolean;
  n_predict: number;
  seed: number;
  temperature: number;
  top_k: number;
  top_p: number;
  min_p: number;
  penalty_present: number;
  penalty_last_n: number;
}

export interface CompletionResult {
  text: string;
  interrupted: boolean;
  /** Both engines set it; llama.node's types leave it out. */
  stopped_eos?: boolean;
  /** Usually excludes the first token, which the evaluation of the prompt yields. */
  tokens_predicted: number;
  /** `prompt_n` counts the prompt tokens that the KV cache did not hold. */
  timings: { prompt_n: number };
}

export interface LlamaContext {
  completion: (
    parameters: CompletionParameters,
    onToken: (data: { token: string }) => void,
  ) => Promise<CompletionResult>;
  /** Sets a flag. The running completion resolves later, with `interrupted`. */
  stopCompletion: () => unknown;
  tokenize: (text: string) => Promise<{ tokens: ArrayLike<number> }>;
  clearCache: () => Promise<void> | void;
  release: () => Promise<void>;
}

/** Loads the model. `onLog` receives the engine's log lines until the promise settles. */
export type CreateContext = (
  parameters: ContextParameters,
  onLog: (line: string) => void,
) => Promise<LlamaContext>;

const RANDOM_SEED = -1;

export const CONTEXT_PARAMETERS: ContextParameters = {
  chat_template: MODEL_MANIFEST.chatTemplate,
  n_ctx: MODEL_MANIFEST.context.tokenCount,
  n_batch: MODEL_MANIFEST.context.batchSize,
  n_ubatch: MODEL_MANIFEST.context.batchSize,
  n_parallel: 1,
  // A context shift would silently drop part of the rules.
  ctx_shift: false,
  // Mapped, unlocked weights are pages that the system can evict instead of killing the app.
  use_mmap: true,
  use_mlock: false,
};

/** Sets every parameter, because llama.rn keeps an omitted one from the previous completion. */
export function createCompletionParameters(
  messages: ChatMessage[],
  maxTokenCount: number,
): CompletionParameters {
  const { sampling } = MODEL_MANIFEST;
  return {
    messages,
    jinja: true,
    enable_thinking: false,
    n_predict: maxTokenCount,
    seed: RANDOM_SEED,
    temperature: sampling.temperature,
    top_k: sampling.topK,
    top_p: sampling.topP,
    min_p: sampling.minP,
    penalty_present: sampling.presencePenalty,
    penalty_last_n: sampling.penaltyWindowTokens,
  };
}
