import { createStore, type StoreApi } from 'zustand/vanilla';

import { isDeviceSupported } from '@/lib/device-support';
import { isFulfilled } from '@/lib/is-fulfilled';
import type { AppStateStatus } from '@/services/app-lifecycle';
import type { Services } from '@/services/services';

import type { DomainStores } from './create-stores';

interface LaunchState {
  /** `failed` means that the settings are unreadable. Nothing else has then been touched. */
  status: 'loading' | 'ready' | 'failed';
  /** Reads what the first screen needs, and starts the model and billing without awaiting them. */
  launchApp(): Promise<void>;
  /**
   * Releases the model and the app state listener. Android can destroy the activity and keep the
   * JavaScript runtime, and the next activity creates new stores.
   */
  stopApp(): void;
}

export type LaunchStore = StoreApi<LaunchState>;

export function createLaunchStore(services: Services, stores: DomainStores): LaunchStore {
  const { appLifecycle, device } = services;
  let isLaunching = false;
  /** Incremented by `stopApp`. A launch that spans one starts no background work. */
  let stopCount = 0;
  let appStateSubscription: { remove(): void } | undefined;

  function handleAppState(appState: AppStateStatus): void {
    stores.lock.getState().handleAppState(appState);
    stores.model.getState().handleAppState(appState);
    if (appState === 'active') void stores.billing.getState().refreshEntitlements();
    else stores.draft.getState().flushDraft();
  }

  function startBackgroundWork(): void {
    appStateSubscription = appLifecycle.addEventListener('change', handleAppState);
    handleAppState(appLifecycle.currentState === 'background' ? 'background' : 'active');
    if (isDeviceSupported(device.totalMemoryBytes)) void stores.model.getState().startModel();
  }

  return createStore<LaunchState>((set) => ({
    status: 'loading',
    async launchApp() {
      if (isLaunching) return;
      isLaunching = true;
      const initialStopCount = stopCount;
      if (!(await isFulfilled(stores.settings.getState().loadSettings()))) {
        isLaunching = false;
        set({ status: 'failed' });
        return;
      }
      await Promise.all([
        isFulfilled(stores.entitlements.getState().loadCache()),
        stores.settings.getState().settings.keepHistory
          ? stores.draft.getState().loadDraft()
          : stores.deletion.deleteStoredText(),
      ]);
      if (stopCount !== initialStopCount) return;
      stores.lock.getState().startLock();
      set({ status: 'ready' });
      startBackgroundWork();
    },
    stopApp() {
      stopCount += 1;
      appStateSubscription?.remove();
      stores.model.getState().handleAppState('background');
      isLaunching = false;
    },
  }));
}
