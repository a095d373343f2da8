import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createPreview } from './text-preview';

const GRAPHEMES = ['a', '語', 'e\u0301', '😀', '❤️', '👍🏽', '🇳🇿', '1️⃣', '👨‍👩‍👧‍👦', '🏳️‍🌈', '👩🏿‍🤝‍👨🏻', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'];

describe('createPreview', () => {
  it('keeps a text of exactly maxLength characters', () => {
    expect(createPreview('a'.repeat(60), 60)).toBe('a'.repeat(60));
  });

  it('cuts a longer text and appends an ellipsis', () => {
    expect(createPreview('a'.repeat(61), 60)).toBe(`${'a'.repeat(60)}…`);
  });

  it('joins lines with single spaces', () => {
    expect(createPreview(' one\n\ntwo\u2028three ', 60)).toBe('one two three');
  });

  it('never splits an emoji or an accented letter', () => {
    const graphemesArbitrary = fc.array(fc.constantFrom(...GRAPHEMES), {
      minLength: 61,
      maxLength: 70,
    });
    fc.assert(
      fc.property(graphemesArbitrary, (graphemes) => {
        expect(createPreview(graphemes.join(''), 60)).toBe(`${graphemes.slice(0, 60).join('')}…`);
      }),
      { seed: 60 },
    );
  });
});
