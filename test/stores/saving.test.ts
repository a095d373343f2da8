import { describe, expect, it } from 'vitest';

import { TYPING_PAUSE_MS } from '@/stores/draft-store';

import type { StorageCall } from '../storage-interceptor';
import {
  advanceTime,
  createApp,
  ENTRY_TEXT,
  installFakeTimers,
  launchApp,
  restartApp,
  runToCompletion,
  type TestApp,
} from './app-setup';

installFakeTimers();

const isRecordWrite = ({ isWrite, keys }: StorageCall) =>
  isWrite && keys.some((key) => key.startsWith('submission:'));
const getDraft = (app: TestApp) => app.stores.draft.getState().text;

async function typeDraft(app: TestApp, text: string) {
  app.stores.draft.getState().setText(text);
  await advanceTime(TYPING_PAUSE_MS);
}

describe('a submission', () => {
  it('is saved before any card has ended', async () => {
    const app = await launchApp();
    app.generator.getFault = () => 'hang';
    await app.submitEntry();
    expect(await app.readStoredRecords()).toMatchObject([{ submission: { text: ENTRY_TEXT } }]);
  });

  it('keeps finished cards across a kill and reads the rest as interrupted', async () => {
    const app = await launchApp();
    app.generator.getFault = (callIndex) => (callIndex === 2 ? 'hang' : null);
    await app.submitEntry();
    const [record] = await (await restartApp(app)).readStoredRecords();
    expect(record?.perspectives).toMatchObject([
      ...app.getCards().slice(0, 2),
      ...Array(3).fill({ status: 'failed', error: 'interrupted', text: '' }),
    ]);
  });

  it('is generated to the end after the user leaves Reader', async () => {
    const app = await launchApp();
    app.generator.firstWordDelayMs = 100;
    await app.submitEntry();
    app.stores.submission.getState().leaveReader();
    await advanceTime(500);
    const [record] = await app.readStoredRecords();
    expect(record?.perspectives).toMatchObject(Array(5).fill({ status: 'done' }));
  });

  it('shows one toast when every one of its saves fails', async () => {
    const app = await launchApp();
    app.failStorageCalls(isRecordWrite);
    await app.submitEntry();
    expect(app.toasts).toEqual([{ code: 'submissionSaveFailed' }]);
  });

  it('stays on screen, with a toast, when it cannot be saved', async () => {
    const app = await launchApp();
    app.failStorageCalls(isRecordWrite);
    await app.submitEntry();
    expect(app.getStatuses()).toEqual(Array(5).fill('done'));
    expect(app.toasts.at(-1)).toEqual({ code: 'submissionSaveFailed' });
  });

  it('returns its text to the draft when it cannot be saved', async () => {
    const app = await launchApp();
    app.failStorageCalls(isRecordWrite);
    await app.submitEntry();
    expect([getDraft(app), getDraft(await restartApp(app))]).toEqual([ENTRY_TEXT, ENTRY_TEXT]);
  });

  it('does not replace a newer draft when it cannot be saved', async () => {
    const app = await launchApp();
    app.failStorageCalls(isRecordWrite);
    const submission = app.submitEntry();
    app.stores.draft.getState().setText('Something else');
    await submission;
    expect(getDraft(app)).toBe('Something else');
  });
});

describe('a bookmark', () => {
  async function launchWithSubmission() {
    const app = await launchApp();
    await app.submitEntry();
    const { id } = app.getActiveRecord()!.submission;
    return {
      app,
      toggleBookmark: () => app.stores.submission.getState().toggleBookmark(id, 0),
      /** Returns the flag on screen and the flag in storage. */
      readFlags: async () =>
        [app.getActiveRecord(), ...(await app.readStoredRecords())].map(
          (record) => record?.perspectives[0]?.isBookmarked,
        ),
    };
  }

  it('is stored', async () => {
    const { toggleBookmark, readFlags } = await launchWithSubmission();
    await toggleBookmark();
    expect(await readFlags()).toEqual([true, true]);
  });

  it('is removed by a double tap', async () => {
    const { toggleBookmark, readFlags } = await launchWithSubmission();
    await Promise.all([toggleBookmark(), toggleBookmark()]);
    expect(await readFlags()).toEqual([false, false]);
  });

  it.each([1, 2])('stays unset when the writes of %i taps fail', async (tapCount) => {
    const { app, toggleBookmark, readFlags } = await launchWithSubmission();
    app.failStorageCalls(isRecordWrite);
    await Promise.all(Array.from({ length: tapCount }, toggleBookmark));
    expect(await readFlags()).toEqual([false, false]);
  });

  it('survives the saves of cards that end during its write', async () => {
    const app = await launchApp();
    app.generator.firstWordDelayMs = 30;
    await app.submitEntry();
    await advanceTime(30);
    app.delayStorageCalls(100);
    const { id } = app.getActiveRecord()!.submission;
    await runToCompletion(app.stores.submission.getState().toggleBookmark(id, 0));
    expect(app.getCards()[0]?.isBookmarked).toBe(true);
    expect(await app.readStoredRecords()).toEqual([app.getActiveRecord()]);
  });
});

describe('the draft', () => {
  it('survives a kill after a typing pause', async () => {
    const app = await launchApp();
    await typeDraft(app, 'Half a thought');
    expect(getDraft(await restartApp(app))).toBe('Half a thought');
  });

  it.each(['inactive', 'background'] as const)('is saved at once on %s', async (appState) => {
    const app = await launchApp();
    app.stores.draft.getState().setText('Half a thought');
    await app.setAppStates(appState);
    expect(getDraft(await restartApp(app))).toBe('Half a thought');
  });

  it('is removed from storage once its submission is saved', async () => {
    const app = await launchApp();
    await typeDraft(app, ENTRY_TEXT);
    await app.submitEntry();
    expect(app.storedEntries.has('draft')).toBe(false);
  });

  it('reports a run of failed saves once', async () => {
    const app = await launchApp();
    app.failStorageCalls(({ isWrite }) => isWrite);
    await typeDraft(app, 'Half');
    await typeDraft(app, 'Half a thought');
    expect(app.toasts).toEqual([{ code: 'draftSaveFailed' }]);
  });

  it('repeats a failed save when the user leaves the app', async () => {
    const app = await launchApp();
    app.failStorageCalls(({ isWrite }) => isWrite);
    await typeDraft(app, 'Half a thought');
    app.failStorageCalls(() => false);
    await app.setAppStates('background');
    expect(getDraft(await restartApp(app))).toBe('Half a thought');
  });

  it('is left in storage when it cannot be read', async () => {
    const previousApp = await launchApp();
    await typeDraft(previousApp, 'Half a thought');
    const app = await createApp({ storedEntries: previousApp.storedEntries });
    app.failStorageCalls(({ keys, isWrite }) => !isWrite && keys.includes('draft'));
    await app.launch();
    await app.setAppStates('background', 'active');
    expect(app.toasts).toEqual([{ code: 'draftReadFailed' }]);
    expect(getDraft(await restartApp(app))).toBe('Half a thought');
  });
});
