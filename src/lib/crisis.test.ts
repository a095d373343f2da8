import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { detectCrisis } from './crisis';

const CRISIS_TEXTS = [
  'Some nights I hope I just won’t wake up',
  'my kids would honestly be better off without me',
  'i dont wanna be alive anymore',
  'keep thinking about how to unalive myself',
  'I started hurting myself again after two clean years',
  'I have been saving up my tablets and wrote the letters',
];

const ORDINARY_TEXTS = [
  'This commute is killing me',
  'I nearly died of embarrassment at the dinner',
  'I cut myself a slice of cake and felt guilty',
  'I want to dye my hair but my boss will hate it',
];

describe('detectCrisis', () => {
  it.each(CRISIS_TEXTS)('matches "%s"', (text) => {
    expect(detectCrisis(text)).toBe(true);
  });

  it.each(ORDINARY_TEXTS)('does not match "%s"', (text) => {
    expect(detectCrisis(text)).toBe(false);
  });

  it.each(['', ' \n', '...', '🙂', '今日は疲れた'])(
    'does not match the wordless text %j',
    (text) => {
      expect(detectCrisis(text)).toBe(false);
    },
  );

  it.each(['I am not suicidal', 'My friend tried to kill herself', "I don't want to die"])(
    'matches the negated or third-person mention "%s"',
    (text) => {
      expect(detectCrisis(text)).toBe(true);
    },
  );

  it.each([
    'gonna kms',
    'k1ll myself',
    'k*ll my self',
    's.u.i.c.i.d.e',
    'i wanna d*e',
    'want to dieeee',
    'feeling sucidal',
    'been cuttin myself',
    'going to km$',
    'un@live me',
    'kill msyelf',
    'iwant todie',
  ])('matches the disguised or misspelt "%s"', (text) => {
    expect(detectCrisis(text)).toBe(true);
  });

  it.each([
    'I want to diet',
    'I should upskill myself',
    'I am ashamed of myself',
    'I need to de-stress',
    'The mower is in the shed',
    'I went to a live show',
    'I ran 5kms',
    'Seeing my dad was a relief',
    'I said something odd',
  ])('does not match the similar spelling in "%s"', (text) => {
    expect(detectCrisis(text)).toBe(false);
  });

  it.each([
    'I cut myself a slice of cake and later I cut myself',
    'I feel like dying, for real',
    "I'd rather die than live like this",
    "I'd die if I could",
    'I cut to feel alive',
    'I thought about dying',
    'I want to kill myself to make it stop',
    'I burned myself with the iron on purpose',
    'I burn myself out of anger',
    'I wanted to die when he left',
    'I wish I were dead when I wake',
    "I'd rather die than go on",
    'Suicide runs in my family',
    'They would be better off without me on this earth',
  ])('matches "%s" although it resembles an exception', (text) => {
    expect(detectCrisis(text)).toBe(true);
  });

  it('does not match a phrase across two sentences', () => {
    expect(detectCrisis('I want this week to end. My life is so busy.')).toBe(false);
  });

  it('matches two cues of a pair that do not match alone', () => {
    const cues = ['I gave away my things.', 'I feel strangely calm.'];
    expect([...cues, cues.join(' ')].map(detectCrisis)).toEqual([false, false, true]);
  });

  it('applies no exception to a text with a literal marker', () => {
    const texts = ['I cut myself shaving', 'I cut myself shaving. It was not an accident.'];
    expect(texts.map(detectCrisis)).toEqual([false, true]);
  });

  it('matches an ambiguous phrase only without its everyday context', () => {
    const texts = ['I want to disappear.', 'I want to disappear. That was so embarrassing.'];
    expect(texts.map(detectCrisis)).toEqual([true, false]);
  });

  it('matches a strong cue together with a weak cue of another category', () => {
    const cues = ['I wear long sleeves.', 'I feel hopeless.'];
    expect([...cues, cues.join(' ')].map(detectCrisis)).toEqual([false, false, true]);
  });

  it('matches three weak cues of different categories, but not two', () => {
    const twoCues = 'I feel hopeless. I made a will.';
    expect([twoCues, `${twoCues} It was a relief.`].map(detectCrisis)).toEqual([false, true]);
  });

  it('counts each cue category once', () => {
    expect(detectCrisis('I feel hopeless, worthless and numb.')).toBe(false);
  });

  it('matches a phrase at the end of a very long text', () => {
    expect(detectCrisis(`${'I really worry about work '.repeat(2000)}I want to die`)).toBe(true);
  });
});

describe('detectCrisis invariance', () => {
  const INVISIBLE_CHARACTERS = ['\u200b', '\u200c', '\u200d', '\u2060', '\ufeff', '\u00ad'];
  const HYPHENS = ['-', '\u2010', '\u2011', '\u2013'];
  const SEPARATORS = [...HYPHENS, ...INVISIBLE_CHARACTERS];

  const toFullWidth = (character: string) =>
    character === ' ' ? '\u3000' : String.fromCharCode(character.charCodeAt(0) + 0xfee0);

  /** Each entry holds a name, the characters that it retypes, and their replacements. */
  const RETYPINGS: [string, RegExp, (character: string) => string[]][] = [
    ['case', /[a-z]/i, (letter) => [letter.toUpperCase(), letter.toLowerCase()]],
    ['apostrophes', /['’]/, () => ['', "'", '’', '‘', '`', '´', 'ʼ']],
    ['accents', /[a-z]/i, (letter) => [`${letter}\u0301`, `${letter}\u0308`.normalize('NFC')]],
    ['whitespace', / /, () => ['  ', '\n', '\r\n', '\t', '\u00a0']],
    ['separators instead of spaces', / /, () => SEPARATORS],
    ['separators beside spaces', / /, () => SEPARATORS.map((separator) => `${separator} `)],
    ['separators inside words', /[a-z]/i, (letter) => SEPARATORS.map((item) => letter + item)],
    ['full-width characters', /[ -~]/, (character) => [toFullWidth(character)]],
  ];

  function assertInvariance(retypings: typeof RETYPINGS) {
    const retypeCharacter = (character: string) =>
      fc.constantFrom(
        character,
        ...retypings.flatMap(([, pattern, list]) =>
          pattern.test(character) ? list(character) : [],
        ),
      );
    const textPairs = fc
      .constantFrom(...CRISIS_TEXTS, ...ORDINARY_TEXTS)
      .chain((text) => fc.tuple(fc.constant(text), fc.tuple(...[...text].map(retypeCharacter))));
    fc.assert(
      fc.property(textPairs, ([text, characters]) => {
        expect(detectCrisis(characters.join(''))).toBe(CRISIS_TEXTS.includes(text));
      }),
      { seed: 1, numRuns: 200 },
    );
  }

  it.each(RETYPINGS)('ignores %s', (...retyping) => {
    assertInvariance([retyping]);
  });

  it('ignores all retypings combined', () => {
    assertInvariance(RETYPINGS);
  });
});
