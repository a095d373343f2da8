import { createStore, type StoreApi } from 'zustand/vanilla';

import { VOICE_PACKS } from '@/data/voice-packs';
import { createEntitlements, type Entitlements, getOwnedProductIds } from '@/lib/entitlements';
import { isFulfilled } from '@/lib/is-fulfilled';
import type { EntitlementsRepository } from '@/repositories/entitlements-repository';

import type { SettingsStore } from './settings-store';
import type { ShowToast } from './toast-store';

interface EntitlementsState {
  entitlements: Entitlements;
  /** Rejects if the cache is unreadable, which leaves the free plan in place. */
  loadCache(): Promise<void>;
  /** Replaces the cache with the store's complete list of owned products. */
  replaceProducts(ownedProductIds: string[]): Promise<void>;
  grantProduct(productId: string): Promise<void>;
}

export type EntitlementsStore = StoreApi<EntitlementsState>;

interface Dependencies {
  repository: EntitlementsRepository;
  settingsStore: SettingsStore;
  showToast: ShowToast;
}

export function createEntitlementsStore({
  repository,
  settingsStore,
  showToast,
}: Dependencies): EntitlementsStore {
  /** False while the cache is unread and the store has not answered either. */
  let isStateComplete = false;

  /** Adds the figures of newly owned packs to a non-empty selection. */
  async function selectNewPacks(previous: Entitlements, next: Entitlements): Promise<void> {
    const newPersonaIds = VOICE_PACKS.filter(
      ({ id }) => next.packsOwned.includes(id) && !previous.packsOwned.includes(id),
    ).flatMap((pack) => pack.personaIds);
    const { settings, updateSettings } = settingsStore.getState();
    if (newPersonaIds.length === 0 || settings.selectedPersonaIds.length === 0) return;
    await updateSettings(({ selectedPersonaIds }) => ({
      selectedPersonaIds: [...new Set([...selectedPersonaIds, ...newPersonaIds])],
    }));
  }

  return createStore<EntitlementsState>((set, get) => {
    /** A failure is reported only if it loses a change of ownership since `previous`. */
    async function saveEntitlements(previous: Entitlements): Promise<void> {
      const { entitlements } = get();
      const isSaved = await isFulfilled(repository.write(entitlements));
      const isChanged =
        getOwnedProductIds(previous).join() !== getOwnedProductIds(entitlements).join();
      if (!isSaved && isChanged) showToast({ code: 'entitlementsSaveFailed' });
    }

    return {
      entitlements: createEntitlements([], new Date(0)),
      async loadCache() {
        const entitlements = await repository.read();
        isStateComplete = true;
        if (entitlements) set({ entitlements });
      },
      async replaceProducts(ownedProductIds) {
        const previous = get().entitlements;
        const entitlements = createEntitlements(ownedProductIds, new Date());
        const isPreviousKnown = isStateComplete;
        isStateComplete = true;
        set({ entitlements });
        if (isPreviousKnown) await selectNewPacks(previous, entitlements);
        await saveEntitlements(previous);
      },
      async grantProduct(productId) {
        const previous = get().entitlements;
        const productIds = [...getOwnedProductIds(previous), productId];
        const entitlements = createEntitlements(productIds, new Date());
        set({ entitlements });
        await selectNewPacks(previous, entitlements);
        // An unread cache may hold more than this. The next refresh writes the complete list.
        if (isStateComplete) await saveEntitlements(previous);
      },
    };
  });
}
