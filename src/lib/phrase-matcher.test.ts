import { describe, expect, it } from 'vitest';

import { createPhraseIndex } from './phrase-index';
import {
  containsPhrase,
  findMatchedLists,
  listMatchedTexts,
  removeExceptions,
} from './phrase-matcher';
import { createWordGraph } from './word-graph';

const indexPhrase = (phrase: string) =>
  createPhraseIndex([[phrase]], { fruit: ['pear', 'red plum'] });

describe('containsPhrase', () => {
  it.each([
    ['eat (one|a few) pears', 'I eat a few pears', true],
    ['eat (one|a few) pears', 'I eat pears', false],
    ['eat [ripe] pears', 'I eat pears', true],
    ['eat [ripe] pears', 'I eat ripe pears', true],
    ['one {fruit}', 'one red plum', true],
    ['one (fig|{fruit})', 'one pear', true],
    ['pear', 'spear pearl', false],
    ['eat pears', 'eat, really, pears', true],
    ['eat pears .', 'eat pears daily.', false],
    ["won't eat", 'I will not eat', true],
    ['anynumber pears', '12 pears', true],
    ['eat ... pears', 'eat pears', true],
    ['eat ... pears', 'eat some of those pears', true],
    ['eat ... pears', 'eat first. Buy pears', false],
    ['eat ... pears', `eat ${'lots '.repeat(8)}pears`, false],
  ])('evaluates "%s" on "%s" to %s', (phrase, text, expected) => {
    expect(containsPhrase(createWordGraph(text), indexPhrase(phrase))).toBe(expected);
  });
});

describe('findMatchedLists', () => {
  it('returns each list with a matching phrase, also if the lists share it', () => {
    const lists = [['ripe pear'], ['ripe fig'], ['plum', 'ripe pear']];
    const matchedLists = findMatchedLists(
      createWordGraph('a ripe pear'),
      createPhraseIndex(lists, {}),
    );
    expect([...matchedLists]).toEqual([lists[0], lists[2]]);
  });
});

describe('removeExceptions', () => {
  function listRemainingMatches(text: string) {
    const graph = createWordGraph(text);
    removeExceptions(graph, indexPhrase('pear tree'));
    return listMatchedTexts(graph, indexPhrase('(one|that) pear'));
  }

  it('cancels only the words that the exception covers', () => {
    expect(listRemainingMatches('one pear tree bore that pear')).toEqual(['that pear']);
  });

  it('does not span an unlisted comma', () => {
    expect(listRemainingMatches('one pear, tree')).toEqual(['one pear']);
  });
});
