import { PRO_PRODUCT_ID, VOICE_PACKS } from '@/data/voice-packs';
import { getOwnedProductIds } from '@/lib/entitlements';
import { formatList } from '@/lib/format';
import type { BillingErrorCode } from '@/services/billing';
import type { SimpleToastCode, Toast } from '@/stores/toast-store';

const SIMPLE_MESSAGES: Record<SimpleToastCode, string> = {
  settingsSaveFailed: 'That change could not be saved. Check your free storage and try again.',
  submissionSaveFailed: 'This could not be saved to History. Check your free storage.',
  draftSaveFailed: 'Your draft could not be saved. It stays here until the app closes.',
  draftReadFailed: 'Your saved draft could not be opened.',
  entitlementsSaveFailed:
    'Your purchases could not be saved on this phone. They return when you are online.',
  deleteFailed: 'Deleting did not finish. Please try again.',
  lastPersonaRequired: 'Keep at least one persona, so that someone can answer.',
  passcodeRequired: 'Set a passcode in your phone’s settings first.',
};

const BILLING_ERROR_MESSAGES: Record<BillingErrorCode, string> = {
  cancelled: 'Purchase cancelled. You were not charged.',
  refused: 'The store declined this purchase. Check your payment method.',
  pending: 'Your purchase is waiting for approval. It unlocks once the store confirms it.',
  offline: 'Store unavailable offline. Try again when you are connected.',
  unavailable: 'The store is unavailable on this device.',
  timeout: 'The store has not answered. Anything you paid for will unlock by itself.',
  failed: 'The store could not finish that. Please try again.',
};

function getProductName(productId: string): string {
  if (productId === PRO_PRODUCT_ID) return 'Otherwise Pro';
  return VOICE_PACKS.find((pack) => pack.productId === productId)?.title ?? 'Your purchase';
}

export function getToastMessage(toast: Toast): string {
  switch (toast.code) {
    case 'purchaseSucceeded':
      return `${getProductName(toast.productId)} unlocked. Thank you.`;
    case 'restoreSucceeded': {
      const names = getOwnedProductIds(toast.entitlements).map(getProductName);
      return names.length === 0
        ? 'No purchases found for this store account.'
        : `Restored ${formatList(names)}.`;
    }
    case 'billingFailed':
      return BILLING_ERROR_MESSAGES[toast.errorCode];
    default:
      return SIMPLE_MESSAGES[toast.code];
  }
}
