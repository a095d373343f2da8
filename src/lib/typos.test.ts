import { describe, expect, it } from 'vitest';

import { listTypos } from './typos';

describe('listTypos', () => {
  it.each([
    ['a dropped letter', 'plnet'],
    ['a doubled letter', 'plannet'],
    ['two swapped letters', 'plaent'],
    ['an adjacent key', 'planrt'],
  ])('includes %s', (_, typo) => {
    expect(listTypos('planet')).toContain(typo);
  });

  it('keeps the first letter', () => {
    expect(listTypos('planet').filter((typo) => !typo.startsWith('p'))).toEqual([]);
  });

  it('excludes the word itself', () => {
    expect(listTypos('pollen')).not.toContain('pollen');
  });
});
