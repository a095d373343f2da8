import { z } from 'zod';

import { createSerialQueue } from '@/lib/serial-queue';
import type { KeyValueStorage } from '@/services/storage';

import { createValueRepository } from './value-repository';

interface AnonymousIdRepository {
  /** Returns the stored id, creating it on the first call. */
  getAnonymousId(): Promise<string>;
}

export function createAnonymousIdRepository(
  storage: KeyValueStorage,
  createUuid: () => string,
): AnonymousIdRepository {
  const repository = createValueRepository(storage, 'anonymous-id', z.uuid());
  const runSerially = createSerialQueue();
  return {
    getAnonymousId: () =>
      runSerially(async () => {
        const storedId = await repository.read();
        if (storedId !== null) return storedId;
        const anonymousId = createUuid();
        await repository.write(anonymousId);
        return anonymousId;
      }),
  };
}
