import { describe, expect, it } from 'vitest';

import { createSerialQueue } from './serial-queue';
import { waitForDelay } from './timeout';

describe('createSerialQueue', () => {
  it('starts a task after the previous one has ended', async () => {
    const runSerially = createSerialQueue();
    const events: string[] = [];
    void runSerially(() => waitForDelay(1).then(() => events.push('first')));
    await runSerially(async () => events.push('second'));
    expect(events).toEqual(['first', 'second']);
  });

  it("passes a rejection to that task's caller alone", async () => {
    const runSerially = createSerialQueue();
    const results = await Promise.allSettled([
      runSerially(() => Promise.reject(new Error('failed'))),
      runSerially(async () => 'value'),
    ]);
    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'value' }]);
  });
});
