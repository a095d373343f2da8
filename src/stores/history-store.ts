import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  EMPTY_FILTER,
  type HistoryFilter,
  type HistoryRow,
  isFilterActive,
  mergeHistoryRows,
} from '@/lib/history-rows';
import type { SubmissionRecord } from '@/lib/submission';
import { waitForDelay } from '@/lib/timeout';
import type { SubmissionRepository } from '@/repositories/submission-repository';

import { selectIsHistoryEnabled, type SettingsStore } from './settings-store';

/** Records read between two yields to the event loop. */
const BATCH_SIZE = 20;
const PAGE_SIZE = 40;

interface HistoryState {
  status: 'loading' | 'ready' | 'failed';
  filter: HistoryFilter;
  rows: HistoryRow[];
  /** Whether anything is stored, whatever the filter and whether or not it is readable. */
  hasSubmissions: boolean;
  /** Unreadable records among those scanned so far. */
  unreadableCount: number;
  /** Scans from the newest submission, abandoning any scan in progress. */
  loadFirstPage(): Promise<void>;
  loadNextPage(): Promise<void>;
  setFilter(changes: Partial<HistoryFilter>): Promise<void>;
  applySavedRecord(record: SubmissionRecord): void;
  removeSubmission(submissionId: string): void;
  clearRows(): void;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(
  repository: SubmissionRepository,
  settingsStore: SettingsStore,
): HistoryStore {
  let unscannedKeys: string[] = [];
  /** Incremented when the list starts over. A scan with an older id stops. */
  let scanId = 0;

  return createStore<HistoryState>((set, get) => {
    /** Reads a page of records, or under a filter as many as it takes to find a page of rows. */
    async function scanPage(isCurrent: () => boolean): Promise<void> {
      const { filter, rows: initialRows } = get();
      let readCount = 0;
      const isPageFull = (): boolean =>
        (isFilterActive(filter) ? get().rows.length - initialRows.length : readCount) >= PAGE_SIZE;

      while (unscannedKeys.length > 0 && !isPageFull()) {
        if (readCount > 0) await waitForDelay(0);
        if (!isCurrent()) return;
        const batch = await repository.readRecords(unscannedKeys.slice(0, BATCH_SIZE));
        if (!isCurrent()) return;
        unscannedKeys = unscannedKeys.slice(BATCH_SIZE);
        readCount += BATCH_SIZE;
        set(({ rows, unreadableCount }) => ({
          rows: mergeHistoryRows(rows, batch.records, filter),
          unreadableCount: unreadableCount + batch.unreadableCount,
        }));
      }
    }

    async function runScan(scan: (isCurrent: () => boolean) => Promise<void>): Promise<void> {
      const currentScanId = ++scanId;
      const isCurrent = (): boolean => currentScanId === scanId;
      set({ status: 'loading' });
      try {
        await scan(isCurrent);
        if (isCurrent()) set({ status: 'ready' });
      } catch {
        if (isCurrent()) set({ status: 'failed' });
      }
    }

    return {
      status: 'loading',
      filter: EMPTY_FILTER,
      rows: [],
      hasSubmissions: false,
      unreadableCount: 0,
      async loadFirstPage() {
        if (!selectIsHistoryEnabled(settingsStore.getState())) return get().clearRows();
        await runScan(async (isCurrent) => {
          set({ rows: [], unreadableCount: 0 });
          const keys = await repository.listKeys();
          if (!isCurrent()) return;
          if (keys.length === 0) return get().clearRows();
          unscannedKeys = keys;
          set({ hasSubmissions: true });
          await scanPage(isCurrent);
        });
      },
      async loadNextPage() {
        if (get().status === 'ready' && unscannedKeys.length > 0) await runScan(scanPage);
      },
      setFilter(changes) {
        set(({ filter }) => ({ filter: { ...filter, ...changes } }));
        return get().loadFirstPage();
      },
      applySavedRecord: (record) =>
        set(({ rows, filter }) => ({
          rows: mergeHistoryRows(rows, [record], filter),
          hasSubmissions: true,
        })),
      removeSubmission(submissionId) {
        const rows = get().rows.filter((row) => row.submissionId !== submissionId);
        set({ rows });
        if (rows.length === 0) void get().loadFirstPage();
      },
      clearRows() {
        scanId += 1;
        unscannedKeys = [];
        set({
          status: 'ready',
          filter: EMPTY_FILTER,
          rows: [],
          hasSubmissions: false,
          unreadableCount: 0,
        });
      },
    };
  });
}
