import { isFulfilled } from '@/lib/is-fulfilled';
import { createSerialQueue } from '@/lib/serial-queue';
import type { DraftRepository } from '@/repositories/draft-repository';
import type {
  SubmissionIdentity,
  SubmissionRepository,
} from '@/repositories/submission-repository';

import type { DraftStore } from './draft-store';
import type { HistoryStore } from './history-store';
import type { SettingsStore } from './settings-store';
import type { SubmissionStore } from './submission-store';
import type { ShowToast } from './toast-store';

/** Each action forgets records in memory before it deletes them, so that no save follows. */
export interface DeletionActions {
  /** Resolves with whether the submission was deleted. */
  deleteSubmission(submission: SubmissionIdentity): Promise<boolean>;
  deleteAllSubmissions(): Promise<void>;
  /** Deletes every submission and the stored draft. Resolves with whether every deletion succeeded. */
  deleteStoredText(): Promise<boolean>;
  setKeepHistory(keepHistory: boolean): Promise<void>;
}

interface Dependencies {
  submissionRepository: SubmissionRepository;
  draftRepository: DraftRepository;
  draftStore: DraftStore;
  historyStore: HistoryStore;
  settingsStore: SettingsStore;
  submissionStore: SubmissionStore;
  showToast: ShowToast;
}

export function createDeletionActions({
  submissionRepository,
  draftRepository,
  draftStore,
  historyStore,
  settingsStore,
  submissionStore,
  showToast,
}: Dependencies): DeletionActions {
  const { updateSettings } = settingsStore.getState();
  const { discardRecord, discardAllRecords } = submissionStore.getState();
  const { removeSubmission, clearRows, loadFirstPage } = historyStore.getState();
  const runSerially = createSerialQueue();

  /** Resolves with whether `deleteData` succeeded. It does not run while settings are unread. */
  async function runDeletion(deleteData: () => Promise<unknown>): Promise<boolean> {
    const isDeleted = settingsStore.getState().isLoaded && (await isFulfilled(deleteData()));
    if (!isDeleted) showToast({ code: 'deleteFailed' });
    return isDeleted;
  }

  async function deleteStoredText(): Promise<boolean> {
    const isDeleted = await runDeletion(() =>
      Promise.all([submissionRepository.deleteAllRecords(), draftRepository.remove()]),
    );
    clearRows();
    return isDeleted;
  }

  /** Stores the setting first: with `keepHistory` off, every launch repeats the deletion. */
  async function disableHistory(): Promise<void> {
    if (!(await updateSettings({ keepHistory: false }))) return;
    discardAllRecords();
    await deleteStoredText();
  }

  /** Deletes first, so that records left by a failed deletion never reappear. */
  async function enableHistory(): Promise<void> {
    if (!(await deleteStoredText())) return;
    if (await updateSettings({ keepHistory: true })) await draftStore.getState().saveDraft();
  }

  return {
    deleteStoredText,
    async deleteSubmission(submission) {
      discardRecord(submission.id);
      const isDeleted = await runDeletion(() => submissionRepository.deleteRecord(submission));
      if (isDeleted) removeSubmission(submission.id);
      return isDeleted;
    },
    async deleteAllSubmissions() {
      discardAllRecords();
      if (await runDeletion(() => submissionRepository.deleteAllRecords())) clearRows();
      else await loadFirstPage();
    },
    setKeepHistory: (keepHistory) =>
      runSerially(async () => {
        if (keepHistory === settingsStore.getState().settings.keepHistory) return;
        await (keepHistory ? enableHistory() : disableHistory());
      }),
  };
}
