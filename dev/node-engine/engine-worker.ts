// Entry point of the child process that holds one llama.node context.
import type * as Binding from '@fugood/llama.node/lib/binding';

import type { LlamaContext } from '@/services/llama-context';

import type { EngineRequest, EngineResponse } from './engine-messages';

// The package has no declaration files. An import would type-check its lib/index.ts, which fails
// under `noUncheckedIndexedAccess`, so the types come from its binding's declarations.
const {
  loadModel,
}: { loadModel(options: Binding.LlamaModelOptions): Promise<Binding.LlamaContext> } =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('@fugood/llama.node');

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
