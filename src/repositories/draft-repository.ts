import { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage';

import { createValueRepository, type ValueRepository } from './value-repository';

export type DraftRepository = ValueRepository<string>;

export function createDraftRepository(storage: KeyValueStorage): DraftRepository {
  return createValueRepository(storage, 'draft', z.string());
}
