import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { BUILT_IN_PERSONAS, PERSONAS } from '@/data/personas';
import { packIdSchema } from '@/data/voice-packs';

import {
  changeSelection,
  getPersonaPool,
  type SelectionCriteria,
  selectPersonas,
} from './persona-selection';

const SEED = 20;
const BUILT_IN_IDS = BUILT_IN_PERSONAS.map(({ id }) => id);
const FREE_CRITERIA = { isPro: false, packsOwned: [], selectedPersonaIds: [], isCrisis: false };

/** Returns a linear congruential generator of numbers in [0, 1). */
function createRandomNumbers(seed: number) {
  let state = seed >>> 0;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

function selectIds(criteria: Partial<SelectionCriteria>, getNumber = createRandomNumbers(SEED)) {
  return selectPersonas({ ...FREE_CRITERIA, ...criteria }, getNumber).map(({ id }) => id);
}

/** Runs `assertDraw` on draws for random criteria, of which `fixedCriteria` stay constant. */
function assertEveryDraw(
  fixedCriteria: Partial<SelectionCriteria>,
  assertDraw: (ids: string[], criteria: SelectionCriteria) => void,
) {
  const criteriaArbitrary = fc.record({
    isPro: fc.boolean(),
    isCrisis: fc.boolean(),
    packsOwned: fc.subarray(packIdSchema.options),
    selectedPersonaIds: fc.subarray(PERSONAS.map(({ id }) => id)),
  });
  fc.assert(
    fc.property(criteriaArbitrary, fc.integer(), (randomCriteria, seed) => {
      const criteria = { ...randomCriteria, ...fixedCriteria };
      assertDraw(selectIds(criteria, createRandomNumbers(seed)), criteria);
    }),
    { seed: SEED },
  );
}

/** Returns Pearson's statistic for the hypothesis that each built-in is equally likely at `index`. */
function getChiSquare(criteria: Partial<SelectionCriteria>, index: number) {
  const getNumber = createRandomNumbers(SEED);
  const ids = Array.from({ length: 4000 }, () => selectIds(criteria, getNumber)[index]);
  const expectedCount = ids.length / BUILT_IN_IDS.length;
  return BUILT_IN_IDS.map((id) => ids.filter((drawnId) => drawnId === id).length).reduce(
    (sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
}
/** For 19 degrees of freedom and p = 0.001. */
const CRITICAL_CHI_SQUARE = 43.82;

describe('selectPersonas', () => {
  it('draws 5 personas for a free user', () => {
    assertEveryDraw({ isPro: false }, (ids) => expect(ids).toHaveLength(5));
  });

  it('draws without replacement', () => {
    assertEveryDraw({}, (ids) => expect(new Set(ids).size).toBe(ids.length));
  });

  it('draws no figure of a pack that is not owned', () => {
    assertEveryDraw({}, (ids, { packsOwned }) => {
      const lockedPersonas = PERSONAS.filter(
        ({ packId }) => packId && !packsOwned.includes(packId),
      );
      expect(lockedPersonas.filter(({ id }) => ids.includes(id))).toEqual([]);
    });
  });

  it('draws only crisis-safe personas after a crisis match', () => {
    assertEveryDraw({ isCrisis: true }, (ids) => {
      expect(ids.length).toBeGreaterThan(0);
      expect(PERSONAS.filter(({ id, isCrisisSafe }) => !isCrisisSafe && ids.includes(id))).toEqual(
        [],
      );
    });
  });

  it.each([0, 1, 2, 3, 4])('draws uniformly at index %i for a free user', (index) => {
    expect(getChiSquare({}, index)).toBeLessThan(CRITICAL_CHI_SQUARE);
  });

  it.each([0, 10, 19])('shuffles uniformly at index %i for a Pro user', (index) => {
    expect(getChiSquare({ isPro: true }, index)).toBeLessThan(CRITICAL_CHI_SQUARE);
  });

  it("adds an owned pack to a free user's pool", () => {
    const getNumber = createRandomNumbers(SEED);
    const draws = Array.from({ length: 200 }, () =>
      selectIds({ packsOwned: ['creators'] }, getNumber),
    );
    expect(new Set(draws.flat()).size).toBe(25);
  });

  it("ignores a free user's selection", () => {
    expect(selectIds({ selectedPersonaIds: ['dog'] })).toEqual(selectIds({}));
  });

  it("intersects a Pro user's selection with the pool", () => {
    const ids = selectIds({ isPro: true, selectedPersonaIds: ['dog', 'mozart', 'cat', 'unknown'] });
    expect(ids.sort()).toEqual(['cat', 'dog']);
  });

  it.each([[[]], [['mozart']]])(
    'uses the whole pool for the selection %j',
    (selectedPersonaIds) => {
      expect(selectIds({ isPro: true, selectedPersonaIds }).sort()).toEqual(
        [...BUILT_IN_IDS].sort(),
      );
    },
  );

  it('uses the whole crisis pool when no selected persona is crisis-safe', () => {
    const ids = selectIds({ isPro: true, isCrisis: true, selectedPersonaIds: ['nihilist'] });
    expect(ids).toHaveLength(BUILT_IN_PERSONAS.filter(({ isCrisisSafe }) => isCrisisSafe).length);
  });
});

describe('changeSelection', () => {
  const pool = getPersonaPool([]);
  const deselectDog = { personaIds: ['dog'], isSelected: false };

  it('treats an empty selection as the whole pool', () => {
    expect(changeSelection(pool, [], deselectDog)).toEqual(
      BUILT_IN_IDS.filter((id) => id !== 'dog'),
    );
  });

  it('selects a group without duplicates', () => {
    const change = { personaIds: ['dog', 'cat'], isSelected: true };
    expect(changeSelection(pool, ['dog'], change)).toEqual(['dog', 'cat']);
  });

  it.each([[['dog']], [['dog', 'mozart']]])('refuses to deselect the last persona of %j', (ids) => {
    expect(changeSelection(pool, ids, deselectDog)).toBeNull();
  });

  it('keeps ids outside the pool', () => {
    expect(changeSelection(pool, ['mozart', 'dog', 'cat'], deselectDog)).toEqual(['mozart', 'cat']);
  });
});
