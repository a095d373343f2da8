import { z } from 'zod';

import { countWords } from './word-count';

const perspectiveErrorSchema = z.enum([
  'timeout',
  'emptyOutput',
  'engineError',
  'unsafeOutput',
  'interrupted',
]);

const perspectiveSchema = z.object({
  id: z.uuid(),
  submissionId: z.uuid(),
  personaId: z.string(),
  order: z.int().nonnegative(),
  text: z.string(),
  status: z.enum(['pending', 'generating', 'done', 'failed']),
  error: perspectiveErrorSchema.nullable(),
  isBookmarked: z.boolean(),
});

const submissionSchema = z.object({
  id: z.uuid(),
  text: z.string(),
  wordCount: z.int(),
  createdAt: z.iso.datetime(),
  personaIds: z.array(z.string()),
  mode: z.enum(['free', 'pro']),
});

export const submissionRecordSchema = z.object({
  submission: submissionSchema,
  perspectives: z.array(perspectiveSchema).min(1),
});

export type PerspectiveError = z.infer<typeof perspectiveErrorSchema>;
export type Perspective = z.infer<typeof perspectiveSchema>;
export type Submission = z.infer<typeof submissionSchema>;
/** A submission with its perspectives in card order. */
export type SubmissionRecord = z.infer<typeof submissionRecordSchema>;

export function isInProgress({ status }: Pick<Perspective, 'status'>): boolean {
  return status === 'pending' || status === 'generating';
}

/** Fails every perspective that has not ended, for a record that nothing is generating. */
export function markInterrupted(record: SubmissionRecord): SubmissionRecord {
  return {
    ...record,
    perspectives: record.perspectives.map((perspective) =>
      isInProgress(perspective)
        ? { ...perspective, status: 'failed', error: 'interrupted' }
        : perspective,
    ),
  };
}

export function updatePerspective(
  record: SubmissionRecord,
  order: number,
  changes: Partial<Perspective>,
): SubmissionRecord {
  return {
    ...record,
    perspectives: record.perspectives.map((perspective) =>
      perspective.order === order ? { ...perspective, ...changes } : perspective,
    ),
  };
}

/** Returns a new record with one pending perspective for each of `personaIds`. */
export function createSubmissionRecord(
  { text, personaIds, mode }: Pick<Submission, 'text' | 'personaIds' | 'mode'>,
  createdAt: Date,
  createUuid: () => string,
): SubmissionRecord {
  const submissionId = createUuid();
  return {
    submission: {
      id: submissionId,
      text,
      wordCount: countWords(text),
      createdAt: createdAt.toISOString(),
      personaIds,
      mode,
    },
    perspectives: personaIds.map((personaId, order) => ({
      id: createUuid(),
      submissionId,
      personaId,
      order,
      text: '',
      status: 'pending',
      error: null,
      isBookmarked: false,
    })),
  };
}
