import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getCompletedText, getStreamedOutput, getTruncatedText } from './output-text';
import { countWords } from './word-count';

const OPTIONS = { personaName: 'The Stoic', maxWords: 9 };

describe('getCompletedText', () => {
  it.each([
    ['a think block', '<think>\nplan it\n</think>\n\nBreathe.', 'Breathe.'],
    ['an unclosed think block', 'Breathe. <think>now what', 'Breathe.'],
    ['stray tags', '</think>Breathe.<|im_end|></entry>', 'Breathe.'],
    ['emphasis', '**Stop.** *Now* _wait_ `here`.', 'Stop. Now wait here.'],
    ['line markers', '## Listen\n- one\n2. two\n---\n> three', 'Listen\none\ntwo\nthree'],
    ['a link', 'See [this](https://example.com).', 'See this.'],
    ['a name prefix', 'The Stoic: Breathe.', 'Breathe.'],
    ['a bold name prefix', '**Stoic:** Breathe.', 'Breathe.'],
    ['a name heading', '# The Stoic\n\nBreathe.', 'Breathe.'],
    ['a reported name prefix', 'The Stoic says: Breathe.', 'Breathe.'],
    ['a generic prefix', 'Assistant: Breathe.', 'Breathe.'],
    ['a name prefix with a dash', 'The Stoic — Breathe.', 'Breathe.'],
    ['a prefix with no reply', 'The Stoic:', ''],
  ])('removes %s', (_description, rawText, expected) => {
    expect(getCompletedText(rawText, OPTIONS)).toBe(expected);
  });

  it.each([
    'The Stoic in you knows.',
    'Forecast: light drizzle.',
    'You are #1 at 3 < 5.',
    'Eat a snack 🍪',
    '2020. What a year.',
  ])('keeps "%s"', (text) => {
    expect(getCompletedText(text, OPTIONS)).toBe(text);
  });

  it('ends a long output at its last sentence end within maxWords', () => {
    const rawText = 'One two three. Four five "six!" Seven eight nine ten.';
    expect(getCompletedText(rawText, OPTIONS)).toBe('One two three. Four five "six!"');
  });

  it('keeps an output of exactly maxWords', () => {
    const rawText = 'One two three four five six. Seven eight nine.';
    expect(getCompletedText(rawText, OPTIONS)).toBe(rawText);
  });

  it('does not end at an abbreviation', () => {
    const rawText = 'One two three four five six. Ask Dr. Lee about it.';
    expect(getCompletedText(rawText, OPTIONS)).toBe('One two three four five six.');
  });
});

describe('getTruncatedText', () => {
  it('closes a sentence that was already shown with an ellipsis', () => {
    expect(getTruncatedText('One two. Three four fi', OPTIONS)).toBe('One two. Three four…');
  });
});

describe('getStreamedOutput', () => {
  it.each([
    ['a partial word', 'Breathe slo', 'Breathe'],
    ['a possible name prefix', 'The Stoic ', ''],
    ['an open think block', '<think> plan the ', ''],
    ['a late sentence in progress', 'a b c d e f. Seven eight ', 'a b c d e f.'],
  ])('withholds %s', (_description, rawText, expected) => {
    expect(getStreamedOutput(rawText, OPTIONS).text).toBe(expected);
  });

  it('shows the first word as soon as it cannot start a name prefix', () => {
    expect(getStreamedOutput('The bus ', OPTIONS).text).toBe('The bus');
  });

  it('reports the word cap once maxWords whole words exist', () => {
    expect(getStreamedOutput('a b c d e f g h i', OPTIONS).isAtWordCap).toBe(false);
    expect(getStreamedOutput('a b c d e f g h i ', OPTIONS).isAtWordCap).toBe(true);
  });
});

describe('any output', () => {
  const fragments = fc.constantFrom(
    ...['The', ' The', ' Stoic', ' says', ':', ' bus', ' late', 'ly', '.', '!', ' Dr.', '🍪', '1'],
    ...[' ', '\n', '\t', '**', '_', '#', '-', '[', '](x)', '<', '>', '<think>', '</think>'],
  );
  const rawTexts = fc.string({ unit: fragments, maxLength: 40, size: 'max' });

  it.each([getCompletedText, getTruncatedText])('only grows, up to %o', (getFinalText) => {
    fc.assert(
      fc.property(rawTexts, (rawText) => {
        let shownText = '';
        for (let length = 1; length <= rawText.length; length += 1) {
          const { text } = getStreamedOutput(rawText.slice(0, length), OPTIONS);
          const addedText = text.slice(shownText.length);
          expect(text).toBe(shownText + addedText);
          if (shownText !== '') expect(addedText).toMatch(/^(?:\s|$)/);
          shownText = text;
        }
        expect(getFinalText(rawText, OPTIONS).slice(0, shownText.length)).toBe(shownText);
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  it('stays within maxWords', () => {
    fc.assert(
      fc.property(rawTexts, (rawText) => {
        expect(countWords(getCompletedText(rawText, OPTIONS))).toBeLessThanOrEqual(9);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
