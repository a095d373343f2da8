import * as fc from 'fast-check';
import { expect, it, vi } from 'vitest';

import { isInProgress } from '@/lib/submission';
import { createLlamaGenerator } from '@/services/llama-generator';

import { FakeLlamaEngine } from '../fake-llama-context';
import { advanceTime, ENTRY_TEXT, installFakeTimers, launchApp, type TestApp } from './app-setup';

installFakeTimers();

const ACTIONS = {
  background: (app) => app.setAppStates('background'),
  inactive: (app) => app.setAppStates('inactive'),
  foreground: (app) => app.setAppStates('active'),
  type: (app) => app.stores.draft.getState().setText(ENTRY_TEXT),
  submit: (app) => app.submitEntry(),
  retry: (app) => retryCards(app),
  retryLoad: (app) => app.stores.model.getState().retryLoad(),
  leave: (app) => app.stores.submission.getState().leaveReader(),
  failCompletions: (_app, engine) => (engine.completionFailure = 'reject'),
  failLoads: (_app, engine) => (engine.loadFailureLog = 'failed to allocate'),
  clearFailures: (_app, engine) =>
    Object.assign(engine, { completionFailure: null, loadFailureLog: null }),
} satisfies Record<string, (app: TestApp, engine: FakeLlamaEngine) => unknown>;

function retryCards(app: TestApp) {
  for (const { order } of app.getCards()) app.stores.submission.getState().retryPerspective(order);
}

const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...(Object.keys(ACTIONS) as (keyof typeof ACTIONS)[])),
    // Within an engine step, within a card, after a card, and after a typing pause.
    delayMs: fc.constantFrom(0, 5, 15, 45, 605),
  }),
  { minLength: 5, maxLength: 25, size: 'max' },
);

it('keeps one context, serial engine calls and no stuck card in any sequence', async () => {
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, fc.boolean(), async (steps, keepHistory) => {
      const engine = new FakeLlamaEngine();
      engine.reply = 'Morning still comes.';
      const generator = createLlamaGenerator({ createContext: engine.createContext });
      const app = await launchApp({ generator, settings: { keepHistory } });
      for (const { action, delayMs } of steps) {
        await ACTIONS[action](app, engine);
        await advanceTime(delayMs);
      }

      ACTIONS.clearFailures(app, engine);
      await ACTIONS.foreground(app);
      ACTIONS.retryLoad(app);
      await vi.runAllTimersAsync();
      const records = Object.values(app.stores.submission.getState().recordsById);
      expect(records.flatMap(({ perspectives }) => perspectives).filter(isInProgress)).toEqual([]);
      // Only an injected failure may fail a card.
      if (steps.every(({ action }) => action !== 'failCompletions')) {
        expect(app.getCards().filter(({ status }) => status !== 'done')).toEqual([]);
      }

      await ACTIONS.background(app);
      await vi.runAllTimersAsync();
      expect(engine.maxLiveContextCount).toBeLessThanOrEqual(1);
      expect(engine).toMatchObject({ overlappingCallCount: 0, liveContextCount: 0 });
    }),
    { seed: 3, numRuns: 200 },
  );
});
