import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlements } from '@/lib/entitlements';
import type { BillingErrorCode } from '@/services/billing';

export type SimpleToastCode =
  | 'settingsSaveFailed'
  | 'submissionSaveFailed'
  | 'draftSaveFailed'
  | 'draftReadFailed'
  | 'entitlementsSaveFailed'
  | 'deleteFailed'
  | 'lastPersonaRequired'
  | 'passcodeRequired';

/** What happened. The toast component holds the user's wording. */
export type Toast =
  | { code: SimpleToastCode }
  | { code: 'purchaseSucceeded'; productId: string }
  | { code: 'restoreSucceeded'; entitlements: Entitlements }
  | { code: 'billingFailed'; errorCode: BillingErrorCode };

export type ShowToast = (toast: Toast) => void;

interface ToastState {
  toast: Toast | null;
  /** Changes with every `showToast`, so that a repeated message restarts its timer. */
  toastId: number;
  showToast: ShowToast;
  dismissToast(): void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    toast: null,
    toastId: 0,
    showToast: (toast) => set(({ toastId }) => ({ toast, toastId: toastId + 1 })),
    dismissToast: () => set({ toast: null }),
  }));
}
