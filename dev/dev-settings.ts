import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { BILLING_MODES } from './fake-billing';

const STORAGE_KEY = 'dev-settings';

/** The developer panel's choices. The first value of each is its default. */
export const DEV_CHOICES = {
  generatorFault: ['none', 'hang', 'throw', 'throwOnSecondCall', 'unsafeText', 'longText'],
  generatorPace: ['phone', 'instant', 'slow'],
  modelFault: [
    'none',
    'slowPrepare',
    'slowLoad',
    'outOfMemory',
    'insufficientStorage',
    'modelMissing',
    'modelDamaged',
    'engineError',
  ],
  billingMode: BILLING_MODES,
  storageFault: ['none', 'write', 'read', 'historyRead', 'slowHistoryRead'],
  storage: ['persistent', 'memoryWith5000Entries'],
  authentication: ['device', 'success', 'failure', 'unavailable'],
  deviceMemory: ['device', '4GB'],
  region: ['device', 'US', 'GB', 'IN', 'FR'],
  links: ['open', 'fail'],
  renderFault: ['none', 'settingsTab'],
} as const;

function createChoiceSchema<const Values extends readonly [string, ...string[]]>(
  values: Values,
): z.ZodType<Values[number]> {
  return z.enum(values).catch(values[0] as never);
}

const devSettingsSchema = z.object({
  generatorFault: createChoiceSchema(DEV_CHOICES.generatorFault),
  generatorPace: createChoiceSchema(DEV_CHOICES.generatorPace),
  modelFault: createChoiceSchema(DEV_CHOICES.modelFault),
  billingMode: createChoiceSchema(DEV_CHOICES.billingMode),
  storageFault: createChoiceSchema(DEV_CHOICES.storageFault),
  storage: createChoiceSchema(DEV_CHOICES.storage),
  authentication: createChoiceSchema(DEV_CHOICES.authentication),
  deviceMemory: createChoiceSchema(DEV_CHOICES.deviceMemory),
  region: createChoiceSchema(DEV_CHOICES.region),
  links: createChoiceSchema(DEV_CHOICES.links),
  renderFault: createChoiceSchema(DEV_CHOICES.renderFault),
  ownedProductIds: z.array(z.string()).default([]),
  /** Overrides the address that `npm run dev` passes in. */
  modelServerUrl: z.string().optional(),
});

export type DevSettings = z.infer<typeof devSettingsSchema>;

export const devSettingsStore = createStore<DevSettings>(() => devSettingsSchema.parse({}));

export async function loadDevSettings(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  devSettingsStore.setState(devSettingsSchema.parse(JSON.parse(json ?? '{}')));
}

export async function updateDevSettings(changes: Partial<DevSettings>): Promise<void> {
  devSettingsStore.setState(changes);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(devSettingsStore.getState()));
}

/** Calls `applySettings` now and after every change. */
export function observeDevSettings(applySettings: (settings: DevSettings) => void): void {
  applySettings(devSettingsStore.getState());
  devSettingsStore.subscribe(applySettings);
}
