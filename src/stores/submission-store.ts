import { createStore, type StoreApi } from 'zustand/vanilla';

import { isFulfilled } from '@/lib/is-fulfilled';
import { getPersona } from '@/lib/persona-lookup';
import { createSerialQueue } from '@/lib/serial-queue';
import {
  isInProgress,
  markInterrupted,
  type Perspective,
  type SubmissionRecord,
  updatePerspective,
} from '@/lib/submission';
import type { SubmissionRepository } from '@/repositories/submission-repository';

import type { GenerationJob, GenerationQueue } from './generation-queue';
import type { HistoryStore } from './history-store';
import { selectIsHistoryEnabled, type SettingsStore } from './settings-store';
import type { ShowToast } from './toast-store';

interface SubmissionState {
  /** The records that were created or opened since launch. */
  recordsById: Record<string, SubmissionRecord>;
  /** The submission that the queue works on. */
  activeId: string | null;
  /** Text of the generating card. It is outside the record so that it is never stored. */
  streamingText: string;
  /** Replaces the active submission. Resolves with false if its first write failed. */
  startSubmission(record: SubmissionRecord): Promise<boolean>;
  retryPerspective(order: number): void;
  /** Changes the state only after the write has succeeded. */
  toggleBookmark(submissionId: string, order: number): Promise<void>;
  /** Resolves with whether the record exists, and rejects if storage cannot be read. */
  openRecord(submissionId: string): Promise<boolean>;
  /** Forgets a record and stops its generation, so that nothing writes it again. */
  discardRecord(submissionId: string): void;
  discardAllRecords(): void;
  leaveReader(): void;
}

export type SubmissionStore = StoreApi<SubmissionState>;

interface Dependencies {
  repository: SubmissionRepository;
  queue: GenerationQueue;
  settingsStore: SettingsStore;
  historyStore: HistoryStore;
  showToast: ShowToast;
}

export function selectActiveRecord(state: SubmissionState): SubmissionRecord | undefined {
  return state.activeId === null ? undefined : state.recordsById[state.activeId];
}

export function selectIsGenerating(state: SubmissionState): boolean {
  return selectActiveRecord(state)?.perspectives.some(isInProgress) ?? false;
}

export function createSubmissionStore({
  repository,
  queue,
  settingsStore,
  historyStore,
  showToast,
}: Dependencies): SubmissionStore {
  const isHistoryEnabled = (): boolean => selectIsHistoryEnabled(settingsStore.getState());
  /** Each save takes the record as it is when its turn comes, never an older snapshot. */
  const runSerially = createSerialQueue();
  /** Incremented by every discard. A read that spans one may have returned a deleted record. */
  let discardCount = 0;
  /** Limits a run of failed saves to one toast, instead of one for every card. */
  let failingSubmissionId: string | null = null;

  return createStore<SubmissionState>((set, get) => {
    function setRecord(record: SubmissionRecord): void {
      set(({ recordsById }) => ({
        recordsById: { ...recordsById, [record.submission.id]: record },
      }));
    }

    function changePerspective(id: string, order: number, changes: Partial<Perspective>): void {
      const record = get().recordsById[id];
      if (record) setRecord(updatePerspective(record, order, changes));
    }

    /** Returns undefined if the record was discarded or history is off. */
    function findStorableRecord(submissionId: string): SubmissionRecord | undefined {
      return isHistoryEnabled() ? get().recordsById[submissionId] : undefined;
    }

    async function writeRecord(record: SubmissionRecord): Promise<boolean> {
      const isSaved = await isFulfilled(repository.saveRecord(record));
      if (isSaved) historyStore.getState().applySavedRecord(record);

      return isSaved;
    }

    /** Resolves with false only if a write was attempted and failed. */
    function saveRecord(submissionId: string): Promise<boolean> {
      return runSerially(async () => {
        const record = findStorableRecord(submissionId);
        const isSaved = record ? await writeRecord(record) : true;
        if (!isSaved && failingSubmissionId !== submissionId)
          showToast({ code: 'submissionSaveFailed' });
        failingSubmissionId = isSaved ? null : submissionId;
        return isSaved;
      });
    }

    function createJob(userText: string, perspective: Perspective): GenerationJob {
      const { submissionId, order, personaId } = perspective;
      return {
        order,
        userText,
        systemPrompt: getPersona(personaId).systemPrompt,
        onText: (streamingText) => set({ streamingText }),
        onStateChange(state) {
          changePerspective(submissionId, order, state);
          set({ streamingText: '' });
          if (!isInProgress(state)) void saveRecord(submissionId);
        },
      };
    }

    function stopActiveSubmission(): void {
      queue.cancelJobs();
      const record = selectActiveRecord(get());
      if (record) setRecord(markInterrupted(record));
      set({ activeId: null, streamingText: '' });
    }

    return {
      recordsById: {},
      activeId: null,
      streamingText: '',
      startSubmission(record) {
        const { submission, perspectives } = record;
        stopActiveSubmission();
        setRecord(record);
        set({ activeId: submission.id });
        const isSaved = saveRecord(submission.id);
        queue.enqueueJobs(perspectives.map((card) => createJob(submission.text, card)));
        return isSaved;
      },
      retryPerspective(order) {
        const record = selectActiveRecord(get());
        const perspective = record?.perspectives[order];
        if (!record || perspective?.status !== 'failed') return;
        changePerspective(record.submission.id, order, { status: 'pending', error: null });
        queue.enqueueJobs([createJob(record.submission.text, perspective)]);
      },
      toggleBookmark: (submissionId, order) =>
        runSerially(async () => {
          const record = findStorableRecord(submissionId);
          const perspective = record?.perspectives[order];
          if (!record || perspective?.status !== 'done') return;
          const changes = { isBookmarked: !perspective.isBookmarked };
          const isSaved = await writeRecord(updatePerspective(record, order, changes));
          if (isSaved) changePerspective(submissionId, order, changes);
          else showToast({ code: 'submissionSaveFailed' });
        }),
      async openRecord(submissionId) {
        if (!isHistoryEnabled()) return false;
        if (Object.hasOwn(get().recordsById, submissionId)) return true;
        const initialDiscardCount = discardCount;
        const record = await repository.findRecord(submissionId);
        if (discardCount !== initialDiscardCount) return get().openRecord(submissionId);
        if (record) setRecord(record);
        return record !== null;
      },
      discardRecord(submissionId) {
        discardCount += 1;
        if (get().activeId === submissionId) stopActiveSubmission();
        const recordsById = { ...get().recordsById };
        delete recordsById[submissionId];
        set({ recordsById });
      },
      discardAllRecords() {
        discardCount += 1;
        stopActiveSubmission();
        set({ recordsById: {} });
      },
      leaveReader() {
        if (!isHistoryEnabled()) get().discardAllRecords();
      },
    };
  });
}
