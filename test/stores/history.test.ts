import { describe, expect, it } from 'vitest';

import type { HistoryFilter } from '@/lib/history-rows';

import {
  advanceTime,
  ENTRY_TEXT,
  installFakeTimers,
  launchApp,
  runToCompletion,
  type TestApp,
} from './app-setup';

installFakeTimers();

const UNREADABLE_KEY = 'submission:2001-01-01T00:00:00.000Z:unreadable';

const getHistory = (app: TestApp) => app.stores.history.getState();
const getRowIds = (app: TestApp) => getHistory(app).rows.map(({ submissionId }) => submissionId);
const getSeededIds = (app: TestApp) => app.seededRecords.map(({ submission }) => submission.id);
const loadFirstPage = (app: TestApp) => runToCompletion(getHistory(app).loadFirstPage());
const setFilter = (app: TestApp, filter: Partial<HistoryFilter>) =>
  runToCompletion(getHistory(app).setFilter(filter));
const countRecordReads = (app: TestApp) =>
  app.storageHooks.calls
    .flatMap(({ keys, isWrite }) => (isWrite ? [] : keys))
    .filter((key) => key.startsWith('submission:')).length;

describe('paging', () => {
  it('reads no history at launch', async () => {
    const app = await launchApp({ submissionCount: 20 });
    expect(countRecordReads(app)).toBe(0);
    expect(app.storageHooks.calls.map(({ method }) => method)).not.toContain('getAllKeys');
  });

  it.each([60, 600])('reads 40 of %i records for the first page', async (submissionCount) => {
    const app = await launchApp({ submissionCount });
    await loadFirstPage(app);
    expect(countRecordReads(app)).toBe(40);
    expect(getRowIds(app)).toEqual(getSeededIds(app).slice(0, 40));
  });

  it('lists every submission once, newest first', async () => {
    const app = await launchApp({ submissionCount: 95 });
    await loadFirstPage(app);
    await runToCompletion(
      Promise.all([getHistory(app).loadNextPage(), getHistory(app).loadNextPage()]),
    );
    await runToCompletion(getHistory(app).loadNextPage());
    expect(getRowIds(app)).toEqual(getSeededIds(app));
  });

  it('shows a new submission at the top without a reload', async () => {
    const app = await launchApp({ submissionCount: 2 });
    await loadFirstPage(app);
    await advanceTime(1);
    await app.submitEntry();
    expect(getRowIds(app)).toEqual([app.getActiveRecord()?.submission.id, ...getSeededIds(app)]);
  });

  it('opens a record without the model', async () => {
    const app = await launchApp({ submissionCount: 2 });
    const record = app.seededRecords[1]!;
    await app.stores.submission.getState().openRecord(record.submission.id);
    expect(app.stores.submission.getState().recordsById).toEqual({
      [record.submission.id]: record,
    });
    expect(app.generator.generateCalls).toEqual([]);
  });

  it.each(['absent', 'constructor', ''])(
    'finds no record for the id "%s"',
    async (submissionId) => {
      const app = await launchApp({ submissionCount: 1 });
      expect(await app.stores.submission.getState().openRecord(submissionId)).toBe(false);
    },
  );
});

