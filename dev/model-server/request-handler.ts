import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import type { Generator, GeneratorError } from '@/services/generator';

import { isLocalRequest } from './local-request';
import {
  DEVELOPMENT_TIMEOUT_MS,
  type ModelEvent,
  type ModelRequest,
  modelRequestSchema,
} from './protocol';

async function callGenerator(
  generator: Generator,
  request: ModelRequest,
  signal: AbortSignal,
  onText: (text: string) => void,
): Promise<string | void> {
  switch (request.method) {
    case 'load':
      return generator.load();
    case 'prefillPrompt':
      return generator.prefillPrompt(request.userText);
    case 'generate':
      return generator.generate(request.systemPrompt, request.userText, {
        maxWords: request.maxWords,
        timeoutMs: DEVELOPMENT_TIMEOUT_MS,
        signal,
        onText,
      });
  }
}

/** Answers a `ModelRequest` with one `ModelEvent` a line. Closing the connection cancels it. */
export async function handleRequest(
  generator: Generator,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (!isLocalRequest(request.headers)) {
    response.writeHead(403).end('Host and Origin must be localhost, 127.0.0.1 or [::1]');
    return;
  }
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  response.setHeader('Access-Control-Allow-Origin', request.headers.origin ?? 'null');

  const { data } = modelRequestSchema.safeParse(await json(request).catch(() => null));
  if (!data) {
    response.writeHead(400).end('The body must be JSON that matches modelRequestSchema');
    return;
  }

  response.writeHead(200, { 'Content-Type': 'application/x-ndjson' });
  const sendEvent = (event: ModelEvent): boolean => response.write(`${JSON.stringify(event)}\n`);
  await callGenerator(generator, data, controller.signal, (text) =>
    sendEvent({ type: 'text', text }),
  ).then(
    (text) => sendEvent({ type: 'done', text: text ?? '' }),
    ({ code }: GeneratorError) => sendEvent({ type: 'error', code }),
  );
  response.end();
}
