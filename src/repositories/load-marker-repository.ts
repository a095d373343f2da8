import { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage';

import { createValueRepository, type ValueRepository } from './value-repository';

/** Present while the model loads in the foreground. At launch it means that a load was killed. */
export type LoadMarkerRepository = ValueRepository<true>;

export function createLoadMarkerRepository(storage: KeyValueStorage): LoadMarkerRepository {
  return createValueRepository(storage, 'model-load-marker', z.literal(true));
}
