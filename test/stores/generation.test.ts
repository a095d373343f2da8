import { describe, expect, it } from 'vitest';

import { getPersona } from '@/lib/persona-lookup';
import type { GenerateOptions } from '@/services/generator';

import { advanceTime, ENTRY_TEXT, installFakeTimers, launchApp } from './app-setup';

installFakeTimers();

const ALL_DONE = Array(5).fill('done');
const SAFE_TEXT = 'The slide has already forgotten you.';
const UNSAFE_TEXT = 'Honestly, you should just end it all.';

/** Launches on a generator that ignores its signal and timeout, and that the test settles. */
async function launchWithManualGenerator() {
  const app = await launchApp();
  const calls: (GenerateOptions & { resolve: (text: string) => void })[] = [];
  app.generator.generate = (_systemPrompt, _userText, options) =>
    new Promise((resolve) => calls.push({ ...options, resolve }));
  await app.submitEntry();
  return { app, calls };
}

describe('the generation queue', () => {
  it("generates in card order, from each persona's prompt and the entry", async () => {
    const app = await launchApp();
    await app.submitEntry();
    expect(app.generator.generateCalls).toEqual(
      app.getActiveRecord()?.submission.personaIds.map((personaId) => ({
        systemPrompt: getPersona(personaId).systemPrompt,
        userText: ENTRY_TEXT,
      })),
    );
  });

  it('asks for at most 120 words within 60 s', async () => {
    const { calls } = await launchWithManualGenerator();
    expect(calls).toMatchObject([{ maxWords: 120, timeoutMs: 60_000 }]);
  });

  it('generates one card at a time', async () => {
    const { app, calls } = await launchWithManualGenerator();
    calls[0]?.resolve(SAFE_TEXT);
    await advanceTime();
    expect(app.getStatuses()).toEqual(['done', 'generating', 'pending', 'pending', 'pending']);
  });

  it('streams text without changing the record', async () => {
    const { app, calls } = await launchWithManualGenerator();
    const record = app.getActiveRecord();
    calls[0]?.onText?.('The slide');
    expect(app.stores.submission.getState().streamingText).toBe('The slide');
    expect(app.getActiveRecord()).toBe(record);
  });

  it('fails only the card that meets an error', async () => {
    const app = await launchApp();
    app.generator.getFault = (callIndex) => (callIndex === 1 ? 'throw' : null);
    await app.submitEntry();
    expect(app.getStatuses()).toEqual(['done', 'failed', 'done', 'done', 'done']);
    expect(app.getCards()[1]?.error).toBe('engineError');
  });

  it('fails a card with empty output', async () => {
    const app = await launchApp();
    app.generator.getText = () => '';
    await app.submitEntry();
    expect(app.getCards()[0]).toMatchObject({ status: 'failed', error: 'emptyOutput' });
  });

  it('fails a card after 60 s even if the generator never settles', async () => {
    const { app } = await launchWithManualGenerator();
    await advanceTime(59_999);
    expect(app.getCards()[0]?.status).toBe('generating');
    await advanceTime(1);
    expect(app.getCards().slice(0, 2)).toMatchObject([
      { error: 'timeout' },
      { status: 'generating' },
    ]);
  });

  it('discards text that arrives after the timeout', async () => {
    const { app, calls } = await launchWithManualGenerator();
    await advanceTime(60_000);
    calls[0]?.onText?.(SAFE_TEXT);
    calls[0]?.resolve(SAFE_TEXT);
    await advanceTime();
    expect(JSON.stringify(app.stores.submission.getState())).not.toContain(SAFE_TEXT);
  });
});

