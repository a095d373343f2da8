import type { Perspective, SubmissionRecord } from './submission';
import { createPreview } from './text-preview';
import { containsTerms, createExcerpt, getSearchTerms } from './text-search';

const PREVIEW_LENGTH = 60;

export interface HistoryFilter {
  query: string;
  isBookmarkedOnly: boolean;
}

export const EMPTY_FILTER: HistoryFilter = { query: '', isBookmarkedOnly: false };

export interface HistoryRow {
  id: string;
  submissionId: string;
  createdAt: string;
  preview: string;
  personaIds: string[];
  hasBookmark: boolean;
  /** The perspective that matched the filter. The row opens at this card. */
  match: { order: number; personaId: string; excerpt: string } | null;
}

export function isFilterActive({ query, isBookmarkedOnly }: HistoryFilter): boolean {
  return isBookmarkedOnly || query.trim() !== '';
}

/** Returns one row per matching bookmark if `isBookmarkedOnly`, otherwise at most one row. */
export function createHistoryRows(record: SubmissionRecord, filter: HistoryFilter): HistoryRow[] {
  const { submission, perspectives } = record;
  const terms = getSearchTerms(filter.query);
  const isEntryMatch = containsTerms(submission.text, terms);

  const createRow = (perspective?: Perspective): HistoryRow => ({
    id: perspective?.id ?? submission.id,
    submissionId: submission.id,
    createdAt: submission.createdAt,
    preview: createPreview(submission.text, PREVIEW_LENGTH),
    personaIds: submission.personaIds,
    hasBookmark: perspectives.some(({ isBookmarked }) => isBookmarked),
    match: perspective
      ? {
          order: perspective.order,
          personaId: perspective.personaId,
          excerpt: createExcerpt(perspective.text, terms),
        }
      : null,
  });

  if (filter.isBookmarkedOnly) {
    return perspectives
      .filter(
        ({ isBookmarked, text }) => isBookmarked && (isEntryMatch || containsTerms(text, terms)),
      )
      .map(createRow);
  }
  if (isEntryMatch) return [createRow()];
  const matchingPerspective = perspectives.find(({ text }) => containsTerms(text, terms));
  return matchingPerspective ? [createRow(matchingPerspective)] : [];
}

/**
 * Returns `rows`, newest first, with the rows of each submission in `records` recomputed. If
 * `records` affects no row, the result is `rows` itself, so that the list does not render again.
 */
export function mergeHistoryRows(
  rows: HistoryRow[],
  records: SubmissionRecord[],
  filter: HistoryFilter,
): HistoryRow[] {
  const submissionIds = new Set(records.map(({ submission }) => submission.id));
  const otherRows = rows.filter(({ submissionId }) => !submissionIds.has(submissionId));
  const newRows = records.flatMap((record) => createHistoryRows(record, filter));
  if (newRows.length === 0 && otherRows.length === rows.length) return rows;
  return [...otherRows, ...newRows].sort(compareNewestFirst);
}

function compareNewestFirst(first: HistoryRow, second: HistoryRow): number {
  if (first.createdAt === second.createdAt) return 0;
  return first.createdAt < second.createdAt ? 1 : -1;
}

export type HistoryItem =
  { type: 'heading'; id: string; title: string } | { type: 'row'; id: string; row: HistoryRow };

/** Returns `rows` with a heading before each run of rows that `formatGroup` labels alike. */
export function groupHistoryRows(
  rows: HistoryRow[],
  formatGroup: (date: Date) => string,
): HistoryItem[] {
  const items: HistoryItem[] = [];
  let currentTitle: string | null = null;
  for (const row of rows) {
    const title = formatGroup(new Date(row.createdAt));
    if (title !== currentTitle) items.push({ type: 'heading', id: title, title });
    items.push({ type: 'row', id: row.id, row });
    currentTitle = title;
  }
  return items;
}
