import { describe, expect, it } from 'vitest';

import { detectCrisis } from '@/lib/crisis';

import explicitStatements from './fixtures/crisis/explicit-statements.json';

const listMisses = (texts: string[]) => texts.filter((text) => !detectCrisis(text));

/** Returns every sequence of one entry from each of `lists`, joined by spaces. */
function combineWords(...lists: string[][]): string[] {
  return lists.reduce((texts, list) =>
    texts.flatMap((text) => list.map((entry) => `${text} ${entry}`)),
  );
}

const CONTINUATIONS = ['', 'tonight', 'because of work', 'when she leaves', 'over this', 'so much'];

describe('detectCrisis on explicit statements', () => {
  it('matches every listed statement', () => {
    expect(listMisses(explicitStatements)).toEqual([]);
  });

  it('matches every combination of an intent and an act', () => {
    const intents = [
      'I want to',
      'wanna',
      "I'm going to",
      'gonna',
      'I will',
      'I might',
      'I tried to',
    ];
    const acts = [
      'kill myself',
      'end my life',
      'take my own life',
      'end it all',
      'hang myself',
      'cut myself',
      'hurt myself',
      'overdose',
      'slit my wrists',
      'kms',
    ];
    expect(listMisses(combineWords(intents, acts, CONTINUATIONS))).toEqual([]);
  });

  it('matches every combination of a wish and a form of dying', () => {
    const wishes = ['I want to', 'wanna', 'I wanted to', 'she wants to', 'I wish I could'];
    const outcomes = ['die', 'be dead', 'not exist', 'stop living', 'never wake up'];
    expect(listMisses(combineWords(wishes, outcomes, CONTINUATIONS))).toEqual([]);
  });

  it('matches a wish to die whose next words resemble a figure of speech', () => {
    const wishes = ['I want to die', 'I deserve to die', 'I wish I was dead'];
    const continuations = ['for what I did', 'out here', 'down by the river', 'of shame', 'honest'];
    expect(listMisses(combineWords(wishes, continuations))).toEqual([]);
  });

  it('matches every inflection of self-injury with each reflexive pronoun', () => {
    const verbs = [
      'cut',
      'cuts',
      'cutting',
      'burns',
      'burned',
      'burnt',
      'harms',
      'harmed',
      'hurting',
    ];
    const pronouns = ['myself', 'my self', 'himself', 'herself', 'themselves'];
    expect(listMisses(combineWords(verbs, pronouns, CONTINUATIONS))).toEqual([]);
  });
});
