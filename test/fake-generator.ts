import { PERSONAS } from '@/data/personas';
import { applyTimeout, waitForDelay } from '@/lib/timeout';
import { splitWords } from '@/lib/word-count';
import {
  type GenerateOptions,
  type Generator,
  GeneratorError,
  type GeneratorErrorCode,
} from '@/services/generator';

import { createSamplePerspective } from './sample-perspectives';

type FakeGeneratorOptions = Partial<
  Pick<
    FakeGenerator,
    'loadDelayMs' | 'firstWordDelayMs' | 'wordDelayMs' | 'loadError' | 'getFault' | 'getText'
  >
>;

function getSampleText(systemPrompt: string, userText: string): string {
  const persona = PERSONAS.find((candidate) => candidate.systemPrompt === systemPrompt);
  if (!persona) {
    throw new Error('systemPrompt matches no persona; set getText to use another prompt');
  }
  return createSamplePerspective(persona.id, userText);
}

function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw new GeneratorError('cancelled');
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new GeneratorError('cancelled')));
  });
}

/** Resolves after `delayMs`, without a timer for 0. An abort clears the timer and resolves early. */
function waitForDelayOrAbort(delayMs: number, signal: AbortSignal): Promise<void> {
  if (delayMs === 0 || signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const endDelay = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', endDelay);
      resolve();
    };
    const timer = setTimeout(endDelay, delayMs);
    signal.addEventListener('abort', endDelay);
  });
}

/** Streams canned text at a phone's pace. The dev entry bundles it, so it imports no Node module. */
export class FakeGenerator implements Generator {
  loadDelayMs = 600;
  firstWordDelayMs = 400;
  wordDelayMs = 70;
  loadError: GeneratorErrorCode | null = null;
  /**
   * `callIndex` counts `generate` calls from 0. 'hang' ends only by `timeoutMs` or an abort;
   * 'throw' rejects with 'engineError'.
   */
  getFault: (callIndex: number) => 'hang' | 'throw' | null = () => null;
  getText: (systemPrompt: string, userText: string, callIndex: number) => string = getSampleText;

  isLoaded = false;
  /** Counts `load` calls, including those that fail. */
  loadCount = 0;
  readonly generateCalls: { systemPrompt: string; userText: string }[] = [];
  readonly prefilledTexts: string[] = [];

  private isLoadRequested = false;

  constructor(options: FakeGeneratorOptions = {}) {
    Object.assign(this, options);
  }

  async load(): Promise<void> {
    this.loadCount += 1;
    this.isLoadRequested = true;
    if (this.loadDelayMs > 0) await waitForDelay(this.loadDelayMs);
    if (this.loadError) throw new GeneratorError(this.loadError);
    // An `unload` call during the delay takes precedence.
    this.isLoaded = this.isLoadRequested;
  }

  async generate(
    systemPrompt: string,
    userText: string,
    options: GenerateOptions,
  ): Promise<string> {
    const callIndex = this.generateCalls.length;
    this.generateCalls.push({ systemPrompt, userText });
    throwIfAborted(options.signal);
    const fault = this.getFault(callIndex);
    if (!this.isLoaded || fault === 'throw') throw new GeneratorError('engineError');

    // Ends the completion on the caller's abort and after a timeout.
    const controller = new AbortController();
    const abortCompletion = (): void => controller.abort();
    options.signal?.addEventListener('abort', abortCompletion);
    try {
      const completion =
        fault === 'hang'
          ? rejectOnAbort(controller.signal)
          : this.streamText(
              this.getText(systemPrompt, userText, callIndex),
              options,
              controller.signal,
            );
      const canTimeOut = fault === 'hang' || this.firstWordDelayMs > 0 || this.wordDelayMs > 0;
      if (!canTimeOut) return await completion;
      return await applyTimeout(completion, options.timeoutMs, () => new GeneratorError('timeout'));
    } finally {
      options.signal?.removeEventListener('abort', abortCompletion);
      abortCompletion();
    }
  }

  async prefillPrompt(userText: string): Promise<void> {
    this.prefilledTexts.push(userText);
  }

  async unload(): Promise<void> {
    this.isLoadRequested = false;
    this.isLoaded = false;
  }

  private async streamText(
    text: string,
    { maxWords, onText }: GenerateOptions,
    signal: AbortSignal,
  ): Promise<string> {
    const words = splitWords(text).slice(0, maxWords);
    if (words.length === 0) throw new GeneratorError('emptyOutput');
    for (let index = 0; index < words.length; index += 1) {
      await waitForDelayOrAbort(index === 0 ? this.firstWordDelayMs : this.wordDelayMs, signal);
      throwIfAborted(signal);
      onText?.(words.slice(0, index + 1).join(' '));
    }
    // `onText` can abort on the last word.
    throwIfAborted(signal);
    return words.join(' ');
  }
}
