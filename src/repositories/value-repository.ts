import type { z } from 'zod';

import { createSerialQueue } from '@/lib/serial-queue';
import type { KeyValueStorage } from '@/services/storage';

import { parseValue, serializeValue } from './stored-format';

/** One value under one key. Calls take effect in call order. */
export interface ValueRepository<Value> {
  /** Resolves with null if nothing is stored, and rejects if the value is unreadable. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export function createValueRepository<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): ValueRepository<Value> {
  const runSerially = createSerialQueue();
  return {
    read: () =>
      runSerially(async () => {
        const json = await storage.getItem(key);
        return json === null ? null : parseValue(json, schema);
      }),
    write: (value) => runSerially(() => storage.setItem(key, serializeValue(value))),
    remove: () => runSerially(() => storage.removeItem(key)),
  };
}
