import { describe, expect, it } from 'vitest';

import { GeneratorError } from '@/services/generator';
import { createLlamaGenerator } from '@/services/llama-generator';
import { TYPING_PAUSE_MS } from '@/stores/draft-store';

import { CRISIS_ENTRY } from '../entry-text';
import { FakeLlamaEngine } from '../fake-llama-context';
import {
  advanceTime,
  createApp,
  ENTRY_TEXT,
  installFakeTimers,
  launchApp,
  restartApp,
  type TestApp,
} from './app-setup';

installFakeTimers();

const LOAD_DELAY_MS = 5000;
const getModelState = (app: TestApp) => app.stores.model.getState();

async function launchDuringLoad() {
  const app = await createApp();
  app.generator.loadDelayMs = LOAD_DELAY_MS;
  await app.launch();
  return app;
}

describe('loading', () => {
  it('passes through preparing and loading to ready', async () => {
    const app = await createApp();
    const statuses: string[] = [];
    app.stores.model.subscribe(({ status }) => statuses.push(status));
    await app.launch();
    expect(statuses).toEqual(['preparing', 'loading', 'ready']);
  });

  it('never loads on an unsupported device', async () => {
    const app = await createApp();
    app.device.totalMemoryBytes = 4 * 2 ** 30;
    await app.launch();
    await app.setAppStates('background', 'active');
    expect(app.generator.loadCount).toBe(0);
  });

  it('keeps cards pending until the model is ready, however long that takes', async () => {
    const app = await createApp();
    app.generator.loadDelayMs = 90_000;
    await app.launch();
    await app.submitEntry();
    await advanceTime(89_999);
    expect(app.getStatuses()).toEqual(Array(5).fill('pending'));
    await advanceTime(1);
    expect(app.getStatuses()).toEqual(Array(5).fill('done'));
  });

  it.each(['outOfMemory', 'modelMissing', 'modelDamaged', 'engineError'] as const)(
    'reports the load error %s',
    async (error) => {
      const app = await createApp();
      app.generator.loadError = error;
      await app.launch();
      expect(getModelState(app)).toMatchObject({ status: 'failed', error });
    },
  );

  it('reports a model file that cannot be prepared', async () => {
    const app = await createApp();
    app.modelFile.prepare = () => Promise.reject(new GeneratorError('insufficientStorage'));
    await app.launch();
    expect(getModelState(app).error).toBe('insufficientStorage');
  });

  it('generates the waiting cards after a successful retry', async () => {
    const app = await createApp();
    app.generator.loadError = 'outOfMemory';
    await app.launch();
    await app.submitEntry();
    app.generator.loadError = null;
    getModelState(app).retryLoad();
    await advanceTime();
    expect(app.getStatuses()).toEqual(Array(5).fill('done'));
  });
});

describe('app states', () => {
  it('unloads in the background and reloads on return', async () => {
    const app = await launchApp();
    await app.setAppStates('background');
    expect(app.generator.isLoaded).toBe(false);
    await app.setAppStates('active');
    expect(app.generator.isLoaded).toBe(true);
  });

  it('stays loaded while inactive', async () => {
    const app = await launchApp();
    await app.setAppStates('inactive', 'active');
    expect(app.generator).toMatchObject({ isLoaded: true, loadCount: 1 });
  });

  it('waits for the foreground when launched in the background', async () => {
    const app = await createApp();
    app.appLifecycle.currentState = 'background';
    await app.launch();
    expect(app.generator.loadCount).toBe(0);
    await app.setAppStates('active');
    expect(getModelState(app).status).toBe('ready');
  });

  it('starts no load in the background when the marker write was slow', async () => {
    const app = await launchApp();
    await app.setAppStates('background');
    app.delayStorageCalls(100);
    await app.setAppStates('active', 'background');
    await advanceTime(1000);
    expect(app.generator.loadCount).toBe(1);
  });

  it('returns the running card to pending and does not time it out in the background', async () => {
    const app = await launchApp();
    app.generator.getFault = (callIndex) => (callIndex === 1 ? 'hang' : null);
    await app.submitEntry();
    await advanceTime(59_000);
    await app.setAppStates('background');
    await advanceTime(600_000);
    expect(app.getStatuses()).toEqual(['done', 'pending', 'pending', 'pending', 'pending']);
    await app.setAppStates('active');
    expect(app.getStatuses()).toEqual(Array(5).fill('done'));
  });
});

