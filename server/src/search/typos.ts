const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const DIGITS = [...'0123456789'];
const MAX_CORRECTED_WORD_LENGTH = 30;

/** Returns the texts one deletion, insertion, substitution or transposition away from `word`. */
export function listSingleEdits(word: string): string[] {
  // A sequel's number is not a typo: "rocky 7" must not become "rocky 2".
  if (/^\d{1,2}$/.test(word) || word.length > MAX_CORRECTED_WORD_LENGTH) return [];
  const alphabet = /\d/.test(word) ? [...LETTERS, ...DIGITS] : LETTERS;

  const edits = new Set<string>();
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const character of alphabet) {
      edits.add(head + character + tail);
      edits.add(head + character + tail.slice(1));
    }
  }
  edits.delete(word);
  edits.delete('');
  return [...edits];
}

/** Returns each way to cut `word` in two, for a space that was left out or typed as a letter. */
export function listSplits(word: string): string[][] {
  const splits: string[][] = [];
  for (let index = 1; index < word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    splits.push([head, tail]);
    if (tail.length > 1) splits.push([head, tail.slice(1)]);
  }
  return splits;
}

/** Returns `words` with each adjacent pair joined in turn, for a space that was added. */
export function listJoins(words: string[]): string[][] {
  return words.slice(1).map((word, index) => words.toSpliced(index, 2, `${words[index]}${word}`));
}
