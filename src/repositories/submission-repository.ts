import { createSerialQueue } from '@/lib/serial-queue';
import {
  markInterrupted,
  type Submission,
  type SubmissionRecord,
  submissionRecordSchema,
} from '@/lib/submission';
import type { KeyValueStorage } from '@/services/storage';

import { parseValue, serializeValue } from './stored-format';

const KEY_PREFIX = 'submission:';

export type SubmissionIdentity = Pick<Submission, 'id' | 'createdAt'>;

/**
 * One key per submission. Calls take effect in call order, so a save never overtakes a later
 * delete. A card that had not ended when it was saved is read back as interrupted.
 */
export interface SubmissionRepository {
  /** Returns the keys of all submissions, newest first, without reading a record. */
  listKeys(): Promise<string[]>;
  /** Rejects only if storage returns none of `keys`. */
  readRecords(keys: string[]): Promise<{ records: SubmissionRecord[]; unreadableCount: number }>;
  /** Resolves with null if the submission is absent or unreadable. */
  findRecord(submissionId: string): Promise<SubmissionRecord | null>;
  saveRecord(record: SubmissionRecord): Promise<void>;
  deleteRecord(submission: SubmissionIdentity): Promise<void>;
  /** Deletes unreadable records too. */
  deleteAllRecords(): Promise<void>;
}

function getKey({ id, createdAt }: SubmissionIdentity): string {
  return `${KEY_PREFIX}${createdAt}:${id}`;
}

function parseRecord(json: string): SubmissionRecord | null {
  try {
    return markInterrupted(parseValue(json, submissionRecordSchema));
  } catch {
    return null;
  }
}

export function createSubmissionRepository(storage: KeyValueStorage): SubmissionRepository {
  const runSerially = createSerialQueue();

  async function readKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  /** Returns null for each unreadable record, and nothing for one deleted since it was listed. */
  async function readBatch(keys: string[]): Promise<(SubmissionRecord | null)[]> {
    const entries = await storage.multiGet(keys);
    return entries.flatMap(([, json]) => (json === null ? [] : [parseRecord(json)]));
  }

  /** One failing key rejects a whole `multiGet`, and AsyncStorage merges concurrent ones. */
  async function readSeparately(keys: string[]): Promise<(SubmissionRecord | null)[]> {
    const results: (SubmissionRecord | null)[] = [];
    for (const key of keys) results.push(...(await readBatch([key]).catch(() => [null])));
    // Several keys that all fail mean that storage is down, which a retry may mend.
    if (keys.length > 1 && results.every((record) => record === null)) {
      throw new Error(`Storage returned no record for ${keys.length} keys`);
    }
    return results;
  }

  return {
    listKeys: () => runSerially(async () => (await readKeys()).sort().reverse()),
    readRecords: (keys) =>
      runSerially(async () => {
        const results = await readBatch(keys).catch(() => readSeparately(keys));
        const records = results.filter((record) => record !== null);
        return { records, unreadableCount: results.length - records.length };
      }),
    findRecord: (submissionId) =>
      runSerially(async () => {
        const key = (await readKeys()).find((candidate) => candidate.endsWith(`:${submissionId}`));
        const json = key === undefined ? null : await storage.getItem(key);
        return json === null ? null : parseRecord(json);
      }),
    saveRecord: (record) =>
      runSerially(() => storage.setItem(getKey(record.submission), serializeValue(record))),
    deleteRecord: (submission) => runSerially(() => storage.removeItem(getKey(submission))),
    deleteAllRecords: () => runSerially(async () => storage.multiRemove(await readKeys())),
  };
}
