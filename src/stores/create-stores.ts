import { createDraftRepository } from '@/repositories/draft-repository';
import { createEntitlementsRepository } from '@/repositories/entitlements-repository';
import { createLoadMarkerRepository } from '@/repositories/load-marker-repository';
import { createSettingsRepository } from '@/repositories/settings-repository';
import { createSubmissionRepository } from '@/repositories/submission-repository';
import type { Services } from '@/services/services';

import { type BillingStore, createBillingStore } from './billing-store';
import { createDeletionActions, type DeletionActions } from './deletion-actions';
import { createDraftStore, type DraftStore } from './draft-store';
import { createEntitlementsStore, type EntitlementsStore } from './entitlements-store';
import { createGenerationQueue } from './generation-queue';
import { createHistoryStore, type HistoryStore } from './history-store';
import { createLaunchStore, type LaunchStore } from './launch-store';
import { createLockStore, type LockStore } from './lock-store';
import { createModelStore, type ModelStore } from './model-store';
import { createRequestStore, type RequestStore } from './request-store';
import { createSettingsStore, type SettingsStore } from './settings-store';
import { createSubmissionStore, type SubmissionStore } from './submission-store';
import { createToastStore, type ToastStore } from './toast-store';

export interface DomainStores {
  billing: BillingStore;
  deletion: DeletionActions;
  draft: DraftStore;
  entitlements: EntitlementsStore;
  history: HistoryStore;
  lock: LockStore;
  model: ModelStore;
  request: RequestStore;
  settings: SettingsStore;
  submission: SubmissionStore;
  toast: ToastStore;
}

export interface Stores extends DomainStores {
  launch: LaunchStore;
}

/** Wires the stores to `services`. Nothing runs until `launch`'s `launchApp` is called. */
export function createStores(services: Services): Stores {
  const { authenticator, billing, device, generator, modelFile, storage } = services;
  const submissionRepository = createSubmissionRepository(storage);
  const draftRepository = createDraftRepository(storage);
  const queue = createGenerationQueue(generator, services.generationTimeoutMs);

  const toastStore = createToastStore();
  const { showToast } = toastStore.getState();
  const settingsStore = createSettingsStore(createSettingsRepository(storage), showToast);
  const entitlementsStore = createEntitlementsStore({
    repository: createEntitlementsRepository(storage),
    settingsStore,
    showToast,
  });
  const billingStore = createBillingStore({ billing, entitlementsStore, showToast });
  const modelStore = createModelStore({
    generator,
    modelFile,
    queue,
    loadMarker: createLoadMarkerRepository(storage),
  });
  const draftStore = createDraftStore({
    repository: draftRepository,
    settingsStore,
    modelStore,
    showToast,
  });
  const historyStore = createHistoryStore(submissionRepository, settingsStore);
  const submissionStore = createSubmissionStore({
    repository: submissionRepository,
    queue,
    settingsStore,
    historyStore,
    showToast,
  });

  const stores: DomainStores = {
    billing: billingStore,
    deletion: createDeletionActions({
      submissionRepository,
      draftRepository,
      draftStore,
      historyStore,
      settingsStore,
      submissionStore,
      showToast,
    }),
    draft: draftStore,
    entitlements: entitlementsStore,
    history: historyStore,
    lock: createLockStore({ authenticator, billingStore, settingsStore, showToast }),
    model: modelStore,
    request: createRequestStore({
      createUuid: device.createUuid,
      draftStore,
      entitlementsStore,
      settingsStore,
      submissionStore,
    }),
    settings: settingsStore,
    submission: submissionStore,
    toast: toastStore,
  };
  return { ...stores, launch: createLaunchStore(services, stores) };
}
