import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import { AppState } from 'react-native';

import { registerApp } from '@/register-app';
import { createAnonymousIdRepository } from '@/repositories/anonymous-id-repository';
import { nativeAuthenticator } from '@/services/native-authenticator';
import { type BillingModule, createNativeBilling } from '@/services/native-billing';
import { createNativeDevice } from '@/services/native-device';
import { createNativeGenerator } from '@/services/native-generator';
import { createNativeModelFile } from '@/services/native-model-file';
import { nativeScreenPrivacy } from '@/services/native-screen-privacy';
import { GENERATION_TIMEOUT_MS } from '@/stores/generation-queue';

const device = createNativeDevice();
const modelFile = createNativeModelFile();
const { getAnonymousId } = createAnonymousIdRepository(AsyncStorage, device.createUuid);
const billingModule = requireOptionalNativeModule<BillingModule>('OtherwiseBilling');

registerApp({
  appLifecycle: AppState,
  authenticator: nativeAuthenticator,
  billing: createNativeBilling(billingModule, getAnonymousId),
  device,
  generator: createNativeGenerator(modelFile.location),
  generationTimeoutMs: GENERATION_TIMEOUT_MS,
  modelFile,
  screenPrivacy: nativeScreenPrivacy,
  storage: AsyncStorage,
});
