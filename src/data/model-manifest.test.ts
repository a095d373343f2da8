import { describe, expect, it } from 'vitest';

import { MODEL_MANIFEST, modelManifestSchema } from './model-manifest';

const ANDROID_ASSET_PACK_LIMIT_BYTES = 1_500_000_000;

describe('model manifest', () => {
  it('names a model that fits one Android asset pack', () => {
    expect(MODEL_MANIFEST.sizeBytes).toBeLessThan(ANDROID_ASSET_PACK_LIMIT_BYTES);
  });

  it.each([
    ['a short digest', { sha256: 'abc123' }],
    ['a file that is not GGUF', { fileName: 'model.bin' }],
    ['an empty chat template', { chatTemplate: '' }],
    ['a topP above 1', { sampling: { ...MODEL_MANIFEST.sampling, topP: 80 } }],
    ['a context of 0 tokens', { context: { ...MODEL_MANIFEST.context, tokenCount: 0 } }],
  ])('rejects %s', (_description, changes) => {
    expect(modelManifestSchema.safeParse({ ...MODEL_MANIFEST, ...changes }).success).toBe(false);
  });
});
