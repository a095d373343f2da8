import { describe, expect, it } from 'vitest';

import { countWords } from '@/lib/word-count';

import { BUILT_IN_PERSONAS, findPersona, PERSONAS } from './personas';

describe('BUILT_IN_PERSONAS', () => {
  it('lists the 20 personas in display order', () => {
    expect(BUILT_IN_PERSONAS.map(({ id }) => id)).toEqual([
      'comedian',
      'stoic',
      'therapist',
      'grandma',
      'dog',
      'nihilist',
      'five-year-old',
      'drill-sergeant',
      'optimist',
      'pirate',
      'knight',
      'forecaster',
      'commentator',
      'cat',
      'future-self',
      'founder',
      'zen-monk',
      'conspiracy-uncle',
      'poet',
      'alien',
    ]);
  });

  it('holds no persona of a pack', () => {
    expect(BUILT_IN_PERSONAS.filter(({ packId }) => packId !== null)).toEqual([]);
  });

  it('gives adjacent personas different accents', () => {
    const personasWithRepeatedAccent = BUILT_IN_PERSONAS.filter(
      ({ accent }, index) => accent === BUILT_IN_PERSONAS[index - 1]?.accent,
    );
    expect(personasWithRepeatedAccent).toEqual([]);
  });

  it('has at least 8 crisis-safe personas', () => {
    const crisisSafePersonas = BUILT_IN_PERSONAS.filter(({ isCrisisSafe }) => isCrisisSafe);
    expect(crisisSafePersonas.length).toBeGreaterThanOrEqual(8);
  });
});

describe('PERSONAS', () => {
  it('holds 40 personas', () => {
    expect(PERSONAS).toHaveLength(40);
  });

  it.each(['id', 'name', 'tagline', 'icon', 'systemPrompt'] as const)(
    'gives each persona a unique %s',
    (field) => {
      expect(new Set(PERSONAS.map((persona) => persona[field])).size).toBe(PERSONAS.length);
    },
  );

  it('limits each prompt to 60 words', () => {
    expect(PERSONAS.filter(({ systemPrompt }) => countWords(systemPrompt) > 60)).toEqual([]);
  });

  it("starts each prompt with the persona's name", () => {
    const personasWithoutIntroduction = PERSONAS.filter(
      ({ name, systemPrompt }) => !systemPrompt.startsWith(`You are ${name}. `),
    );
    expect(personasWithoutIntroduction).toEqual([]);
  });

  it.each([
    'comedian',
    'nihilist',
    'drill-sergeant',
    'conspiracy-uncle',
    'stoic',
    'joan-of-arc',
    'epicurus',
  ])('marks %s as not crisis-safe', (id) => {
    expect(findPersona(id)?.isCrisisSafe).toBe(false);
  });
});

describe('findPersona', () => {
  it('returns the persona with the given id', () => {
    expect(findPersona('hokusai')?.name).toBe('Hokusai');
  });

  it('returns undefined for an unknown id', () => {
    expect(findPersona('unknown')).toBeUndefined();
  });
});
