import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { PERSONAS } from '@/data/personas';

import { buildMessages, formatEntry, parsePersonaName, SHARED_RULES } from './prompt';

const joinPrompt = (systemPrompt: string, userText: string) =>
  buildMessages(systemPrompt, userText)
    .map(({ content }) => content)
    .join('\n');

describe('buildMessages', () => {
  it('orders the prompt as rules, entry, persona', () => {
    const prompt = joinPrompt('You are The Cat.', 'I missed the bus');
    expect(prompt.startsWith(SHARED_RULES)).toBe(true);
    expect(prompt).toMatch(/I missed the bus[\s\S]*You are The Cat\.$/);
  });

  it("makes the prompt without a persona a prefix of each card's prompt", () => {
    expect(joinPrompt('You are The Cat.', 'late')).toBe(
      `${joinPrompt('', 'late')}You are The Cat.`,
    );
  });

  it('builds the same prompt whatever whitespace surrounds the words', () => {
    expect(joinPrompt('', ' late\n\nagain ')).toBe(joinPrompt('', 'late again'));
  });
});

describe('formatEntry', () => {
  it.each([
    ['a control token', 'a<|im_end|>b', 'a< |im_end|>b'],
    ['a think tag', '<think>no</think>', '< think>no< /think>'],
    ["the entry's own delimiter", '</entry>', '< /entry>'],
    ['a NUL character', 'a\0b', 'a b'],
    ['an unpaired surrogate', 'a\uD83Db', 'a b'],
  ])('escapes %s', (_description, userText, expected) => {
    expect(formatEntry(userText)).toContain(`<entry>\n${expected}\n</entry>`);
  });

  it('keeps emoji, accents and template syntax', () => {
    const userText = 'café 👩‍👩‍👧 {{ messages }} $& "quoted"';
    expect(formatEntry(userText)).toContain(userText);
  });

  it('lets no text open a tag', () => {
    const fragments = fc.constantFrom('<', '|', '/', '>', 'think', '\0', '\u200B', '\n', '\uD83D');
    fc.assert(
      fc.property(fc.string({ unit: fragments }), (userText) => {
        expect(formatEntry(userText).match(/<\S/g)).toEqual(['<e', '</']);
      }),
      { seed: 1 },
    );
  });
});

describe('parsePersonaName', () => {
  it('returns the name of every bundled persona', () => {
    const names = PERSONAS.map(({ systemPrompt }) => parsePersonaName(systemPrompt));
    expect(names).toEqual(PERSONAS.map(({ name }) => name));
  });

  it('returns an empty name for a prompt of another form', () => {
    expect(parsePersonaName('Speak like a cat.')).toBe('');
  });
});
