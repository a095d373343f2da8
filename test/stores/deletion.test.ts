import { describe, expect, it } from 'vitest';

import type { Submission } from '@/lib/submission';

import {
  advanceTime,
  ENTRY_TEXT,
  installFakeTimers,
  launchApp,
  restartApp,
  runToCompletion,
  type TestApp,
} from './app-setup';

installFakeTimers();

const DELETIONS = Object.entries<(app: TestApp, submission: Submission) => Promise<unknown>>({
  deleteSubmission: (app, submission) => app.stores.deletion.deleteSubmission(submission),
  deleteAllSubmissions: (app) => app.stores.deletion.deleteAllSubmissions(),
  'setKeepHistory(false)': (app) => app.stores.deletion.setKeepHistory(false),
});

describe.each(DELETIONS)('%s', (_name, runDeletion) => {
  it('is not undone by the saves of a running submission', async () => {
    const app = await launchApp();
    app.generator.firstWordDelayMs = 70;
    app.delayStorageCalls(100);
    await app.submitEntry();
    await advanceTime(150);
    await runToCompletion(runDeletion(app, app.getActiveRecord()!.submission));
    expect(app.getStoredText()).not.toContain(ENTRY_TEXT);
    expect(app.stores.history.getState().rows).toEqual([]);
    expect(app.stores.submission.getState()).toMatchObject({ activeId: null, streamingText: '' });
  });

  it('is not undone by a read in progress followed by a bookmark', async () => {
    const app = await launchApp({ submissionCount: 1 });
    const { submission } = app.seededRecords[0]!;
    const { openRecord, toggleBookmark } = app.stores.submission.getState();
    app.delayStorageCalls(100);
    await runToCompletion(Promise.all([openRecord(submission.id), runDeletion(app, submission)]));
    await runToCompletion(toggleBookmark(submission.id, 0));
    expect(app.stores.submission.getState().recordsById).toEqual({});
    expect(await app.readStoredRecords()).toEqual([]);
  });

  it('leaves no row from a scan in progress', async () => {
    const app = await launchApp({ submissionCount: 1 });
    app.delayStorageCalls(100);
    void app.stores.history.getState().loadFirstPage();
    await advanceTime(150);
    await runToCompletion(runDeletion(app, app.seededRecords[0]!.submission));
    expect(app.stores.history.getState()).toMatchObject({
      status: 'ready',
      rows: [],
      hasSubmissions: false,
    });
  });

  it('does not return the text to the draft when it overtakes the first save', async () => {
    const app = await launchApp();
    void app.submitEntry();
    await runToCompletion(runDeletion(app, app.getActiveRecord()!.submission));
    expect(app.stores.draft.getState().text).toBe('');
  });

  it('reports a failure', async () => {
    const app = await launchApp({ submissionCount: 1 });
    app.failStorageCalls(({ method }) => method === 'removeItem' || method === 'multiRemove');
    await runToCompletion(runDeletion(app, app.seededRecords[0]!.submission));
    expect(app.toasts).toEqual([{ code: 'deleteFailed' }]);
  });
});

describe('deleting one submission', () => {
  it('keeps the others', async () => {
    const app = await launchApp({ submissionCount: 2 });
    await app.stores.deletion.deleteSubmission(app.seededRecords[0]!.submission);
    expect(await app.readStoredRecords()).toEqual([app.seededRecords[1]]);
  });

  it('does not disturb the opening of another', async () => {
    const { stores, seededRecords } = await launchApp({ submissionCount: 2 });
    const isOpened = stores.submission.getState().openRecord(seededRecords[1]!.submission.id);
    await stores.deletion.deleteSubmission(seededRecords[0]!.submission);
    expect(await isOpened).toBe(true);
  });
});

describe('history off', () => {
  const launchWithoutHistory = () => launchApp({ settings: { keepHistory: false } });

  it('writes no entry, draft or perspective at any moment', async () => {
    const app = await launchWithoutHistory();
    app.stores.draft.getState().setText(ENTRY_TEXT);
    await runToCompletion(app.setAppStates('background', 'active'));
    await app.submitEntry();
    await app.stores.submission.getState().toggleBookmark(app.getActiveRecord()!.submission.id, 0);
    const writtenKeys = app.storageHooks.calls.flatMap(({ value, keys }) => (value ? keys : []));
    expect(app.getStatuses()).toEqual(Array(5).fill('done'));
    expect(new Set(writtenKeys)).toEqual(new Set(['entitlements', 'model-load-marker']));
  });

  it('clears the draft on submit', async () => {
    const app = await launchWithoutHistory();
    await app.submitEntry();
    expect(app.stores.draft.getState().text).toBe('');
  });

  it('discards the submission and stops its generation on leaving Reader', async () => {
    const app = await launchWithoutHistory();
    app.generator.firstWordDelayMs = 100;
    await app.submitEntry();
    app.stores.submission.getState().leaveReader();
    await advanceTime(1000);
    expect(app.stores.submission.getState().recordsById).toEqual({});
    expect(app.generator.generateCalls).toHaveLength(1);
  });

  it('deletes the stored draft but keeps it on screen', async () => {
    const app = await launchApp();
    app.stores.draft.getState().setText(ENTRY_TEXT);
    await app.setAppStates('inactive');
    await app.stores.deletion.setKeepHistory(false);
    expect(app.getStoredText()).not.toContain(ENTRY_TEXT);
    expect(app.stores.draft.getState().text).toBe(ENTRY_TEXT);
  });
});

describe('turning history on again', () => {
  it('saves the draft on screen', async () => {
    const app = await launchApp({ settings: { keepHistory: false } });
    app.stores.draft.getState().setText(ENTRY_TEXT);
    await app.stores.deletion.setKeepHistory(true);
    expect((await restartApp(app)).stores.draft.getState().text).toBe(ENTRY_TEXT);
  });

  it('does not bring back records that a failed deletion left', async () => {
    const app = await launchApp({ submissionCount: 2 });
    app.failStorageCalls(({ method }) => method === 'multiRemove');
    await app.stores.deletion.setKeepHistory(false);
    app.failStorageCalls(() => false);
    await app.stores.deletion.setKeepHistory(true);
    expect(await app.readStoredRecords()).toEqual([]);
  });

  it('takes effect when requested while turning it off is still in progress', async () => {
    const { stores } = await launchApp();
    await Promise.all([
      stores.deletion.setKeepHistory(false),
      stores.deletion.setKeepHistory(true),
    ]);
    expect(stores.settings.getState().settings.keepHistory).toBe(true);
  });
});
