import { runCancellableGeneration } from '@/services/cancellable-generation';
import { type Generator, GeneratorError } from '@/services/generator';

import type { ModelEvent, ModelRequest } from './model-server/protocol';

async function readResponse(response: Response, onText?: (text: string) => void): Promise<string> {
  if (!response.ok || !response.body) throw new GeneratorError('engineError');
  const reader = response.body.pipeThrough(new TextDecoderStream()).getReader();
  let partialLine = '';
  let finalEvent: ModelEvent = { type: 'error', code: 'engineError' };
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    const lines = (partialLine + chunk.value).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) {
      const event: ModelEvent = JSON.parse(line);
      if (event.type === 'text') onText?.(event.text);
      else finalEvent = event;
    }
  }
  if (finalEvent.type === 'error') throw new GeneratorError(finalEvent.code);
  return finalEvent.text;
}

/** Implements `Generator` in the browser, through the model server at `serverUrl`. */
export function createRemoteGenerator(serverUrl: string): Generator {
  const controllers = new Set<AbortController>();

  async function sendRequest(
    request: ModelRequest,
    signal?: AbortSignal,
    onText?: (text: string) => void,
  ): Promise<string> {
    try {
      // Without a Content-Type header, the browser sends no CORS preflight.
      const body = JSON.stringify(request);
      return await readResponse(await fetch(serverUrl, { method: 'POST', body, signal }), onText);
    } catch (error) {
      throw error instanceof GeneratorError ? error : new GeneratorError('engineError');
    }
  }

  return {
    async load() {
      await sendRequest({ method: 'load' });
    },
    async prefillPrompt(userText) {
      await sendRequest({ method: 'prefillPrompt', userText });
    },
    generate(systemPrompt, userText, options) {
      const controller = new AbortController();
      controllers.add(controller);
      const generateText = (): Promise<string> =>
        sendRequest(
          { method: 'generate', systemPrompt, userText, maxWords: options.maxWords },
          controller.signal,
          (text) => controller.signal.aborted || options.onText?.(text),
        );
      return runCancellableGeneration(generateText, controller, options).finally(() =>
        controllers.delete(controller),
      );
    },
    /** Cancels this tab's generations only: other tabs may be using the model. */
    async unload() {
      controllers.forEach((controller) => controller.abort());
    },
  };
}
