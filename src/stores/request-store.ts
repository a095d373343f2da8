import { createStore, type StoreApi } from 'zustand/vanilla';

import { detectCrisis } from '@/lib/crisis';
import { getEntryError } from '@/lib/entry-validation';
import { selectPersonas } from '@/lib/persona-selection';
import { createSubmissionRecord } from '@/lib/submission';

import type { DraftStore } from './draft-store';
import type { EntitlementsStore } from './entitlements-store';
import type { SettingsStore } from './settings-store';
import type { SubmissionStore } from './submission-store';

/** `rerunAll` ignores the Picker's selection. */
export type SubmissionRequest =
  { kind: 'draft' } | { kind: 'rerun' | 'rerunAll'; userText: string };

type RequestResult = 'started' | 'crisis' | 'invalid';

interface RequestState {
  /** The request that waits behind the crisis card. */
  crisisRequest: SubmissionRequest | null;
  submitRequest(request: SubmissionRequest): RequestResult;
  /** Starts the waiting request, and returns whether there was a valid one. */
  confirmCrisisRequest(): boolean;
  cancelCrisisRequest(): void;
}

/** Turns Generate and Run again into a submission: validation, crisis check, persona selection. */
export type RequestStore = StoreApi<RequestState>;

interface Dependencies {
  createUuid: () => string;
  draftStore: DraftStore;
  entitlementsStore: EntitlementsStore;
  settingsStore: SettingsStore;
  submissionStore: SubmissionStore;
}

export function createRequestStore({
  createUuid,
  draftStore,
  entitlementsStore,
  settingsStore,
  submissionStore,
}: Dependencies): RequestStore {
  function getUserText(request: SubmissionRequest): string {
    return (request.kind === 'draft' ? draftStore.getState().text : request.userText).trim();
  }

  async function startRequest(request: SubmissionRequest): Promise<void> {
    const text = getUserText(request);
    const { pro: isPro, packsOwned } = entitlementsStore.getState().entitlements;
    const selectedPersonaIds =
      request.kind === 'rerunAll' ? [] : settingsStore.getState().settings.selectedPersonaIds;
    const personaIds = selectPersonas(
      { isPro, packsOwned, selectedPersonaIds, isCrisis: detectCrisis(text) },
      Math.random,
    ).map(({ id }) => id);
    const mode = isPro ? 'pro' : 'free';
    const record = createSubmissionRecord({ text, personaIds, mode }, new Date(), createUuid);

    const isSaved = submissionStore.getState().startSubmission(record);
    if (request.kind !== 'draft') return;
    draftStore.getState().clearText();
    // The stored draft is the only durable copy of the text until the submission is saved.
    if (!(await isSaved) && draftStore.getState().text === '')
      draftStore.getState().restoreText(text);
    await draftStore.getState().saveDraft();
  }

  return createStore<RequestState>((set, get) => ({
    crisisRequest: null,
    submitRequest(request) {
      const userText = getUserText(request);
      if (getEntryError(userText) !== null) return 'invalid';
      if (detectCrisis(userText)) {
        set({ crisisRequest: request });
        return 'crisis';
      }
      void startRequest(request);
      return 'started';
    },
    confirmCrisisRequest() {
      const { crisisRequest } = get();
      if (!crisisRequest || getEntryError(getUserText(crisisRequest)) !== null) return false;
      set({ crisisRequest: null });
      void startRequest(crisisRequest);
      return true;
    },
    cancelCrisisRequest: () => set({ crisisRequest: null }),
  }));
}
