import { z } from 'zod';

import manifestJson from './model-manifest.json';

export const modelManifestSchema = z.object({
  name: z.string().min(1),
  fileName: z.string().endsWith('.gguf'),
  sizeBytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  source: z.string().min(1),
  author: z.string().min(1),
  licence: z.string().min(1),
  /** Jinja template that replaces the file's own. Its empty think block turns thinking off. */
  chatTemplate: z.string().min(1),
  context: z.object({
    /** Capacity of the KV cache, shared by the prompt and the output. */
    tokenCount: z.int().positive(),
    /** Prompt tokens evaluated per step. The compute buffer grows with it. */
    batchSize: z.int().positive(),
  }),
  sampling: z.object({
    temperature: z.number().nonnegative(),
    topK: z.int().positive(),
    topP: z.number().positive().max(1),
    minP: z.number().nonnegative().max(1),
    presencePenalty: z.number().nonnegative(),
    /** Number of recent output tokens that `presencePenalty` applies to. */
    penaltyWindowTokens: z.int().nonnegative(),
  }),
});

export type ModelManifest = z.infer<typeof modelManifestSchema>;

export const MODEL_MANIFEST: ModelManifest = modelManifestSchema.parse(manifestJson);