describe('filters', () => {
  it('finds entries beyond the first page, ignoring case and accents', async () => {
    const app = await launchApp({ submissionCount: 70 });
    await setFilter(app, { query: 'CAFE pretending' });
    expect(getRowIds(app)).toEqual(getSeededIds(app).filter((_, index) => index % 7 === 2));
  });

  it('finds a perspective and names its card', async () => {
    const app = await launchApp({ submissionCount: 5 });
    app.generator.getText = (_prompt, _text, callIndex) =>
      callIndex === 3 ? 'Try a soufflé.' : 'Rest.';
    await app.submitEntry(ENTRY_TEXT);
    await setFilter(app, { query: 'souffle' });
    expect(getHistory(app).rows).toMatchObject([
      { match: { order: 3, excerpt: 'Try a soufflé.' } },
    ]);
  });

  it('distinguishes no results from no history', async () => {
    const app = await launchApp({ submissionCount: 45 });
    await setFilter(app, { query: 'zeppelin' });
    expect(getHistory(app)).toMatchObject({ status: 'ready', rows: [], hasSubmissions: true });
  });

  it('yields to the event loop after each batch', async () => {
    const app = await launchApp({ submissionCount: 100 });
    void getHistory(app).setFilter({ query: 'zeppelin' });
    const readCount = new Promise((resolve) => setTimeout(() => resolve(countRecordReads(app))));
    expect(await runToCompletion(readCount)).toBeLessThanOrEqual(20);
  });

  it('abandons a scan when the query changes', async () => {
    const app = await launchApp({ submissionCount: 200 });
    app.delayStorageCalls(10);
    void getHistory(app).setFilter({ query: 'landlord postcode' });
    await advanceTime(25);
    await setFilter(app, { query: 'zeppelin' });
    expect(getHistory(app).rows).toEqual([]);
    expect(countRecordReads(app)).toBeLessThanOrEqual(240);
  });

  it('lists bookmarked cards under Saved', async () => {
    const app = await launchApp({ submissionCount: 6 });
    await setFilter(app, { isBookmarkedOnly: true });
    const ids = getSeededIds(app);
    expect(getHistory(app).rows).toMatchObject(
      [ids[0], ids[3]].map((submissionId) => ({ submissionId, match: { order: 1 } })),
    );
  });

  it('drops a row from Saved when its bookmark is removed', async () => {
    const app = await launchApp({ submissionCount: 1 });
    await setFilter(app, { isBookmarkedOnly: true });
    const { id } = app.seededRecords[0]!.submission;
    await app.stores.submission.getState().openRecord(id);
    await app.stores.submission.getState().toggleBookmark(id, 1);
    expect(getHistory(app).rows).toEqual([]);
  });
});

describe('an unreadable record', () => {
  async function launchWithRecord(json: string) {
    const app = await launchApp({
      submissionCount: 2,
      storedEntries: new Map([[UNREADABLE_KEY, json]]),
    });
    await loadFirstPage(app);
    return app;
  }

  it.each(['{"formatVersion":1,"da', '{"formatVersion":1,"data":{}}', '{"formatVersion":2}', ''])(
    'is skipped, counted and left untouched: %s',
    async (json) => {
      const app = await launchWithRecord(json);
      expect(getRowIds(app)).toEqual(getSeededIds(app));
      expect(getHistory(app).unreadableCount).toBe(1);
      expect(app.storedEntries.get(UNREADABLE_KEY)).toBe(json);
    },
  );

  it('does not hide its batch when storage rejects its key', async () => {
    const app = await launchWithRecord('');
    app.failStorageCalls(({ keys }) => keys.includes(UNREADABLE_KEY));
    await loadFirstPage(app);
    expect(getRowIds(app)).toEqual(getSeededIds(app));
    expect(getHistory(app)).toMatchObject({ status: 'ready', unreadableCount: 1 });
  });

  it('is reported when storage rejects its key and it is alone in its batch', async () => {
    const app = await launchApp();
    app.storedEntries.set(UNREADABLE_KEY, '');
    app.failStorageCalls(({ keys }) => keys.includes(UNREADABLE_KEY));
    await loadFirstPage(app);
    expect(getHistory(app)).toMatchObject({ status: 'ready', unreadableCount: 1 });
  });

  it('is removed by Delete all', async () => {
    const app = await launchWithRecord('{');
    await app.stores.deletion.deleteAllSubmissions();
    expect([...app.storedEntries.keys()]).toEqual(['entitlements']);
    expect(getHistory(app).unreadableCount).toBe(0);
  });
});

describe('a storage failure', () => {
  it.each(['getAllKeys', 'multiGet'])('in %s is reported until a reload succeeds', async (name) => {
    const app = await launchApp({ submissionCount: 2 });
    app.failStorageCalls(({ method }) => method === name);
    await loadFirstPage(app);
    expect(getHistory(app).status).toBe('failed');
    app.failStorageCalls(() => false);
    await loadFirstPage(app);
    expect(getRowIds(app)).toEqual(getSeededIds(app));
  });
});
