import { buildMessages as buildDefaultMessages, parsePersonaName } from '@/lib/prompt';
import { createSerialQueue } from '@/lib/serial-queue';

import { runCancellableGeneration } from './cancellable-generation';
import { type Generator, GeneratorError } from './generator';
import { evaluatePrompt, streamReply } from './llama-completion';
import type { CreateContext, LlamaContext } from './llama-context';
import { loadContext } from './llama-loading';

export interface LlamaGeneratorOptions {
  createContext: CreateContext;
  /** Lays out the prompt. The default is the order that reuses the most of the KV cache. */
  buildMessages?: typeof buildDefaultMessages;
}

/** Implements `Generator` on llama.cpp. Calls reach the engine one at a time, in call order. */
export function createLlamaGenerator({
  createContext,
  buildMessages = buildDefaultMessages,
}: LlamaGeneratorOptions): Generator {
  const runSerially = createSerialQueue();
  /** Controllers of the prefills and generations that are queued or running. */
  const controllers = new Set<AbortController>();
  let queuedPrefill: AbortController | null = null;
  let context: LlamaContext | null = null;

  /** Queues `task` and replaces an engine error, whose message could quote the prompt. */
  function runEngineTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return runSerially(task).catch((error: unknown) => {
      throw error instanceof GeneratorError ? error : new GeneratorError('engineError');
    });
  }

  /** Queues `task`, which `unload` can end early through `controller`. */
  function runAbortableTask<Result>(
    controller: AbortController,
    task: (loadedContext: LlamaContext) => Promise<Result>,
  ): Promise<Result> {
    controllers.add(controller);
    return runEngineTask(async () => {
      if (queuedPrefill === controller) queuedPrefill = null;
      if (controller.signal.aborted) throw new GeneratorError('cancelled');
      if (!context) throw new GeneratorError('engineError');
      return task(context);
    }).finally(() => controllers.delete(controller));
  }

  return {
    load: () =>
      runEngineTask(async () => {
        context ??= await loadContext(createContext);
      }),

    async prefillPrompt(userText) {
      const controller = new AbortController();
      queuedPrefill?.abort();
      queuedPrefill = controller;
      try {
        await runAbortableTask(controller, (loadedContext) =>
          evaluatePrompt(loadedContext, buildMessages('', userText), controller.signal),
        );
      } catch (error) {
        // A dropped prefill is not a failure: the next generation evaluates what is missing.
        if (!controller.signal.aborted) throw error;
      }
    },

    generate(systemPrompt, userText, options) {
      const controller = new AbortController();
      queuedPrefill?.abort();
      const generateText = (): Promise<string> =>
        runAbortableTask(controller, (loadedContext) =>
          streamReply(loadedContext, buildMessages(systemPrompt, userText), {
            personaName: parsePersonaName(systemPrompt),
            maxWords: options.maxWords,
            signal: controller.signal,
            onText: options.onText,
          }),
        );
      return runCancellableGeneration(generateText, controller, options);
    },

    unload() {
      controllers.forEach((controller) => controller.abort());
      return runEngineTask(async () => {
        const loadedContext = context;
        context = null;
        await loadedContext?.release();
      });
    },
  };
}
