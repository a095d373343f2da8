import { describe, expect, it } from 'vitest';

import { containsTerms, createExcerpt, getSearchTerms } from './text-search';

const isMatch = (text: string, query: string) => containsTerms(text, getSearchTerms(query));

describe('containsTerms', () => {
  it.each([
    ['Café', 'CAFE'],
    ['cafe\u0301', 'caf\u00E9'],
    ['Bolívar', 'bolivar'],
    ['Straße', 'STRASSE'],
    ['Søren', 'soren'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['ΟΔΟΣ', 'οδόσ'],
    ['can’t', "can't"],
  ])('treats %s and %s as equal', (first, second) => {
    expect([isMatch(first, second), isMatch(second, first)]).toEqual([true, true]);
  });

  it('matches parts of words in any order', () => {
    expect(isMatch('my second slide', ' slid  sec ')).toBe(true);
  });

  it('requires every term', () => {
    expect(isMatch('my second slide', 'second sister')).toBe(false);
  });

  it('gives regular expression syntax no meaning', () => {
    expect([isMatch('plain', '.*'), isMatch('why (me)?', '(me)?')]).toEqual([false, true]);
  });

  it('matches everything for a blank query', () => {
    expect(isMatch('anything', ' ')).toBe(true);
  });
});

describe('createExcerpt', () => {
  const text = 'One two three four five six Café seven';

  it('starts four words before the match, in the original spelling', () => {
    expect(createExcerpt(text, ['cafe'])).toBe('…three four five six Café seven');
  });

  it.each([[['two']], [['absent']], [[]]])('starts at the first word for the terms %j', (terms) => {
    expect(createExcerpt(text, terms)).toBe(text);
  });
});
