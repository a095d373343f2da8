import { describe, expect, it } from 'vitest';

import {
  createHistoryRows,
  EMPTY_FILTER,
  groupHistoryRows,
  mergeHistoryRows,
} from './history-rows';
import { createSubmissionRecord, updatePerspective } from './submission';

function createRecord(day: number, text = 'My sister has not answered') {
  let idCount = 0;
  const record = createSubmissionRecord(
    { text, personaIds: ['dog', 'cat', 'poet'], mode: 'free' },
    new Date(2026, 2, day),
    () => `${day}-${idCount++}`,
  );
  return ['Take a walk', 'Take a nap', 'Naps rhyme with maps'].reduce(
    (result, cardText, order) =>
      updatePerspective(result, order, { status: 'done', text: cardText, isBookmarked: order > 0 }),
    record,
  );
}

const getMatchedOrders = (query: string, isBookmarkedOnly = false) =>
  createHistoryRows(createRecord(1), { query, isBookmarkedOnly }).map(
    ({ match }) => match?.order ?? null,
  );

describe('createHistoryRows', () => {
  it('previews 60 characters of the entry', () => {
    const [row] = createHistoryRows(createRecord(1, 'a'.repeat(80)), EMPTY_FILTER);
    expect(row?.preview).toBe(`${'a'.repeat(60)}…`);
  });

  it('names no card when the entry matches', () => {
    expect(getMatchedOrders('sister')).toEqual([null]);
  });

  it('names the first matching card', () => {
    expect(getMatchedOrders('nap')).toEqual([1]);
  });

  it('returns no row without a match', () => {
    expect(getMatchedOrders('landlord')).toEqual([]);
  });

  it.each([
    ['', [1, 2]],
    ['sister', [1, 2]],
    ['rhyme', [2]],
    ['walk', []],
  ])('returns a row for each bookmark that matches "%s"', (query, expectedOrders) => {
    expect(getMatchedOrders(query, true)).toEqual(expectedOrders);
  });
});

describe('mergeHistoryRows', () => {
  const rows = mergeHistoryRows([], [createRecord(1), createRecord(3)], EMPTY_FILTER);

  it('sorts newest first', () => {
    const mergedRows = mergeHistoryRows(rows, [createRecord(2)], EMPTY_FILTER);
    expect(mergedRows.map(({ id }) => id)).toEqual(['3-0', '2-0', '1-0']);
  });

  it('replaces the row of a known submission', () => {
    const mergedRows = mergeHistoryRows(rows, [createRecord(3, 'Changed')], EMPTY_FILTER);
    expect(mergedRows.map(({ preview }) => preview)).toEqual(['Changed', rows[1]?.preview]);
  });

  it('returns the same array when no row is added or removed', () => {
    const filter = { ...EMPTY_FILTER, query: 'landlord' };
    expect(mergeHistoryRows(rows, [createRecord(2)], filter)).toBe(rows);
  });
});

describe('groupHistoryRows', () => {
  it('puts one heading before each group', () => {
    const rows = mergeHistoryRows(
      [],
      [1, 2, 3].map((day) => createRecord(day)),
      EMPTY_FILTER,
    );
    const items = groupHistoryRows(rows, (date) => (date.getDate() === 3 ? 'New' : 'Old'));
    expect(items.map(({ id }) => id)).toEqual(['New', '3-0', 'Old', '2-0', '1-0']);
  });
});
