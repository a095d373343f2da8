// Entry point of the child process that holds one llama.node context.
import { loadModel } from '@fugood/llama.node';

import type { LlamaContext } from '@/services/llama-context';

import type { EngineRequest, EngineResponse } from './engine-messages';

let context: LlamaContext;

function sendResponse(response: EngineResponse): void {
  process.send?.(response);
}

async function handleRequest(request: EngineRequest): Promise<unknown> {
  switch (request.method) {
    case 'load':
      context = await loadModel(request.options);
      return null;
    case 'completion':
      return context.completion(request.parameters, ({ token }) =>
        sendResponse({ id: request.id, type: 'token', token }),
      );
    case 'tokenize':
      return { tokens: Array.from((await context.tokenize(request.text)).tokens) };
    default:
      return context[request.method]();
  }
}

process.on('message', (request: EngineRequest) => {
  handleRequest(request).then(
    (result) => sendResponse({ id: request.id, type: 'result', result }),
    () => sendResponse({ id: request.id, type: 'error' }),
  );
});

// `process.exit` would wait for a running completion after the parent has gone.
process.on('disconnect', () => process.kill(process.pid));
