import { registerRootComponent } from 'expo';
import { type ReactNode, use } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppRoot } from '@/app-root';

import { FakeGenerator } from '../test/fake-generator';
import { DevOverlay } from './dev-overlay';
import { createDevServices } from './dev-services';

const servicesPromise = createDevServices();

function DevRoot(): ReactNode {
  const services = use(servicesPromise);
  return (
    <SafeAreaProvider>
      <AppRoot services={services} />
      <DevOverlay isSampleText={services.generator instanceof FakeGenerator} />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevRoot);
