import { splitWords } from './word-count';

// No rule here looks past the end of the current word, except the speaker label, which
// `isSpeakerLabelPrefix` covers. Cleaning more words therefore never changes the earlier ones.
const THINK_BLOCK_PATTERN = /<think>[\s\S]*?(?:<\/think>|$)/g;
const TAG_PATTERN = /<[/|]?[a-z_]+\|?>/gi;
const LINK_TARGET_PATTERN = /\]\([^\s)]*\)/g;
const INLINE_MARKUP_PATTERN = /[*`[\]]|~~/g;
const OUTER_UNDERSCORE_PATTERN = /\b_+|_+\b/g;
const LINE_MARKER_PATTERN = /^(?:(?:#+|>+|[-=]+|[+•]|\d{1,2}[.)])(?: |$))+/;

const GENERIC_SPEAKER_NAMES = ['assistant', 'character', 'reply', 'response'];

/** Removes think blocks, tags and Markdown. One space separates words, and one `\n` lines. */
export function removeMarkup(rawText: string): string {
  return rawText
    .replace(THINK_BLOCK_PATTERN, ' ')
    .replace(TAG_PATTERN, ' ')
    .replace(LINK_TARGET_PATTERN, '')
    .replace(INLINE_MARKUP_PATTERN, '')
    .replace(OUTER_UNDERSCORE_PATTERN, '')
    .split('\n')
    .map((line) => splitWords(line).join(' ').replace(LINE_MARKER_PATTERN, ''))
    .filter((line) => line !== '')
    .join('\n');
}

/** Returns the lower-case labels that a model may put before its reply, such as "the stoic:". */
function listSpeakerLabels(personaName: string): string[] {
  const bareName = personaName.toLowerCase().replace(/^(?:the|your) /, '');
  const personaNames = bareName ? [bareName, `the ${bareName}`, `your ${bareName}`] : [];
  return [...personaNames, ...GENERIC_SPEAKER_NAMES].flatMap((name) =>
    [':', '\n', ' —', ' –', ' -', ' says:', ' replies:'].map((suffix) => name + suffix),
  );
}

/** Whether further words could turn `text` into a speaker label. */
export function isSpeakerLabelPrefix(text: string, personaName: string): boolean {
  return listSpeakerLabels(personaName).some(
    (label) => label.startsWith(`${text.toLowerCase()} `) || label === `${text.toLowerCase()}\n`,
  );
}

export function removeSpeakerLabel(text: string, personaName: string): string {
  const label = listSpeakerLabels(personaName).find((candidate) =>
    text.toLowerCase().startsWith(candidate),
  );
  return label ? text.slice(label.length).trimStart() : text;
}
