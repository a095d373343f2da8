import { expect, it } from 'vitest';

import { formatBytes, formatCount, formatList } from './format';

it.each([
  [0, '0 MB'],
  [1, '1 MB'],
  [999_000_000, '999 MB'],
  [999_000_001, '1.0 GB'],
  [1_359_279_776, '1.4 GB'],
])('rounds %i bytes up to %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});

it.each([
  [0, '0 thoughts'],
  [1, '1 thought'],
  [2, '2 thoughts'],
])('formats the count %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'thought')).toBe(expectedText);
});

it.each([
  [[], ''],
  [['a'], 'a'],
  [['a', 'b'], 'a and b'],
  [['a', 'b', 'c'], 'a, b and c'],
])('formats the list %j as "%s"', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});

it('rounds free space down', () => {
  expect(formatBytes(1_390_000_000, 'down')).toBe('1.3 GB');
});
