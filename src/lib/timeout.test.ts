import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { applyTimeout, waitForDelay } from './timeout';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const createError = () => new Error('timeout');

describe('applyTimeout', () => {
  it('resolves with the value and clears its timer', async () => {
    expect(await applyTimeout(Promise.resolve('value'), 100, createError)).toBe('value');
    expect(vi.getTimerCount()).toBe(0);
  });

  it('passes on a rejection', async () => {
    const result = applyTimeout(Promise.reject(new Error('failed')), 100, createError);
    await expect(result).rejects.toThrow('failed');
  });

  it('rejects after timeoutMs', async () => {
    const outcome = applyTimeout(waitForDelay(101), 100, createError).catch((error) => error);
    await vi.runAllTimersAsync();
    expect(await outcome).toEqual(createError());
  });
});
