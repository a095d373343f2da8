import { waitForDelay } from '@/lib/timeout';
import type {
  CompletionParameters,
  CompletionResult,
  CreateContext,
  LlamaContext,
} from '@/services/llama-context';

/**
 * An engine with llama.rn's timing hazards, for `createLlamaGenerator({ createContext })`. Every
 * step waits on `setTimeout`, so fake timers control it. Tests may change the settings at any time.
 */
export class FakeLlamaEngine {
  /** Raw output of each completion. A token is a word with the whitespace before it. */
  reply = 'The night is long. Morning still comes.';
  /** Duration of a load, a release, the formatting of a prompt, and each token. */
  stepDelayMs = 10;
  /** When set, a load logs this line and rejects. */
  loadFailureLog: string | null = null;
  /** "reject" quotes the prompt in an error; "decode" resolves early, as a failed decode does. */
  completionFailure: 'reject' | 'decode' | null = null;

  /** Contexts that are loading, loaded or being released. */
  liveContextCount = 0;
  maxLiveContextCount = 0;
  /** Calls made during another call, or on a released context. Either can crash the engine. */
  overlappingCallCount = 0;
  /** Names of the calls so far, without `tokenize` and `stopCompletion`. */
  readonly calls: string[] = [];
  readonly completions: CompletionParameters[] = [];
  decodedTokenCount = 0;

  private runningCallCount = 0;
  private isStopRequested = false;

  readonly createContext: CreateContext = (_parameters, onLog) =>
    this.recordCall('load', async () => {
      this.liveContextCount += 1;
      this.maxLiveContextCount = Math.max(this.maxLiveContextCount, this.liveContextCount);
      await waitForDelay(this.stepDelayMs);
      if (this.loadFailureLog === null) return this.createLoadedContext();
      this.liveContextCount -= 1;
      onLog(this.loadFailureLog);
      throw new Error('Failed to load model');
    });

  private async recordCall<Result>(name: string, call: () => Promise<Result>) {
    if (name !== 'tokenize') this.calls.push(name);
    if (this.runningCallCount > 0) this.overlappingCallCount += 1;
    this.runningCallCount += 1;
    try {
      return await call();
    } finally {
      this.runningCallCount -= 1;
    }
  }

  private createLoadedContext(): LlamaContext {
    let isReleased = false;
    const recordContextCall = <Result>(name: string, call: () => Promise<Result>) => {
      if (isReleased) this.overlappingCallCount += 1;
      return this.recordCall(name, call);
    };
    return {
      completion: (parameters, onToken) =>
        recordContextCall('completion', () => this.runCompletion(parameters, onToken)),
      stopCompletion: () => {
        if (isReleased) this.overlappingCallCount += 1;
        this.isStopRequested = true;
      },
      tokenize: (text) =>
        recordContextCall('tokenize', async () => ({ tokens: text.split(' ').map(() => 0) })),
      clearCache: () => recordContextCall('clearCache', async () => {}),
      release: () =>
        recordContextCall('release', async () => {
          isReleased = true;
          await waitForDelay(this.stepDelayMs);
          this.liveContextCount -= 1;
        }),
    };
  }

  private async runCompletion(
    parameters: CompletionParameters,
    onToken: (data: { token: string }) => void,
  ): Promise<CompletionResult> {
    this.completions.push(parameters);
    await waitForDelay(this.stepDelayMs);
    // A stop that arrived while the prompt was being formatted is lost.
    this.isStopRequested = false;
    if (this.completionFailure === 'reject') throw new Error(JSON.stringify(parameters.messages));

    const replyTokens = this.reply.match(/\s*\S+/g) ?? [];
    const maxTokenCount = this.completionFailure === 'decode' ? 2 : parameters.n_predict;
    const tokens: string[] = [];
    for (const token of replyTokens.slice(0, maxTokenCount)) {
      await waitForDelay(this.stepDelayMs);
      if (this.isStopRequested) break;
      tokens.push(token);
      this.decodedTokenCount += 1;
      onToken({ token });
    }
    return {
      text: tokens.join(''),
      interrupted: this.isStopRequested,
      stopped_eos: !this.isStopRequested && replyTokens.length < maxTokenCount,
      tokens_predicted: Math.max(tokens.length - 1, 0),
      timings: { prompt_n: 0 },
    };
  }
}
