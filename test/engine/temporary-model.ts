import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Returns a path in a new directory that is deleted after the current test. */
export async function createTemporaryModelPath() {
  const directory = await mkdtemp(join(tmpdir(), 'otherwise-model-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return join(directory, 'model.gguf');
}
