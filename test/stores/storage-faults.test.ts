import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { isInProgress } from '@/lib/submission';
import { waitForDelay } from '@/lib/timeout';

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

const RUNNING_TEXT = `${ENTRY_TEXT} earlier`;
const DRAFT_TEXT = `${ENTRY_TEXT} tonight`;

const timingArbitrary = fc.record({
  /** Storage call n takes `latenciesMs[n % length]`. */
  latenciesMs: fc.array(fc.constantFrom(0, 5, 40), { minLength: 1, maxLength: 4 }),
  cardDurationMs: fc.constantFrom(10, 30),
  /** How long a submission has been generating when the action starts. */
  runningMs: fc.constantFrom(0, 35, 200),
});

interface Trial {
  timing: typeof timingArbitrary extends fc.Arbitrary<infer Timing> ? Timing : never;
  /** `failure` rejects one call. `kill` makes that call and every later one hang. */
  fault: 'failure' | 'kill';
  faultIndex: number;
}

/** Runs `runAction` on two old submissions, a running one and a stored draft, then restarts. */
async function runTrial(runAction: (app: TestApp) => Promise<unknown>, trial: Trial) {
  const { timing, fault, faultIndex } = trial;
  const app = await launchApp({ submissionCount: 2, settings: { disclaimerAccepted: true } });
  await advanceTime(1);
  app.generator.firstWordDelayMs = timing.cardDurationMs;
  app.generator.getText = () => 'Morning comes.';
  await app.submitEntry(RUNNING_TEXT);
  app.stores.draft.getState().setText(DRAFT_TEXT);
  await app.setAppStates('inactive', 'active');
  await advanceTime(timing.runningMs);

  let callCount = 0;
  let isWriteFailed = false;
  app.storageHooks.onCall = async ({ method, keys, isWrite }) => {
    const callIndex = callCount++;
    await waitForDelay(timing.latenciesMs[callIndex % timing.latenciesMs.length]!);
    const isFaulty = fault === 'kill' ? callIndex >= faultIndex : callIndex === faultIndex;
    if (!isFaulty) return;
    // multiRemove is not atomic, so a fault can follow the removal of some of its keys.
    if (method === 'multiRemove' && callIndex === faultIndex) app.storedEntries.delete(keys[0]!);
    if (fault === 'kill') await new Promise(() => {});
    isWriteFailed = isWrite;
    throw new Error('Storage failed');
  };
  let isFinished = false;
  void runAction(app).then(() => (isFinished = true));
  await vi.runAllTimersAsync();

  const nextApp = await restartApp(app);
  await runToCompletion(nextApp.stores.history.getState().loadFirstPage());
  const records = await nextApp.readStoredRecords();
  expect(nextApp.stores.settings.getState().settings.disclaimerAccepted).toBe(true);
  expect(nextApp.stores.history.getState()).toMatchObject({ status: 'ready', unreadableCount: 0 });
  expect(records.flatMap(({ perspectives }) => perspectives).filter(isInProgress)).toEqual([]);
  return {
    app,
    nextApp,
    records,
    texts: records.map(({ submission }) => submission.text),
    draftText: nextApp.stores.draft.getState().text,
    isFaultInjected: faultIndex < callCount,
    isWriteFailed,
    /** The action ended without an error toast. */
    isSuccessReported: isFinished && app.toasts.length === 0,
  };
}

/** Runs one trial for each storage call of `runAction`, then one without a fault. */
async function assertEveryFault(
  fault: Trial['fault'],
  runAction: (app: TestApp) => Promise<unknown>,
  assertOutcome: (outcome: Awaited<ReturnType<typeof runTrial>>) => void,
) {
  const property = fc.asyncProperty(timingArbitrary, async (timing) => {
    for (let faultIndex = 0; ; faultIndex += 1) {
      const outcome = await runTrial(runAction, { timing, fault, faultIndex });
      assertOutcome(outcome);
      if (!outcome.isFaultInjected) {
        expect(outcome.isSuccessReported).toBe(true);
        return;
      }
      if (outcome.isWriteFailed) expect(outcome.app.toasts).not.toEqual([]);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 12 });
}

describe.each(['failure', 'kill'] as const)('a %s at any storage call', (fault) => {
  it('of a submit loses no text', () =>
    assertEveryFault(
      fault,
      async ({ stores }) => stores.request.getState().submitRequest({ kind: 'draft' }),
      ({ app, records, texts, draftText, isFaultInjected }) => {
        expect([...texts, draftText]).toEqual(expect.arrayContaining([DRAFT_TEXT, RUNNING_TEXT]));
        expect(records.slice(-2)).toEqual(app.seededRecords);
        if (isFaultInjected) return;
        expect(records).toContainEqual(app.getActiveRecord());
        expect(draftText).toBe('');
      },
    ));

  it('of a delete affects no other text', () =>
    assertEveryFault(
      fault,
      (app) => app.stores.deletion.deleteSubmission(app.getActiveRecord()!.submission),
      ({ app, records, texts, draftText, isSuccessReported }) => {
        expect(records.slice(-2)).toEqual(app.seededRecords);
        expect(draftText).toBe(DRAFT_TEXT);
        expect(texts.includes(RUNNING_TEXT)).toBe(!isSuccessReported);
      },
    ));

  it('of Delete all reports success only when nothing remains', () =>
    assertEveryFault(
      fault,
      ({ stores }) => stores.deletion.deleteAllSubmissions(),
      ({ app, records, draftText, isSuccessReported }) => {
        expect(records.length === 0).toBe(isSuccessReported);
        expect(draftText).toBe(DRAFT_TEXT);
        if (fault === 'failure')
          expect(app.stores.history.getState().rows).toHaveLength(records.length);
      },
    ));

  it('of turning history off leaves everything or nothing after a restart', () =>
    assertEveryFault(
      fault,
      ({ stores }) => stores.deletion.setKeepHistory(false),
      ({ nextApp, records, draftText, isSuccessReported }) => {
        if (nextApp.stores.settings.getState().settings.keepHistory) {
          expect([records.length, draftText, isSuccessReported]).toEqual([3, DRAFT_TEXT, false]);
        } else {
          expect([...nextApp.storedEntries.keys()].sort()).toEqual(['entitlements', 'settings']);
        }
      },
    ));
});
