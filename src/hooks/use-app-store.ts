import { type ExtractState, type StoreApi, useStore } from 'zustand';

import type { Stores } from '@/stores/create-stores';

import { useStores } from './use-app-context';

type StoreName = Exclude<keyof Stores, 'deletion'>;
type States = { [Name in StoreName]: ExtractState<Stores[Name]> };

/** Subscribes to the part of the store `name` that `selector` returns. */
export function useAppStore<Name extends StoreName, Selection>(
  name: Name,
  selector: (state: States[Name]) => Selection,
): Selection {
  const stores: { [Key in StoreName]: StoreApi<States[Key]> } = useStores();
  return useStore<StoreApi<States[Name]>, Selection>(stores[name], selector);
}

export function useIsPro(): boolean {
  return useAppStore('entitlements', (state) => state.entitlements.pro);
}
