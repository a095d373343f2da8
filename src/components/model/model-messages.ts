import { formatBytes } from '@/lib/format';
import type { ModelError } from '@/stores/model-store';

export interface ModelMessage {
  title: string;
  description: string;
}

export const MODEL_STATUS_MESSAGES: Record<'preparing' | 'loading' | 'ready', ModelMessage> = {
  preparing: { title: 'Preparing the model', description: 'Setting up. You can start writing.' },
  loading: { title: 'Loading the model', description: 'Waking the voices. You can keep writing.' },
  ready: { title: 'Ready', description: 'Runs on this phone, even offline.' },
};

const REINSTALL_ADVICE =
  'Update Otherwise in your app store. Reinstalling also works, but erases your history.';

export function getModelErrorMessage(error: ModelError, missingBytes: number): ModelMessage {
  switch (error) {
    case 'outOfMemory':
      return {
        title: 'Close other apps and retry',
        description: 'There is not enough free memory to load the model.',
      };
    case 'insufficientStorage':
      return {
        title: 'Not enough storage',
        description:
          missingBytes > 0
            ? `Free up ${formatBytes(missingBytes)} on this phone, then retry.`
            : 'The model could not be set up. Check your free storage, then retry.',
      };
    case 'modelMissing':
      return { title: 'The model is missing', description: REINSTALL_ADVICE };
    case 'modelDamaged':
      return { title: 'The model is damaged', description: REINSTALL_ADVICE };
    case 'killedDuringLoad':
      return {
        title: 'Loading was cut short last time',
        description: 'Your phone may have run out of memory. Close other apps first.',
      };
    case 'engineError':
      return {
        title: 'The model could not start',
        description: 'Retry, or restart your phone if it keeps happening.',
      };
  }
}
