import { type Entitlements, entitlementsSchema } from '@/lib/entitlements';
import type { KeyValueStorage } from '@/services/storage';

import { createValueRepository, type ValueRepository } from './value-repository';

export type EntitlementsRepository = ValueRepository<Entitlements>;

export function createEntitlementsRepository(storage: KeyValueStorage): EntitlementsRepository {
  return createValueRepository(storage, 'entitlements', entitlementsSchema);
}
