import { createStore, type StoreApi } from 'zustand/vanilla';

import { isFulfilled } from '@/lib/is-fulfilled';
import { createSerialQueue } from '@/lib/serial-queue';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import type { SettingsRepository } from '@/repositories/settings-repository';

import type { ShowToast } from './toast-store';

type SettingsChanges = Partial<Settings> | ((current: Settings) => Partial<Settings>);

interface SettingsState {
  /** The defaults until `isLoaded`. */
  settings: Settings;
  isLoaded: boolean;
  /** Rejects if the stored settings are unreadable. */
  loadSettings(): Promise<void>;
  /** Changes the state only after the write has succeeded, and resolves with whether it did. */
  updateSettings(changes: SettingsChanges): Promise<boolean>;
}

export type SettingsStore = StoreApi<SettingsState>;

export function selectIsHistoryEnabled({ isLoaded, settings }: SettingsState): boolean {
  return isLoaded && settings.keepHistory;
}

export function createSettingsStore(
  repository: SettingsRepository,
  showToast: ShowToast,
): SettingsStore {
  const runSerially = createSerialQueue();
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    isLoaded: false,
    async loadSettings() {
      set({ settings: (await repository.read()) ?? DEFAULT_SETTINGS, isLoaded: true });
    },
    updateSettings: (changes) =>
      runSerially(async () => {
        const { settings: current, isLoaded } = get();
        const settings = {
          ...current,
          ...(typeof changes === 'function' ? changes(current) : changes),
        };
        const isSaved = isLoaded && (await isFulfilled(repository.write(settings)));
        if (isSaved) set({ settings });
        else showToast({ code: 'settingsSaveFailed' });
        return isSaved;
      }),
  }));
}
