const KEYBOARD_ROWS = 'qwertyuiop asdfghjkl zxcvbnm';

/**
 * Returns the spellings of `word` with one letter dropped, doubled, swapped with the next one or
 * replaced by an adjacent key of its QWERTY row. The first letter is kept, because changing it
 * often spells another word.
 */
export function listTypos(word: string): string[] {
  const typos = new Set<string>();
  for (let index = 1; index < word.length; index++) {
    const prefix = word.slice(0, index);
    const letter = word.charAt(index);
    const suffix = word.slice(index + 1);
    typos.add(prefix + suffix);
    typos.add(prefix + letter + letter + suffix);
    typos.add(prefix + suffix.charAt(0) + letter + suffix.slice(1));
    for (const key of listAdjacentKeys(letter)) typos.add(prefix + key + suffix);
  }
  typos.delete(word);
  return [...typos];
}

function listAdjacentKeys(letter: string): string[] {
  const index = KEYBOARD_ROWS.indexOf(letter);
  return [KEYBOARD_ROWS.charAt(index - 1), KEYBOARD_ROWS.charAt(index + 1)].filter((key) =>
    key.trim(),
  );
}