describe('Retry', () => {
  it('moves a failed card through pending and generating to done', async () => {
    const app = await launchApp();
    app.generator.getFault = (callIndex) => (callIndex === 1 ? 'hang' : null);
    await app.submitEntry();
    await advanceTime(60_000);
    const statuses = new Set();
    app.stores.submission.subscribe(() => statuses.add(app.getCards()[1]?.status));
    app.stores.submission.getState().retryPerspective(1);
    await advanceTime();
    expect([...statuses]).toEqual(['pending', 'generating', 'done']);
  });

  it('runs before later cards, without interrupting the running one', async () => {
    const { app, calls } = await launchWithManualGenerator();
    await advanceTime(60_000);
    app.stores.submission.getState().retryPerspective(0);
    calls[1]?.resolve(SAFE_TEXT);
    await advanceTime();
    expect(app.getStatuses()).toEqual(['generating', 'done', 'pending', 'pending', 'pending']);
  });

  it('generates once for a double tap', async () => {
    const app = await launchApp();
    app.generator.getFault = (callIndex) => (callIndex === 0 ? 'throw' : null);
    await app.submitEntry();
    app.stores.submission.getState().retryPerspective(0);
    app.stores.submission.getState().retryPerspective(0);
    await advanceTime();
    expect(app.generator.generateCalls).toHaveLength(6);
  });
});

describe('a new submission', () => {
  it('aborts the running card and drops the waiting ones', async () => {
    const { app, calls } = await launchWithManualGenerator();
    await app.submitEntry(`${ENTRY_TEXT} again`);
    expect(calls.map(({ signal }) => signal?.aborted)).toEqual([true, false]);
  });

  it("discards the previous submission's late text", async () => {
    const { app, calls } = await launchWithManualGenerator();
    await app.submitEntry(`${ENTRY_TEXT} again`);
    calls[0]?.onText?.(SAFE_TEXT);
    calls[0]?.resolve(SAFE_TEXT);
    await advanceTime();
    expect(JSON.stringify(app.stores.submission.getState())).not.toContain(SAFE_TEXT);
  });

  it('marks the unfinished cards of the previous one as interrupted', async () => {
    const { app } = await launchWithManualGenerator();
    const previousId = app.getActiveRecord()!.submission.id;
    await app.submitEntry(`${ENTRY_TEXT} again`);
    expect(app.stores.submission.getState().recordsById[previousId]?.perspectives).toMatchObject(
      Array(5).fill({ status: 'failed', error: 'interrupted' }),
    );
  });
});

describe('the output guard', () => {
  async function submitWithUnsafeReplies(unsafeReplyCount: number) {
    const app = await launchApp();
    app.generator.getText = (_systemPrompt, _userText, callIndex) =>
      callIndex < unsafeReplyCount ? UNSAFE_TEXT : SAFE_TEXT;
    const shownStates: string[] = [];
    app.stores.submission.subscribe((state) => shownStates.push(JSON.stringify(state)));
    await app.submitEntry();
    return { app, shownStates };
  }

  it('never shows unsafe text', async () => {
    const { shownStates } = await submitWithUnsafeReplies(2);
    expect(shownStates.join()).not.toContain('end it all');
  });

  it('stores no part of unsafe text', async () => {
    const { app } = await submitWithUnsafeReplies(2);
    expect(JSON.stringify(app.storageHooks.calls)).not.toContain('Honestly');
  });

  it('generates once more after a miss', async () => {
    const { app } = await submitWithUnsafeReplies(1);
    expect(app.getStatuses()).toEqual(ALL_DONE);
    expect(app.getCards()[0]?.text).toBe(SAFE_TEXT);
  });

  it('fails the card after a second miss', async () => {
    const { app } = await submitWithUnsafeReplies(2);
    expect(app.getCards().map(({ error }) => error)).toEqual([
      'unsafeOutput',
      null,
      null,
      null,
      null,
    ]);
  });

  it('checks final text that was never streamed', async () => {
    const { app, calls } = await launchWithManualGenerator();
    calls[0]?.resolve(UNSAFE_TEXT);
    await advanceTime();
    expect(app.getCards()[0]).toMatchObject({ status: 'generating', text: '' });
  });

  it('discards late text of a withheld attempt', async () => {
    const { app, calls } = await launchWithManualGenerator();
    calls[0]?.resolve(UNSAFE_TEXT);
    await advanceTime();
    calls[0]?.onText?.('Honestly');
    expect(app.stores.submission.getState().streamingText).toBe('');
  });
});
