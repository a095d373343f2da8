import { describe, expect, it } from 'vitest';

import fixture from '../fixtures/storage-format-1.json';
import { createApp, installFakeTimers, runToCompletion } from './app-setup';

installFakeTimers();

const FINISHED_KEY = 'submission:2026-03-12T21:30:00.000Z:6f1c2a9e-4b7d-4c3a-9e51-0d8b7a6c5f10';
const INTERRUPTED_KEY = 'submission:2026-03-14T01:05:00.000Z:b2e4d6f8-1a3c-4e5b-8d7f-9c0b1a2e3d20';

async function launchOnFixture() {
  const entries = Object.entries(fixture).map(
    ([key, value]) => [key, JSON.stringify(value)] as const,
  );
  const app = await createApp({ storedEntries: new Map(entries) });
  app.billing.mode = 'offline';
  await app.launch();
  return app;
}

describe('storage format 1', () => {
  it('opens every single value', async () => {
    const { stores, billing } = await launchOnFixture();
    expect(stores.settings.getState().settings).toEqual(fixture.settings.data);
    expect(stores.entitlements.getState().entitlements).toEqual(fixture.entitlements.data);
    expect(stores.draft.getState().text).toBe(fixture.draft.data);
    expect(stores.model.getState().error).toBe('killedDuringLoad');
    expect(await billing.getAnonymousId()).toBe(fixture['anonymous-id'].data);
  });

  it('lists every submission', async () => {
    const { stores } = await launchOnFixture();
    await runToCompletion(stores.history.getState().loadFirstPage());
    expect(stores.history.getState()).toMatchObject({
      unreadableCount: 0,
      rows: [{ createdAt: '2026-03-14T01:05:00.000Z' }, { createdAt: '2026-03-12T21:30:00.000Z' }],
    });
  });

  it('opens a finished submission with every field', async () => {
    const records = await (await launchOnFixture()).readStoredRecords();
    expect(records[1]).toEqual(fixture[FINISHED_KEY].data);
  });

  it('opens pending and generating cards as interrupted', async () => {
    const [record] = await (await launchOnFixture()).readStoredRecords();
    expect(record?.submission).toEqual(fixture[INTERRUPTED_KEY].data.submission);
    expect(record?.perspectives.map(({ error }) => error)).toEqual([
      null,
      'interrupted',
      'interrupted',
    ]);
  });

  it('writes a record back under the same key and in the same format', async () => {
    const app = await launchOnFixture();
    const { openRecord, toggleBookmark } = app.stores.submission.getState();
    const { id } = fixture[FINISHED_KEY].data.submission;
    await openRecord(id);
    await toggleBookmark(id, 0);
    await toggleBookmark(id, 0);
    expect(app.storageHooks.calls.at(-1)).toMatchObject({
      keys: [FINISHED_KEY],
      value: JSON.stringify(fixture[FINISHED_KEY]),
    });
  });
});
