import { describe, expect, it } from 'vitest';

import { findPersona } from '@/data/personas';

import { getPersona } from './persona-lookup';

describe('getPersona', () => {
  it('returns a bundled persona', () => {
    expect(getPersona('stoic')).toBe(findPersona('stoic'));
  });

  it('returns a fallback for an id that this release does not bundle', () => {
    expect(getPersona('astronaut')).toMatchObject({ id: 'astronaut', name: 'Another Voice' });
  });
});
