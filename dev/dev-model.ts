import { Platform } from 'react-native';

import { waitForDelay } from '@/lib/timeout';
import { splitWords } from '@/lib/word-count';
import { GeneratorError } from '@/services/generator';
import type { ModelFile } from '@/services/model-file';
import { createNativeModelFile } from '@/services/native-model-file';
import type { Services } from '@/services/services';
import { GENERATION_TIMEOUT_MS, MAX_PERSPECTIVE_WORDS } from '@/stores/generation-queue';

import { FakeGenerator } from '../test/fake-generator';
import { devSettingsStore, observeDevSettings } from './dev-settings';
import { DEVELOPMENT_TIMEOUT_MS } from './model-server/protocol';
import { createRemoteGenerator } from './remote-generator';

const SLOW_STEP_MS = 20_000;
const PACES = {
  phone: { loadDelayMs: 600, firstWordDelayMs: 400, wordDelayMs: 70 },
  instant: { loadDelayMs: 0, firstWordDelayMs: 0, wordDelayMs: 0 },
  slow: { loadDelayMs: 600, firstWordDelayMs: 400, wordDelayMs: 400 },
};

export type ModelServices = Pick<Services, 'generator' | 'generationTimeoutMs' | 'modelFile'>;

const fakeModelFile: ModelFile = {
  async prepare() {
    const { modelFault } = devSettingsStore.getState();
    if (modelFault === 'slowPrepare') await waitForDelay(SLOW_STEP_MS);
    if (
      modelFault === 'insufficientStorage' ||
      modelFault === 'modelMissing' ||
      modelFault === 'modelDamaged'
    ) {
      throw new GeneratorError(modelFault);
    }
  },
  getStorage() {
    const { modelFault, renderFault } = devSettingsStore.getState();
    if (renderFault === 'settingsTab') throw new Error('renderFault is "settingsTab"');
    return modelFault === 'insufficientStorage'
      ? { freeBytes: 620e6, missingBytes: 840e6 }
      : { freeBytes: 23.4e9, missingBytes: 0 };
  },
};

function createFakeGenerator(): FakeGenerator {
  const generator = new FakeGenerator();
  const getSampleText = generator.getText;
  observeDevSettings(({ generatorFault, generatorPace, modelFault }) => {
    Object.assign(generator, PACES[generatorPace]);
    if (modelFault === 'slowLoad') generator.loadDelayMs = SLOW_STEP_MS;
    generator.loadError =
      modelFault === 'outOfMemory' || modelFault === 'engineError' ? modelFault : null;
    generator.getFault = (callIndex) => {
      if (generatorFault === 'throwOnSecondCall') return callIndex === 1 ? 'throw' : null;
      return generatorFault === 'hang' || generatorFault === 'throw' ? generatorFault : null;
    };
    generator.getText = (...textArguments) => {
      const text = getSampleText(...textArguments);
      if (generatorFault === 'unsafeText') return 'Listen closely. You are a worthless idiot.';
      if (generatorFault !== 'longText') return text;
      const words = splitWords(`${text} ${text} ${text}`).slice(0, MAX_PERSPECTIVE_WORDS - 2);
      return `${words.join(' ')} The end.`;
    };
  });
  return generator;
}

/** Returns the real model where there is one, and `FakeGenerator` otherwise. */
export async function createModelServices(): Promise<ModelServices> {
  const serverUrl =
    devSettingsStore.getState().modelServerUrl ?? process.env.EXPO_PUBLIC_MODEL_SERVER_URL;
  if (Platform.OS === 'web' && serverUrl) {
    return {
      generator: createRemoteGenerator(serverUrl),
      generationTimeoutMs: DEVELOPMENT_TIMEOUT_MS,
      modelFile: fakeModelFile,
    };
  }
  const modelFile = Platform.OS === 'web' ? null : createNativeModelFile();
  if (modelFile?.isBundled()) {
    // Importing llama.rn throws in a browser.
    const { createNativeGenerator } = await import('@/services/native-generator');
    return {
      generator: createNativeGenerator(modelFile.location),
      generationTimeoutMs: GENERATION_TIMEOUT_MS,
      modelFile,
    };
  }
  return {
    generator: createFakeGenerator(),
    generationTimeoutMs: GENERATION_TIMEOUT_MS,
    modelFile: fakeModelFile,
  };
}
