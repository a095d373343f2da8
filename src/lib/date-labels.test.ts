import { afterEach, describe, expect, it, vi } from 'vitest';

import { createDateLabels, formatDateTime } from './date-labels';

afterEach(() => void vi.unstubAllEnvs());

const createLabels = (locale = 'en-GB') => createDateLabels(new Date('2026-03-14T00:05'), locale);

describe('formatGroup', () => {
  it.each([
    ['2026-03-15T10:00', 'Today'],
    ['2026-03-14T00:00', 'Today'],
    ['2026-03-13T23:59', 'Yesterday'],
    ['2026-03-13T00:00', 'Yesterday'],
    ['2026-03-12T23:59', 'Past week'],
    ['2026-03-08T00:00', 'Past week'],
    ['2026-03-07T23:59', 'March'],
    ['2025-12-31T23:59', 'December 2025'],
  ])('puts %s under %s', (localTime, expectedGroup) => {
    expect(createLabels().formatGroup(new Date(localTime))).toBe(expectedGroup);
  });

  it('separates the same month of two years', () => {
    const dates = [new Date('2026-03-01T12:00'), new Date('2025-03-01T12:00')];
    expect(dates.map(createLabels().formatGroup)).toEqual(['March', 'March 2025']);
  });

  it('counts calendar days across a daylight saving change', () => {
    vi.stubEnv('TZ', 'America/New_York');
    const { formatGroup } = createDateLabels(new Date('2026-03-09T00:00:00-04:00'), 'en-US');
    expect(formatGroup(new Date('2026-03-08T00:30:00-05:00'))).toBe('Yesterday');
  });
});

describe('date formats', () => {
  it.each([
    ['2026-03-13T21:30', 'en-GB', '21:30'],
    ['2026-03-12T21:30', 'en-GB', '12 Mar'],
    ['2026-03-12T21:30', 'en-US', 'Mar 12'],
  ])('formats the row of %s in %s as %s', (localTime, locale, expectedLabel) => {
    expect(createLabels(locale).formatDate(new Date(localTime))).toBe(expectedLabel);
  });

  it('formats a full date with its time', () => {
    expect(formatDateTime(new Date('2026-03-12T21:30'), 'en-GB')).toBe('12 Mar 2026, 21:30');
  });
});
