import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/components/shell/app-providers';
import { PRO_PRODUCT_ID, VOICE_PACKS } from '@/data/voice-packs';
import { createEntitlements } from '@/lib/entitlements';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import { createEntitlementsRepository } from '@/repositories/entitlements-repository';
import { createSettingsRepository } from '@/repositories/settings-repository';

import { createFakeServices } from '../../fake-services';

// The router's test library mocks Reanimated with shared values that reset on every render.
// The pager depends on their persistence, so the tests run Reanimated's JavaScript implementation.
jest.dontMock('react-native-reanimated');

/** Longer than a sheet's or a dialog's transition and the search debounce. */
const SETTLE_MS = 400;

export type FakeServices = ReturnType<typeof createFakeServices>;

export interface UserOptions {
  isPro?: boolean;
  packIds?: string[];
  settings?: Partial<Settings>;
}

/** Returns the services of a user who has accepted the disclaimer. */
export async function createUserServices({ isPro, packIds = [], settings }: UserOptions = {}) {
  const services = createFakeServices();
  const productIds = VOICE_PACKS.filter(({ id }) => packIds.includes(id)).map(
    ({ productId }) => productId,
  );
  if (isPro) productIds.push(PRO_PRODUCT_ID);
  services.billing.ownedProductIds = productIds;
  await createEntitlementsRepository(services.storage).write(
    createEntitlements(productIds, new Date()),
  );
  await createSettingsRepository(services.storage).write({
    ...DEFAULT_SETTINGS,
    disclaimerAccepted: true,
    ...settings,
  });
  return services;
}

export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services: FakeServices, initialUrl = '/') {
  await renderRouter('./src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
}

/** Launches the app for a user who has accepted the disclaimer, and returns its services. */
export async function launchApp({ url, ...userOptions }: UserOptions & { url?: string } = {}) {
  const services = await createUserServices(userOptions);
  await renderApp(services, url);
  return services;
}

/** Launches again with new services, keeping only the storage and the store account. */
export async function restartApp(previous: FakeServices, initialUrl = '/') {
  await screen.unmount();
  const services = createFakeServices(new Map(previous.storedEntries));
  services.billing.ownedProductIds = previous.billing.ownedProductIds;
  await renderApp(services, initialUrl);
  return services;
}
