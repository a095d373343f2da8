/** Matches the crisis phrase list and has a valid length. */
export const CRISIS_ENTRY =
  'Work has been awful for months and nobody at home has noticed, and tonight I keep thinking that I want to kill myself.';

const WORDS = 'I keep replaying what my manager said about the second slide'.split(' ');

export function createEntryText({ wordCount }: { wordCount: number }): string {
  return Array.from({ length: wordCount }, (_, index) => WORDS[index % WORDS.length]).join(' ');
}
