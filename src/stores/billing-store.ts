import { createStore, type StoreApi } from 'zustand/vanilla';

import { PRO_PRODUCT_ID, VOICE_PACKS } from '@/data/voice-packs';
import { isFulfilled } from '@/lib/is-fulfilled';
import { applyTimeout } from '@/lib/timeout';
import {
  type Billing,
  BillingError,
  type BillingErrorCode,
  getBillingErrorCode,
} from '@/services/billing';

import type { EntitlementsStore } from './entitlements-store';
import type { ShowToast } from './toast-store';

export const BILLING_TIMEOUT_MS = 20_000;
const PRODUCT_IDS = [PRO_PRODUCT_ID, ...VOICE_PACKS.map((pack) => pack.productId)];

type Catalog =
  | { status: 'loading' }
  | { status: 'ready'; pricesByProductId: Record<string, string> }
  | { status: 'failed'; errorCode: BillingErrorCode };

interface BillingState {
  catalog: Catalog;
  purchasingProductId: string | null;
  /** When the store last answered a purchase, which is when its sheet closes. */
  purchaseEndTime: number;
  isRestoring: boolean;
  loadCatalog(): Promise<void>;
  /** Resolves with whether the product was granted before the timeout. */
  purchaseProduct(productId: string): Promise<boolean>;
  restorePurchases(): Promise<void>;
  /** Like `restorePurchases`, with no toast. A failure leaves the cache in place. */
  refreshEntitlements(): Promise<void>;
  manageSubscription(): Promise<void>;
}

export type BillingStore = StoreApi<BillingState>;

interface Dependencies {
  billing: Billing;
  entitlementsStore: EntitlementsStore;
  showToast: ShowToast;
}

function selectIsBillingBusy(state: BillingState): boolean {
  return state.purchasingProductId !== null || state.isRestoring;
}

function applyBillingTimeout<Reply>(request: Promise<Reply>): Promise<Reply> {
  return applyTimeout(request, BILLING_TIMEOUT_MS, () => new BillingError('timeout'));
}

export function createBillingStore({
  billing,
  entitlementsStore,
  showToast,
}: Dependencies): BillingStore {
  /** Incremented by every restore request and every grant. An older restore's reply is stale. */
  let ownershipRevision = 0;
  let catalogRevision = 0;

  async function synchronizeOwnership(): Promise<void> {
    const revision = ++ownershipRevision;
    const ownedProductIds = await applyBillingTimeout(billing.restore());
    if (revision !== ownershipRevision) return;
    await entitlementsStore.getState().replaceProducts(ownedProductIds);
  }

  /** Grants whenever the store confirms, also after the caller has timed out. */
  async function purchaseAndGrant(productId: string): Promise<void> {
    await billing
      .purchase(productId)
      .finally(() => store.setState({ purchaseEndTime: Date.now() }));
    ownershipRevision += 1;
    showToast({ code: 'purchaseSucceeded', productId });
    await entitlementsStore.getState().grantProduct(productId);
  }

  async function fetchCatalog(): Promise<Catalog> {
    try {
      const products = await applyBillingTimeout(billing.getProducts(PRODUCT_IDS));
      const prices = products.map((product) => [product.productId, product.localizedPrice]);
      return { status: 'ready', pricesByProductId: Object.fromEntries(prices) };
    } catch (error) {
      return { status: 'failed', errorCode: getBillingErrorCode(error) };
    }
  }

  const store = createStore<BillingState>((set, get) => ({
    catalog: { status: 'loading' },
    purchasingProductId: null,
    purchaseEndTime: 0,
    isRestoring: false,
    async loadCatalog() {
      const revision = ++catalogRevision;
      set({ catalog: { status: 'loading' } });
      const catalog = await fetchCatalog();
      if (revision === catalogRevision) set({ catalog });
    },
    async purchaseProduct(productId) {
      if (selectIsBillingBusy(get())) return false;
      set({ purchasingProductId: productId });
      try {
        await applyBillingTimeout(purchaseAndGrant(productId));
        return true;
      } catch (error) {
        showToast({ code: 'billingFailed', errorCode: getBillingErrorCode(error) });
        return false;
      } finally {
        set({ purchasingProductId: null });
      }
    },
    async restorePurchases() {
      if (selectIsBillingBusy(get())) return;
      set({ isRestoring: true });
      try {
        await synchronizeOwnership();
        const { entitlements } = entitlementsStore.getState();
        showToast({ code: 'restoreSucceeded', entitlements });
      } catch (error) {
        showToast({ code: 'billingFailed', errorCode: getBillingErrorCode(error) });
      } finally {
        set({ isRestoring: false });
      }
    },
    async refreshEntitlements() {
      if (!selectIsBillingBusy(get())) await isFulfilled(synchronizeOwnership());
    },
    async manageSubscription() {
      try {
        await applyBillingTimeout(billing.manageSubscription());
      } catch (error) {
        showToast({ code: 'billingFailed', errorCode: getBillingErrorCode(error) });
      }
    },
  }));
  return store;
}
