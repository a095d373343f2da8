import { BUILT_IN_PERSONAS } from '@/data/personas';
import { createSubmissionRecord, type SubmissionRecord } from '@/lib/submission';
import { createSubmissionRepository } from '@/repositories/submission-repository';
import type { KeyValueStorage } from '@/services/storage';

import { createSamplePerspective } from './sample-perspectives';

export const SAMPLE_ENTRIES = [
  'I said “you too” when my manager wished me luck with the presentation, then forgot my second slide. It is 1 a.m. and I keep replaying her face.',
  'My sister has not answered since Sunday and I keep rereading my last message, looking for the word that must have come out wrong.',
  'Everyone from my course seems to have a plan and I am still working at the café, pretending that this was the plan all along.',
  'The landlord wants to “have a quick chat” and I have already packed the whole flat in my head, twice, and picked a new postcode.',
  'I laughed too loudly at a joke in the team meeting and the room went quiet, and now I hear that laugh every time I close my eyes.',
  'My oldest friend had a birthday dinner and I only found out from the photos. I keep zooming in to count the empty chairs.',
  'I sent the invoice with the wrong total, fixed it within five minutes, and still feel sure that the client thinks I cannot count.',
] as const;

const HOUR_MS = 60 * 60 * 1000;

interface SampleHistoryOptions {
  submissionCount: number;
  cardCount?: number;
  newestDate?: Date;
}

/** Returns a function that yields distinct, valid UUIDs in a fixed order. */
export function createUuidSequence(prefix = '00000000'): () => string {
  let count = 0;
  return () => `${prefix}-0000-4000-8000-${(count += 1).toString(16).padStart(12, '0')}`;
}

/** Returns finished submissions, newest first. Every third one has a bookmark on its second card. */
export function createSampleRecords({
  submissionCount,
  cardCount = 5,
  newestDate = new Date(),
}: SampleHistoryOptions): SubmissionRecord[] {
  const createUuid = createUuidSequence('5eed5eed');
  const personaIds = BUILT_IN_PERSONAS.map(({ id }) => id);
  const textsByEntry = SAMPLE_ENTRIES.map(
    (entry) => new Map(personaIds.map((id) => [id, createSamplePerspective(id, entry)])),
  );

  return Array.from({ length: submissionCount }, (_, index) => {
    const entryIndex = index % SAMPLE_ENTRIES.length;
    const startIndex = (4 + index * 3) % personaIds.length;
    const ageInHours = index < 8 ? index * index * 20 : 1000 + index * 5;
    const { submission, perspectives } = createSubmissionRecord(
      {
        text: SAMPLE_ENTRIES[entryIndex] ?? '',
        personaIds: [...personaIds, ...personaIds].slice(startIndex, startIndex + cardCount),
        mode: cardCount === 5 ? 'free' : 'pro',
      },
      new Date(newestDate.getTime() - ageInHours * HOUR_MS),
      createUuid,
    );
    return {
      submission,
      perspectives: perspectives.map((perspective) => ({
        ...perspective,
        status: 'done',
        text: textsByEntry[entryIndex]?.get(perspective.personaId) ?? '',
        isBookmarked: index % 3 === 0 && perspective.order === 1,
      })),
    };
  });
}

export async function seedHistory(
  storage: KeyValueStorage,
  options: SampleHistoryOptions,
): Promise<SubmissionRecord[]> {
  const repository = createSubmissionRepository(storage);
  const records = createSampleRecords(options);
  for (const record of records) await repository.saveRecord(record);
  return records;
}
