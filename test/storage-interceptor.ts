import type { KeyValueStorage } from '@/services/storage';

export interface StorageCall {
  method: keyof KeyValueStorage;
  keys: readonly string[];
  isWrite: boolean;
  value?: string;
}

/** Awaits `onCall` before each call reaches `storage`, so that it can record, delay or reject it. */
export function interceptStorage(
  storage: KeyValueStorage,
  onCall: (call: StorageCall) => unknown,
): KeyValueStorage {
  async function runCall<Result>(
    call: StorageCall,
    forwardCall: () => Promise<Result>,
  ): Promise<Result> {
    await onCall(call);
    return forwardCall();
  }
  return {
    getItem: (key) =>
      runCall({ method: 'getItem', keys: [key], isWrite: false }, () => storage.getItem(key)),
    getAllKeys: () =>
      runCall({ method: 'getAllKeys', keys: [], isWrite: false }, () => storage.getAllKeys()),
    multiGet: (keys) =>
      runCall({ method: 'multiGet', keys, isWrite: false }, () => storage.multiGet(keys)),
    setItem: (key, value) =>
      runCall({ method: 'setItem', keys: [key], isWrite: true, value }, () =>
        storage.setItem(key, value),
      ),
    removeItem: (key) =>
      runCall({ method: 'removeItem', keys: [key], isWrite: true }, () => storage.removeItem(key)),
    multiRemove: (keys) =>
      runCall({ method: 'multiRemove', keys, isWrite: true }, () => storage.multiRemove(keys)),
  };
}
