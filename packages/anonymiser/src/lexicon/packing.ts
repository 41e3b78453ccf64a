// Front coding: each word of a sorted list is a digit, the letters it shares with the word before, then the rest.
const MOST_SHARED = 9;

export function pack(words: readonly string[]): string {
  return [...new Set(words)]
    .sort()
    .map((word, index, sorted) => {
      const previous = sorted[index - 1] ?? '';
      let shared = 0;
      while (shared < MOST_SHARED && word[shared] === previous[shared]) shared += 1;
      return shared + word.slice(shared);
    })
    .join('');
}

export function unpack(packed: string): Set<string> {
  const words = new Set<string>();
  let word = '';
  for (const entry of packed.match(/\d\D+/g) ?? []) {
    word = word.slice(0, Number(entry[0])) + entry.slice(1);
    words.add(word);
  }
  return words;
}

/** A list written in source, separated by white space. */
export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
