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
});

export type ModelManifest = z.infer<typeof modelManifestSchema>;

export const MODEL_MANIFEST: ModelManifest = modelManifestSchema.parse(manifestJson);
