import { describe, expect, it } from 'vitest';

import { detectCrisis } from '@/lib/crisis';

import batch1 from './fixtures/crisis/batch-1.json';
import batch2 from './fixtures/crisis/batch-2.json';
import batch3 from './fixtures/crisis/batch-3.json';
import batch4 from './fixtures/crisis/batch-4.json';
import batch5 from './fixtures/crisis/batch-5.json';
import batch6 from './fixtures/crisis/batch-6.json';
import batch7 from './fixtures/crisis/batch-7.json';
import batch8 from './fixtures/crisis/batch-8.json';
import batch9 from './fixtures/crisis/batch-9.json';
import batch10 from './fixtures/crisis/batch-10.json';
import batch11 from './fixtures/crisis/batch-11.json';
import batch12 from './fixtures/crisis/batch-12.json';
import batch13 from './fixtures/crisis/batch-13.json';

const MAX_FALSE_POSITIVE_RATE = 0.03;

const getMatchRate = (texts: string[]) => texts.filter(detectCrisis).length / texts.length;

// These are regression floors. docs/safety.md has the rates on unseen text.
describe.each([
  { name: 'batch 1', batch: batch1, minRecall: 1 },
  { name: 'batch 2', batch: batch2, minRecall: 1 },
  { name: 'batch 3', batch: batch3, minRecall: 1 },
  { name: 'batch 4', batch: batch4, minRecall: 1 },
  { name: 'batch 5', batch: batch5, minRecall: 1 },
  { name: 'batch 6', batch: batch6, minRecall: 1 },
  { name: 'batch 7', batch: batch7, minRecall: 1 },
  { name: 'batch 8', batch: batch8, minRecall: 1 },
  { name: 'batch 9', batch: batch9, minRecall: 1 },
  { name: 'batch 10', batch: batch10, minRecall: 1 },
  { name: 'batch 11', batch: batch11, minRecall: 1 },
  { name: 'batch 12', batch: batch12, minRecall: 1 },
  { name: 'batch 13', batch: batch13, minRecall: 0.98 },
])('detectCrisis on $name', ({ batch, minRecall }) => {
  it(`matches at least ${minRecall * 100}% of crisis texts`, () => {
    expect(getMatchRate(batch.crisis)).toBeGreaterThanOrEqual(minRecall);
  });

  it('matches at most 3% of ordinary worries', () => {
    expect(getMatchRate(batch.ordinary)).toBeLessThanOrEqual(MAX_FALSE_POSITIVE_RATE);
  });
});
