import type { Page } from '@playwright/test';

import { createEntitlements } from '@/lib/entitlements';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import { createEntitlementsRepository } from '@/repositories/entitlements-repository';
import { createSettingsRepository } from '@/repositories/settings-repository';

import type { DevSettings } from '../dev/dev-settings';
import { createMemoryStorage } from '../test/memory-storage';
import { seedHistory } from '../test/sample-history';

export interface AppSetup {
  path?: string;
  devSettings?: Partial<DevSettings>;
  settings?: Partial<Settings>;
  ownedProductIds?: string[];
  submissionCount?: number;
  storedEntries?: Record<string, string>;
}

/** Opens the preview, past Onboarding and with instant sample text unless `setup` says otherwise. */
export async function openApp(page: Page, setup: AppSetup = {}) {
  const { path = '/', ownedProductIds = [], submissionCount = 0 } = setup;
  const entries = new Map(Object.entries(setup.storedEntries ?? {}));
  const storage = createMemoryStorage(entries);
  entries.set(
    'dev-settings',
    JSON.stringify({ generatorPace: 'instant', ownedProductIds, ...setup.devSettings }),
  );
  await createSettingsRepository(storage).write({
    ...DEFAULT_SETTINGS,
    disclaimerAccepted: true,
    ...setup.settings,
  });
  await createEntitlementsRepository(storage).write(
    createEntitlements(ownedProductIds, new Date()),
  );
  await seedHistory(storage, { submissionCount });

  await page.addInitScript(
    (initialEntries) => {
      // A reload keeps what the app has stored since.
      if (localStorage.length > 0) return;
      for (const [key, value] of initialEntries) localStorage.setItem(key, value);
    },
    [...entries],
  );
  await page.goto(path);
}
