import { createAnonymousIdRepository } from '@/repositories/anonymous-id-repository';
import type { AppLifecycle, AppStateStatus } from '@/services/app-lifecycle';
import type { AuthenticationResult } from '@/services/authenticator';
import { GENERATION_TIMEOUT_MS } from '@/stores/generation-queue';

import { FakeBilling } from '../dev/fake-billing';
import { FakeGenerator } from './fake-generator';
import { createMemoryStorage } from './memory-storage';
import { createUuidSequence } from './sample-history';
import { interceptStorage, type StorageCall } from './storage-interceptor';

/** Shared by all launches, so that ids stay distinct across a restart. */
const createUuid = createUuidSequence();

class FakeAppLifecycle implements AppLifecycle {
  currentState: AppStateStatus = 'active';
  private listeners = new Set<(state: AppStateStatus) => void>();

  addEventListener(_type: 'change', listener: (state: AppStateStatus) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  setState(state: AppStateStatus) {
    this.currentState = state;
    this.listeners.forEach((listener) => listener(state));
  }
}

/** Returns services that answer at once. Pass the same `storedEntries` again for a restart. */
export function createFakeServices(storedEntries = new Map<string, string>()) {
  const storageHooks = {
    calls: [] as StorageCall[],
    /** Runs before each storage call. Throw to fail the call, or return a promise to delay it. */
    onCall: (_call: StorageCall): unknown => undefined,
  };
  const storage = interceptStorage(createMemoryStorage(storedEntries), (call) => {
    storageHooks.calls.push(call);
    return storageHooks.onCall(call);
  });
  return {
    storedEntries,
    storageHooks,
    storage,
    appLifecycle: new FakeAppLifecycle(),
    authenticator: { authenticate: async (): Promise<AuthenticationResult> => 'success' },
    billing: new FakeBilling(createAnonymousIdRepository(storage, createUuid).getAnonymousId),
    device: {
      totalMemoryBytes: (8 * 2 ** 30) as number | null,
      regionCode: 'US' as string | null,
      createUuid,
      openUrl: async (_url: string) => {},
      playPageHaptic: async () => {},
      setColorScheme: (_scheme: 'light' | 'dark' | null) => {},
      setKeepAwake: async (_isEnabled: boolean) => {},
    },
    generator: new FakeGenerator({ loadDelayMs: 0, firstWordDelayMs: 0, wordDelayMs: 0 }),
    generationTimeoutMs: GENERATION_TIMEOUT_MS,
    modelFile: {
      prepare: async () => {},
      getStorage: () => ({ freeBytes: 20e9, missingBytes: 0 }),
    },
    screenPrivacy: { protectScreen: async (_isAppLockEnabled: boolean) => {} },
  };
}