describe('stopApp', () => {
  it('leaves the model to new stores that start during its load', async () => {
    const engine = new FakeLlamaEngine();
    const generator = createLlamaGenerator({ createContext: engine.createContext });
    const previousApp = await launchApp({ generator });
    previousApp.stores.launch.getState().stopApp();
    const app = await launchApp({ generator });
    await app.submitEntry();
    await advanceTime(5000);
    expect(app.getStatuses()).toEqual(Array(5).fill('done'));
  });

  it('cancels a launch in progress', async () => {
    const app = await createApp();
    await Promise.all([app.launch(), app.stores.launch.getState().stopApp()]);
    expect(app.generator.loadCount).toBe(0);
  });

  it('allows the same stores to launch again', async () => {
    const app = await launchApp();
    app.stores.launch.getState().stopApp();
    await app.launch();
    expect(app.generator.isLoaded).toBe(true);
  });
});

describe('a kill during a load', () => {
  it('makes the next launch wait for Retry, also across the background', async () => {
    const app = await restartApp(await launchDuringLoad());
    await app.setAppStates('background', 'active');
    expect(getModelState(app).error).toBe('killedDuringLoad');
    expect(app.generator.loadCount).toBe(0);
  });

  it('is forgotten after a successful Retry', async () => {
    const app = await restartApp(await launchDuringLoad());
    getModelState(app).retryLoad();
    await advanceTime();
    expect(getModelState(await restartApp(app)).status).toBe('ready');
  });

  it.each(['inactive', 'background'] as const)('is not assumed while %s', async (appState) => {
    const app = await launchDuringLoad();
    await app.setAppStates(appState);
    expect(getModelState(await restartApp(app)).status).toBe('ready');
  });

  it('is detected again after a return to the foreground', async () => {
    const app = await launchDuringLoad();
    await app.setAppStates('background', 'active');
    expect(getModelState(await restartApp(app)).error).toBe('killedDuringLoad');
  });

  it('is not assumed after a load that failed', async () => {
    const app = await launchDuringLoad();
    app.generator.loadError = 'outOfMemory';
    await advanceTime(LOAD_DELAY_MS);
    expect(getModelState(await restartApp(app)).status).toBe('ready');
  });

  it('needs no working marker for the model to load', async () => {
    const app = await createApp();
    app.failStorageCalls(({ keys }) => keys.includes('model-load-marker'));
    await app.launch();
    expect(getModelState(app).status).toBe('ready');
  });
});

describe('prefill', () => {
  async function typeText(app: TestApp, text: string, pauseMs = TYPING_PAUSE_MS) {
    app.stores.draft.getState().setText(text);
    await advanceTime(pauseMs);
  }

  it('evaluates the rules after the load and the entry after a typing pause', async () => {
    const app = await launchApp();
    await typeText(app, ENTRY_TEXT, TYPING_PAUSE_MS - 1);
    await typeText(app, `${ENTRY_TEXT} tonight `);
    expect(app.generator.prefilledTexts).toEqual(['', `${ENTRY_TEXT} tonight`]);
  });

  it.each(['Too short', CRISIS_ENTRY])('skips the entry "%s"', async (text) => {
    const app = await launchApp();
    await typeText(app, text);
    expect(app.generator.prefilledTexts).toEqual(['']);
  });

  it('skips the entry while the queue is busy', async () => {
    const app = await launchApp();
    app.generator.getFault = () => 'hang';
    await app.submitEntry();
    await typeText(app, ENTRY_TEXT);
    expect(app.generator.prefilledTexts).toEqual(['']);
  });

  it('evaluates an entry that was typed during the load', async () => {
    const app = await launchDuringLoad();
    await typeText(app, ENTRY_TEXT, LOAD_DELAY_MS);
    expect(app.generator.prefilledTexts).toEqual(['', ENTRY_TEXT]);
  });
});
