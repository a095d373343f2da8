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
        const storedId = await repository.read().catch((error: unknown) => {
          // A corrupt id identifies nothing, and keeping it would block billing permanently.
          if (error instanceof SyntaxError || error instanceof z.ZodError) return null;
          throw error;
        });
        if (storedId !== null) return storedId;
        const anonymousId = createUuid();
        await repository.write(anonymousId);
        return anonymousId;
      }),
  };
}
