import { createStore, type StoreApi } from 'zustand/vanilla';

import { isFulfilled } from '@/lib/is-fulfilled';
import { createSerialQueue } from '@/lib/serial-queue';
import type { LoadMarkerRepository } from '@/repositories/load-marker-repository';
import type { AppStateStatus } from '@/services/app-lifecycle';
import { type Generator, GeneratorError } from '@/services/generator';
import type { ModelFile } from '@/services/model-file';

import type { GenerationQueue } from './generation-queue';

const LOAD_ERROR_CODES = [
  'outOfMemory',
  'insufficientStorage',
  'modelMissing',
  'modelDamaged',
] as const;

export type ModelError = (typeof LOAD_ERROR_CODES)[number] | 'engineError' | 'killedDuringLoad';

interface ModelState {
  status: 'preparing' | 'loading' | 'ready' | 'failed';
  /** Set exactly when `status` is `failed`. */
  error: ModelError | null;
  /** Loads the model, unless the system killed the app during the previous load. */
  startModel(): Promise<void>;
  retryLoad(): void;
  handleAppState(appState: AppStateStatus): void;
  /** Evaluates the prompt prefix ahead of Generate, if the engine has nothing else to do. */
  prefillPrompt(userText: string): void;
}

export type ModelStore = StoreApi<ModelState>;

interface Dependencies {
  generator: Generator;
  modelFile: ModelFile;
  queue: GenerationQueue;
  loadMarker: LoadMarkerRepository;
}

function getModelError(error: unknown): ModelError {
  const code = error instanceof GeneratorError ? error.code : null;
  return LOAD_ERROR_CODES.find((candidate) => candidate === code) ?? 'engineError';
}

export function createModelStore({
  generator,
  modelFile,
  queue,
  loadMarker,
}: Dependencies): ModelStore {
  const runSerially = createSerialQueue();
  let appState: AppStateStatus = 'active';
  let isStarted = false;
  let isEngineLoading = false;
  /** Incremented by every load and unload request. A load that was superseded changes no state. */
  let requestId = 0;

  /** A marker that cannot be written costs only the kill detection, so it never blocks a load. */
  function updateLoadMarker(): Promise<boolean> {
    const isMarked = isEngineLoading && appState === 'active';
    return isFulfilled(isMarked ? loadMarker.write(true) : loadMarker.remove());
  }

  async function loadEngine(isCurrent: () => boolean): Promise<void> {
    isEngineLoading = true;
    try {
      await updateLoadMarker();
      if (isCurrent()) await generator.load();
    } finally {
      isEngineLoading = false;
      await updateLoadMarker();
    }
  }

  return createStore<ModelState>((set, get) => {
    async function runLoad(isCurrent: () => boolean): Promise<void> {
      try {
        if (isCurrent()) await modelFile.prepare();
        if (!isCurrent()) return;
        set({ status: 'loading' });
        await loadEngine(isCurrent);
        if (!isCurrent()) return;
        set({ status: 'ready' });
        queue.resume();
        get().prefillPrompt('');
      } catch (error) {
        if (isCurrent()) set({ status: 'failed', error: getModelError(error) });
      }
    }

    function requestLoad(): void {
      if (appState === 'background') return;
      const loadRequestId = ++requestId;
      set({ status: 'preparing', error: null });
      void runSerially(() => runLoad(() => loadRequestId === requestId));
    }

    function requestUnload(): void {
      requestId += 1;
      queue.pause();
      set({ status: 'loading', error: null });
      // Not queued here: `generator` orders its own calls, and the next stores may share it.
      void isFulfilled(generator.unload());
    }

    return {
      status: 'loading',
      error: null,
      async startModel() {
        const isMarkerPresent = await loadMarker.read().catch(() => null);
        isStarted = true;
        if (isMarkerPresent) set({ status: 'failed', error: 'killedDuringLoad' });
        else requestLoad();
      },
      retryLoad() {
        if (get().status === 'failed') requestLoad();
      },
      handleAppState(nextAppState) {
        const wasInBackground = appState === 'background';
        appState = nextAppState;
        if (isEngineLoading) void updateLoadMarker();
        if (!isStarted || get().error === 'killedDuringLoad') return;
        if (appState === 'background') requestUnload();
        else if (wasInBackground) requestLoad();
      },
      prefillPrompt(userText) {
        // A failed prefill only means that `generate` evaluates the whole prompt.
        if (get().status === 'ready' && queue.isIdle()) {
          void isFulfilled(generator.prefillPrompt(userText));
        }
      },
    };
  });
}
