import { splitWords } from './word-count';

/**
 * One visible character: a flag or a code point, with its marks, skin tones, tags and joined
 * emoji. Hermes has no `Intl.Segmenter`.
 */
const GRAPHEME_PATTERN =
  /(?:[\u{1F1E6}-\u{1F1FF}]{2}|.)(?:\p{M}|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*/gu;

/** Returns the first `maxLength` visible characters on one line, with an ellipsis if cut. */
export function createPreview(text: string, maxLength: number): string {
  const line = splitWords(text).join(' ');
  const graphemes = line.match(GRAPHEME_PATTERN) ?? [];
  return graphemes.length <= maxLength ? line : `${graphemes.slice(0, maxLength).join('')}…`;
}
