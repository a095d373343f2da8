import { describe, expect, it } from 'vitest';

import { DEFAULT_SETTINGS } from '@/lib/settings';

import { createApp, installFakeTimers, launchApp, restartApp, runToCompletion } from './app-setup';

installFakeTimers();

describe('updateSettings', () => {
  it('keeps both of two concurrent changes across a restart', async () => {
    const app = await launchApp();
    const { updateSettings } = app.stores.settings.getState();
    await Promise.all([
      updateSettings({ disclaimerAccepted: true }),
      updateSettings({ appearance: 'dark' }),
    ]);
    const { settings } = (await restartApp(app)).stores.settings.getState();
    expect(settings).toMatchObject({ disclaimerAccepted: true, appearance: 'dark' });
  });

  it('reports a failed write and changes nothing', async () => {
    const app = await launchApp();
    app.failStorageCalls(({ isWrite }) => isWrite);
    await app.stores.settings.getState().updateSettings({ appearance: 'dark' });
    expect(app.stores.settings.getState().settings).toEqual(DEFAULT_SETTINGS);
    expect(app.toasts).toEqual([{ code: 'settingsSaveFailed' }]);
  });
});

describe('unreadable settings', () => {
  async function launchWithFailedRead() {
    const app = await createApp({ settings: { appearance: 'dark' }, submissionCount: 2 });
    app.failStorageCalls(({ keys, isWrite }) => !isWrite && keys.includes('settings'));
    await app.launch();
    return app;
  }

  it.each([
    ['malformed JSON', '{"formatVersion":1,'],
    ['a missing field', '{"formatVersion":1,"data":{"keepHistory":true}}'],
    ['a later format', JSON.stringify({ formatVersion: 2, data: DEFAULT_SETTINGS })],
  ])('fail the launch for %s', async (_title, json) => {
    const app = await launchApp({ storedEntries: new Map([['settings', json]]) });
    expect(app.stores.launch.getState().status).toBe('failed');
  });

  it('hide every entry', async () => {
    const { stores, seededRecords } = await launchWithFailedRead();
    await runToCompletion(stores.history.getState().loadFirstPage());
    expect(stores.history.getState().rows).toEqual([]);
    expect(await stores.submission.getState().openRecord(seededRecords[0]!.submission.id)).toBe(
      false,
    );
  });

  it('prevent every write and deletion', async () => {
    const app = await launchWithFailedRead();
    await app.stores.settings.getState().updateSettings({ disclaimerAccepted: true });
    await app.submitEntry();
    await app.stores.deletion.deleteSubmission(app.seededRecords[0]!.submission);
    await app.stores.deletion.deleteAllSubmissions();
    await app.stores.deletion.setKeepHistory(false);
    await runToCompletion(app.setAppStates('background', 'active'));
    expect(app.storageHooks.calls.filter(({ isWrite }) => isWrite)).toEqual([]);
  });

  it('are loaded by a retry', async () => {
    const app = await launchWithFailedRead();
    app.failStorageCalls(() => false);
    await app.launch();
    expect(app.stores.launch.getState().status).toBe('ready');
    expect(app.stores.settings.getState().settings.appearance).toBe('dark');
  });
});
