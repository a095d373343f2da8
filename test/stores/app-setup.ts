import { afterEach, beforeEach, vi } from 'vitest';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import { createSettingsRepository } from '@/repositories/settings-repository';
import { createSubmissionRepository } from '@/repositories/submission-repository';
import type { AppStateStatus } from '@/services/app-lifecycle';
import type { Generator } from '@/services/generator';
import { createStores } from '@/stores/create-stores';
import { selectActiveRecord } from '@/stores/submission-store';
import type { Toast } from '@/stores/toast-store';

import { createEntryText } from '../entry-text';
import { createFakeServices } from '../fake-services';
import { createMemoryStorage } from '../memory-storage';
import { seedHistory } from '../sample-history';
import type { StorageCall } from '../storage-interceptor';

export const ENTRY_TEXT = createEntryText({ wordCount: 24 });

export function installFakeTimers() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

/** Runs every pending promise callback, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** Runs every timer, then settles like `promise`. */
export async function runToCompletion<Result>(promise: Promise<Result>) {
  await vi.runAllTimersAsync();
  return promise;
}

interface AppOptions {
  storedEntries?: Map<string, string>;
  settings?: Partial<Settings>;
  submissionCount?: number;
  ownedProductIds?: string[];
  /** Replaces the `FakeGenerator` in the stores. */
  generator?: Generator;
}

/** Creates the real stores on fake services, without launching them. */
export async function createApp(options: AppOptions = {}) {
  const services = createFakeServices(options.storedEntries);
  const { storedEntries, storageHooks } = services;
  const directStorage = createMemoryStorage(storedEntries);
  const repository = createSubmissionRepository(directStorage);
  if (options.settings) {
    await createSettingsRepository(directStorage).write({
      ...DEFAULT_SETTINGS,
      ...options.settings,
    });
  }
  const seededRecords = await seedHistory(directStorage, {
    submissionCount: options.submissionCount ?? 0,
  });
  services.billing.ownedProductIds = options.ownedProductIds ?? [];

  const stores = createStores({ ...services, generator: options.generator ?? services.generator });
  const toasts: Toast[] = [];
  stores.toast.subscribe(({ toast }) => toast && toasts.push(toast));
  const getActiveRecord = () => selectActiveRecord(stores.submission.getState());

  return {
    ...services,
    stores,
    toasts,
    seededRecords,
    getActiveRecord,
    getCards: () => getActiveRecord()?.perspectives ?? [],
    getStatuses: () => getActiveRecord()?.perspectives.map(({ status }) => status),
    getStoredText: () => [...storedEntries.values()].join('\n'),
    readStoredRecords: async () =>
      (await repository.readRecords(await repository.listKeys())).records,
    async launch() {
      void stores.launch.getState().launchApp();
      await advanceTime();
    },
    async submitEntry(text = ENTRY_TEXT) {
      stores.draft.getState().setText(text);
      const result = stores.request.getState().submitRequest({ kind: 'draft' });
      await advanceTime();
      return result;
    },
    async setAppStates(...appStates: AppStateStatus[]) {
      for (const appState of appStates) {
        services.appLifecycle.setState(appState);
        await advanceTime();
      }
    },
    failStorageCalls(isMatch: (call: StorageCall) => boolean) {
      storageHooks.onCall = (call) => isMatch(call) && Promise.reject(new Error('Storage failed'));
    },
    delayStorageCalls(delayMs: number) {
      storageHooks.onCall = () => new Promise((resolve) => setTimeout(resolve, delayMs));
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof createApp>>;

export async function launchApp(options?: AppOptions) {
  const app = await createApp(options);
  await app.launch();
  return app;
}

/** Launches new stores on a copy of `app`'s storage, as after a kill at this moment. */
export function restartApp(app: TestApp) {
  const { ownedProductIds } = app.billing;
  return launchApp({ storedEntries: new Map(app.storedEntries), ownedProductIds });
}
