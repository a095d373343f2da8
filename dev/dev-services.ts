import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, Platform } from 'react-native';

import { waitForDelay } from '@/lib/timeout';
import { createAnonymousIdRepository } from '@/repositories/anonymous-id-repository';
import type { Authenticator } from '@/services/authenticator';
import type { Device } from '@/services/device';
import { nativeAuthenticator } from '@/services/native-authenticator';
import { createNativeDevice } from '@/services/native-device';
import { nativeScreenPrivacy } from '@/services/native-screen-privacy';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage';

import { createMemoryStorage } from '../test/memory-storage';
import { seedHistory } from '../test/sample-history';
import { interceptStorage, type StorageCall } from '../test/storage-interceptor';
import { createModelServices } from './dev-model';
import {
  devSettingsStore,
  loadDevSettings,
  observeDevSettings,
  updateDevSettings,
} from './dev-settings';
import { FakeBilling } from './fake-billing';

const isBrowser = Platform.OS === 'web';
const skipNativeCall = async (): Promise<void> => undefined;

async function applyStorageFault({ method, isWrite }: StorageCall): Promise<void> {
  const { storageFault } = devSettingsStore.getState();
  const isHistoryRead = method === 'getAllKeys' || method === 'multiGet';
  if (storageFault === 'slowHistoryRead' && isHistoryRead) await waitForDelay(10_000);
  if (
    storageFault === (isWrite ? 'write' : 'read') ||
    (storageFault === 'historyRead' && isHistoryRead)
  ) {
    throw new Error(`${method} failed because storageFault is "${storageFault}"`);
  }
}

async function createStorage(): Promise<KeyValueStorage> {
  if (devSettingsStore.getState().storage === 'persistent') return AsyncStorage;
  const storage = createMemoryStorage();
  await seedHistory(storage, { submissionCount: 5000, cardCount: 20 });
  return storage;
}

function createDevice(): Device {
  const { deviceMemory, region } = devSettingsStore.getState();
  const device = createNativeDevice();
  return {
    ...device,
    // A browser rounds its memory down, and has no use for the phone's hardware calls.
    ...(isBrowser && {
      totalMemoryBytes: null,
      playPageHaptic: skipNativeCall,
      setKeepAwake: skipNativeCall,
      setColorScheme: skipNativeCall,
    }),
    ...(deviceMemory === '4GB' && { totalMemoryBytes: 4 * 2 ** 30 }),
    ...(region !== 'device' && { regionCode: region }),
    async openUrl(url) {
      if (devSettingsStore.getState().links === 'fail') throw new Error('links is "fail"');
      await device.openUrl(url);
    },
  };
}

const authenticator: Authenticator = {
  async authenticate() {
    const { authentication } = devSettingsStore.getState();
    if (authentication !== 'device') return authentication;
    return isBrowser ? 'success' : nativeAuthenticator.authenticate();
  },
};

function createBilling(getAnonymousId: () => Promise<string>): FakeBilling {
  const billing = new FakeBilling(getAnonymousId);
  billing.onOwnershipChange = (ownedProductIds) => void updateDevSettings({ ownedProductIds });
  observeDevSettings(({ billingMode, ownedProductIds }) => {
    billing.mode = billingMode;
    billing.ownedProductIds = ownedProductIds;
  });
  return billing;
}

export async function createDevServices(): Promise<Services> {
  await loadDevSettings();
  const storage = await createStorage();
  const device = createDevice();
  return {
    ...(await createModelServices()),
    appLifecycle: AppState,
    authenticator,
    billing: createBilling(createAnonymousIdRepository(storage, device.createUuid).getAnonymousId),
    device,
    screenPrivacy: isBrowser ? { protectScreen: skipNativeCall } : nativeScreenPrivacy,
    storage: interceptStorage(storage, applyStorageFault),
  };
}
