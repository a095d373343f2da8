import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppStateStatus } from '@/services/app-lifecycle';
import type { AuthenticationResult, Authenticator } from '@/services/authenticator';

import type { BillingStore } from './billing-store';
import type { SettingsStore } from './settings-store';
import type { ShowToast } from './toast-store';

/** A system sheet that covers the app for longer than this counts as leaving the app. */
export const MAX_SYSTEM_SHEET_MS = 5 * 60_000;

/** A return this long after a sheet has ended means that the user left the sheet with Home. */
export const MAX_RETURN_DELAY_MS = 10_000;

interface LockState {
  isLocked: boolean;
  isAuthenticating: boolean;
  /** Locks and prompts if the lock is enabled. */
  startLock(): void;
  unlockApp(): Promise<void>;
  setLockEnabled(isEnabled: boolean): Promise<void>;
  handleAppState(appState: AppStateStatus): void;
}

export type LockStore = StoreApi<LockState>;

interface Dependencies {
  authenticator: Authenticator;
  billingStore: BillingStore;
  settingsStore: SettingsStore;
  showToast: ShowToast;
}

export function createLockStore({
  authenticator,
  billingStore,
  settingsStore,
  showToast,
}: Dependencies): LockStore {
  const isLockEnabled = (): boolean => settingsStore.getState().settings.isAppLockEnabled;
  let previousAppState: AppStateStatus = 'active';
  let promptEndTime = 0;
  let backgroundPeriod: { startTime: number; isSystemSheet: boolean } | null = null;

  return createStore<LockState>((set, get) => {
    async function authenticateUser(): Promise<AuthenticationResult> {
      if (get().isAuthenticating) return 'failure';
      set({ isAuthenticating: true });
      const result = await authenticator.authenticate().catch(() => 'failure' as const);
      promptEndTime = Date.now();
      set({ isAuthenticating: false });
      return result;
    }

    function handleBackground(): void {
      // Android reports a passcode prompt or a purchase sheet as `background`. iOS reports them as
      // `inactive`, so `background` after `inactive` always means that the user left.
      const isSheetOpen =
        get().isAuthenticating || billingStore.getState().purchasingProductId !== null;
      const isSystemSheet = isSheetOpen && previousAppState === 'active';
      backgroundPeriod = { startTime: Date.now(), isSystemSheet };
      if (!isSystemSheet && isLockEnabled()) set({ isLocked: true });
    }

    /** Whether the user returns too late from a sheet that covered the app at `startTime`. */
    function isReturnLate(startTime: number): boolean {
      const endTime = Math.max(promptEndTime, billingStore.getState().purchaseEndTime);
      const hasSheetEnded = endTime >= startTime;
      if (hasSheetEnded && Date.now() - endTime > MAX_RETURN_DELAY_MS) return true;
      return Date.now() - startTime > MAX_SYSTEM_SHEET_MS;
    }

    function handleForeground(): void {
      if (!backgroundPeriod) return;
      const { startTime, isSystemSheet } = backgroundPeriod;
      backgroundPeriod = null;
      if (!isSystemSheet || isReturnLate(startTime)) get().startLock();
    }

    return {
      isLocked: false,
      isAuthenticating: false,
      startLock() {
        if (!isLockEnabled()) return;
        set({ isLocked: true });
        void get().unlockApp();
      },
      async unlockApp() {
        // `unavailable` unlocks too: removing the passcode must not lock the user out.
        const isAllowed = (await authenticateUser()) !== 'failure';
        const hasUserLeft = backgroundPeriod?.isSystemSheet === false;
        if (isAllowed && !hasUserLeft) set({ isLocked: false });
      },
      async setLockEnabled(isAppLockEnabled) {
        const result = await authenticateUser();
        if (result === 'failure') return;
        if (result === 'unavailable' && isAppLockEnabled) showToast({ code: 'passcodeRequired' });
        else await settingsStore.getState().updateSettings({ isAppLockEnabled });
      },
      handleAppState(appState) {
        if (appState === 'background' && previousAppState !== 'background') handleBackground();
        if (appState === 'active') handleForeground();
        previousAppState = appState;
      },
    };
  });
}
