import { createStore, type StoreApi } from 'zustand/vanilla';

import { detectCrisis } from '@/lib/crisis';
import { getEntryError } from '@/lib/entry-validation';
import { isFulfilled } from '@/lib/is-fulfilled';
import type { DraftRepository } from '@/repositories/draft-repository';

import type { ModelStore } from './model-store';
import { selectIsHistoryEnabled, type SettingsStore } from './settings-store';
import type { ShowToast } from './toast-store';

export const TYPING_PAUSE_MS = 600;

interface DraftState {
  text: string;
  loadDraft(): Promise<void>;
  /** Saves `text` and prefills the prompt with it after the next typing pause. */
  setText(text: string): void;
  /** Empties the text on screen. The stored draft stays until `saveDraft`. */
  clearText(): void;
  /** Takes back the text of a submission whose failed save the user has already been told of. */
  restoreText(text: string): void;
  saveDraft(): Promise<void>;
  /** Saves now if `text` has unsaved changes, because timers stop in the background. */
  flushDraft(): void;
}

export type DraftStore = StoreApi<DraftState>;

interface Dependencies {
  repository: DraftRepository;
  settingsStore: SettingsStore;
  modelStore: ModelStore;
  showToast: ShowToast;
}

export function createDraftStore({
  repository,
  settingsStore,
  modelStore,
  showToast,
}: Dependencies): DraftStore {
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;
  let hasSaveFailed = false;

  function cancelPauseTimer(): void {
    clearTimeout(pauseTimer);
    pauseTimer = undefined;
  }

  const store = createStore<DraftState>((set, get) => ({
    text: '',
    async loadDraft() {
      try {
        set({ text: (await repository.read()) ?? '' });
      } catch {
        showToast({ code: 'draftReadFailed' });
      }
    },
    setText(text) {
      set({ text });
      cancelPauseTimer();
      pauseTimer = setTimeout(() => {
        get().flushDraft();
        prefillDraft();
      }, TYPING_PAUSE_MS);
    },
    clearText() {
      cancelPauseTimer();
      hasSaveFailed = false;
      set({ text: '' });
    },
    restoreText(text) {
      hasSaveFailed = true;
      set({ text });
    },
    async saveDraft() {
      if (!selectIsHistoryEnabled(settingsStore.getState())) return;
      const { text } = get();
      const isSaved = await isFulfilled(text === '' ? repository.remove() : repository.write(text));
      // One toast for a run of failures, instead of one at every typing pause.
      if (!isSaved && !hasSaveFailed) showToast({ code: 'draftSaveFailed' });
      hasSaveFailed = !isSaved;
    },
    flushDraft() {
      if (pauseTimer === undefined && !hasSaveFailed) return;
      cancelPauseTimer();
      void get().saveDraft();
    },
  }));

  function prefillDraft(): void {
    const userText = store.getState().text.trim();
    if (getEntryError(userText) === null && !detectCrisis(userText)) {
      modelStore.getState().prefillPrompt(userText);
    }
  }

  // A draft that was typed or restored while the model loaded gets no later typing pause.
  modelStore.subscribe(({ status }) => {
    if (status === 'ready' && pauseTimer === undefined) queueMicrotask(prefillDraft);
  });

  return store;
}
