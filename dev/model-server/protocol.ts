// Shared by the server and the browser, so it imports nothing from Node.
import { z } from 'zod';

import type { GeneratorErrorCode } from '@/services/generator';

/** Replaces the app's 60 s: llama.node's Linux x64 build has no AVX2, so it is far slower. */
export const DEVELOPMENT_TIMEOUT_MS = 600_000;

/** The JSON body of a POST request. */
export const modelRequestSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('load') }),
  z.object({ method: z.literal('prefillPrompt'), userText: z.string() }),
  z.object({
    method: z.literal('generate'),
    systemPrompt: z.string(),
    userText: z.string(),
    maxWords: z.int().positive(),
  }),
]);

export type ModelRequest = z.infer<typeof modelRequestSchema>;

/** One line of the response. Any number of `text` events precede a `done` or `error` event. */
export type ModelEvent =
  { type: 'text' | 'done'; text: string } | { type: 'error'; code: GeneratorErrorCode };
