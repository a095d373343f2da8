import { expect, it, vi } from 'vitest';

import { loadEngine } from '../engine/engine-setup';
import { MODEL_SENTENCE, writeSentenceModel } from '../engine/sentence-model';
import { createApp, ENTRY_TEXT } from './app-setup';

it('generates and stores a whole submission on llama.cpp', async () => {
  const { generator } = await loadEngine(writeSentenceModel);
  // The stores do their own load.
  await generator.unload();
  const app = await createApp({ generator });
  await app.stores.launch.getState().launchApp();

  app.stores.draft.getState().setText(ENTRY_TEXT);
  app.stores.request.getState().submitRequest({ kind: 'draft' });

  await vi.waitFor(
    async () => {
      const [record] = await app.readStoredRecords();
      expect(record?.perspectives).toMatchObject(
        Array(5).fill({ status: 'done', text: MODEL_SENTENCE }),
      );
    },
    { timeout: 50_000 },
  );
});
