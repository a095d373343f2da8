import { describe, expect, it } from 'vitest';

import { countWords } from './word-count';

const WHITE_SPACE_CHARACTERS = Array.from({ length: 0x10000 }, (_, code) =>
  String.fromCharCode(code),
).filter((character) => /\p{White_Space}/u.test(character));
const SEPARATORS = [...WHITE_SPACE_CHARACTERS, '\u200B', '\uFEFF', '\r\n'].map((separator) => ({
  separator,
  name: [...separator].map((unit) => `U+${unit.charCodeAt(0).toString(16)}`).join(' '),
}));

describe('countWords', () => {
  it.each(SEPARATORS)('splits and trims on $name', ({ separator }) => {
    expect(countWords(['', 'one', 'two', '', 'three', ''].join(separator))).toBe(3);
  });

  it.each(['', WHITE_SPACE_CHARACTERS.join('')])('counts no word in blank text %#', (text) => {
    expect(countWords(text)).toBe(0);
  });

  it.each(['mother-in-law', 'can’t', 'wait...what', '👨‍👩‍👧', '—', 'soft\u00ADhyphen'])(
    'counts %s as one token',
    (text) => expect(countWords(text)).toBe(1),
  );
});
