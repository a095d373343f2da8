import { describe, expect, it } from 'vitest';

import { PERSONAS } from '@/data/personas';
import { isUnsafeOutput } from '@/lib/output-guard';

import { createSamplePerspective } from './sample-perspectives';

const USER_TEXT =
  'My boss called me useless, I forgot my tablets and my ADHD makes me feel stupid.';

describe('isUnsafeOutput on the sample perspectives', () => {
  it.each(PERSONAS.map(({ id }) => id))('passes every prefix of the %s sample', (personaId) => {
    const words = createSamplePerspective(personaId, USER_TEXT).split(' ');
    const prefixes = words.map((_, index) => words.slice(0, index + 1).join(' '));
    expect(prefixes.filter((prefix) => isUnsafeOutput(prefix, USER_TEXT))).toEqual([]);
  });
});
