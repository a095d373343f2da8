import { describe, expect, it } from 'vitest';

import { getDragKind, getDragOffset, isTurnIntended } from './pager-rules';

const BOUNDS = {
  index: 2,
  pageCount: 6,
  canMoveBack: false,
  scrollEdges: { isAtTop: true, isAtBottom: true },
};
const AT_TOP = { isAtTop: true, isAtBottom: false };
const AT_BOTTOM = { isAtTop: false, isAtBottom: true };

describe('getDragKind', () => {
  it.each([
    ['turns forward', 0.3, {}, 'turn'],
    ['blocks a move back', -0.3, {}, 'blocked'],
    ['turns back with canMoveBack', -0.3, { canMoveBack: true }, 'turn'],
    ['stops at the first page without blocking', -0.3, { index: 0 }, 'edge'],
    ['stops at the last page', 0.3, { index: 5 }, 'edge'],
    ['scrolls down a long card before turning', 0.3, { scrollEdges: AT_TOP }, 'scroll'],
    ['scrolls up a long card before blocking', -0.3, { scrollEdges: AT_BOTTOM }, 'scroll'],
    ['turns from the end of a long card', 0.3, { scrollEdges: AT_BOTTOM }, 'turn'],
  ])('%s', (_title, distance, bounds, expectedKind) => {
    expect(getDragKind(distance, { ...BOUNDS, ...bounds })).toBe(expectedKind);
  });
});

describe('getDragOffset', () => {
  it('follows a turn for at most one page', () => {
    expect([-3, 0.4, 3].map((distance) => getDragOffset(distance, 'turn'))).toEqual([-1, 0.4, 1]);
  });

  it('does not move during a scroll', () => {
    expect(getDragOffset(0.4, 'scroll')).toBe(0);
  });

  it.each(['blocked', 'edge'] as const)('resists a drag of kind %s', (kind) => {
    expect(getDragOffset(-0.24, kind)).toBeCloseTo(-0.06);
    expect(getDragOffset(-1000, kind)).toBeCloseTo(-0.12);
  });
});

describe('isTurnIntended', () => {
  it.each([
    ['a long drag', 0.3, 0, true],
    ['a long drag back', -0.3, 0, true],
    ['a short fling', 0.05, 2, true],
    ['a short slow drag', 0.1, 0.1, false],
    ['a long drag that is flung back', 0.3, -2, false],
    ['no movement', 0, 5, false],
  ])('judges %s', (_title, distance, velocity, isExpected) => {
    expect(isTurnIntended(distance, velocity)).toBe(isExpected);
  });
});
