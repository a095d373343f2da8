import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-app-context';
import { useAppStore } from '@/hooks/use-app-store';

import { getModelErrorMessage } from './model-messages';

/** Shows why the model failed to load, with Retry. Renders nothing in any other state. */
export function ModelErrorNotice({ isEmbedded }: { isEmbedded?: boolean }): ReactNode {
  const { modelFile } = useServices();
  const error = useAppStore('model', (state) => state.error);
  const retryLoad = useAppStore('model', (state) => state.retryLoad);
  if (!error) return null;
  return (
    <Notice
      {...getModelErrorMessage(error, modelFile.getStorage().missingBytes)}
      isEmbedded={isEmbedded}
      action={{ label: 'Retry', onPress: retryLoad }}
    />
  );
}
