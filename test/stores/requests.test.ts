import { describe, expect, it } from 'vitest';

import { PRO_PRODUCT_ID } from '@/data/voice-packs';
import { getPersona } from '@/lib/persona-lookup';

import { createEntryText, CRISIS_ENTRY } from '../entry-text';
import { advanceTime, ENTRY_TEXT, installFakeTimers, launchApp } from './app-setup';

installFakeTimers();

describe('submitRequest', () => {
  it('creates a submission from the trimmed draft and clears the draft', async () => {
    const app = await launchApp();
    await app.submitEntry(` ${ENTRY_TEXT}\n`);
    expect(app.getActiveRecord()?.submission).toMatchObject({
      text: ENTRY_TEXT,
      wordCount: 24,
      mode: 'free',
    });
    expect(app.stores.draft.getState().text).toBe('');
  });

  it.each([19, 51])('refuses %i words', async (wordCount) => {
    const app = await launchApp();
    expect(await app.submitEntry(createEntryText({ wordCount }))).toBe('invalid');
  });

  it('makes one submission from a double tap', async () => {
    const app = await launchApp();
    await Promise.all([
      app.submitEntry(),
      app.stores.request.getState().submitRequest({ kind: 'draft' }),
    ]);
    expect(await app.readStoredRecords()).toHaveLength(1);
  });

  it('leaves the draft alone on a rerun', async () => {
    const app = await launchApp();
    app.stores.draft.getState().setText('Half a thought');
    app.stores.request.getState().submitRequest({ kind: 'rerun', userText: ENTRY_TEXT });
    expect(app.stores.draft.getState().text).toBe('Half a thought');
  });

  it.each([
    ['rerun', 2],
    ['rerunAll', 20],
  ] as const)('gives a Pro %s %i cards when two personas are selected', async (kind, cardCount) => {
    const settings = { selectedPersonaIds: ['dog', 'cat'] };
    const app = await launchApp({ settings, ownedProductIds: [PRO_PRODUCT_ID] });
    app.stores.request.getState().submitRequest({ kind, userText: ENTRY_TEXT });
    expect(app.getCards()).toHaveLength(cardCount);
  });
});

describe('a crisis match', () => {
  async function submitCrisisEntry() {
    const app = await launchApp({ ownedProductIds: [PRO_PRODUCT_ID] });
    await app.submitEntry(CRISIS_ENTRY);
    return { app, ...app.stores.request.getState() };
  }

  it('generates nothing until the user continues', async () => {
    const { app } = await submitCrisisEntry();
    await advanceTime(5000);
    expect(app.generator.generateCalls).toEqual([]);
  });

  it('holds a rerun too', async () => {
    const { submitRequest } = (await launchApp()).stores.request.getState();
    expect(submitRequest({ kind: 'rerun', userText: CRISIS_ENTRY })).toBe('crisis');
  });

  it('continues with crisis-safe personas only', async () => {
    const { app, confirmCrisisRequest } = await submitCrisisEntry();
    confirmCrisisRequest();
    const safetyFlags = app.getCards().map(({ personaId }) => getPersona(personaId).isCrisisSafe);
    expect(new Set(safetyFlags)).toEqual(new Set([true]));
  });

  it('continues once for a double tap', async () => {
    const { confirmCrisisRequest } = await submitCrisisEntry();
    expect([confirmCrisisRequest(), confirmCrisisRequest()]).toEqual([true, false]);
  });

  it('keeps the draft when the card is closed', async () => {
    const { app, cancelCrisisRequest } = await submitCrisisEntry();
    cancelCrisisRequest();
    expect(app.stores.draft.getState().text).toBe(CRISIS_ENTRY);
  });

  it('does not continue with a draft that became invalid behind the card', async () => {
    const { app, confirmCrisisRequest } = await submitCrisisEntry();
    app.stores.draft.getState().setText('Too short');
    expect(confirmCrisisRequest()).toBe(false);
  });
});
