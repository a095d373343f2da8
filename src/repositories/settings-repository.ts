import { type Settings, settingsSchema } from '@/lib/settings';
import type { KeyValueStorage } from '@/services/storage';

import { createValueRepository, type ValueRepository } from './value-repository';

export type SettingsRepository = ValueRepository<Settings>;

export function createSettingsRepository(storage: KeyValueStorage): SettingsRepository {
  return createValueRepository(storage, 'settings', settingsSchema);
}
