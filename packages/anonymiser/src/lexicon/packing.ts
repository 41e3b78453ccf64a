// Front coding: each word of a sorted list is a digit, the letters it shares with the word before, then the rest.
const MOST_SHARED = 9;
// The lists have no capitals, so A to Z stand for the runs that are commonest after that.
const RUNS = 'ing ed s4 s3 er on s5 en es an ti st ly s6 al s2 e9 e4 in e5 e3 a3 a4 ic s7 ar'.split(' ');
const CAPITAL_A = 65;

export function pack(words: readonly string[]): string {
  const frontCoded = [...new Set(words)]
    .sort()
    .map((word, index, sorted) => {
      const previous = sorted[index - 1] ?? '';
      let shared = 0;
      while (shared < MOST_SHARED && word[shared] === previous[shared]) shared += 1;
      return shared + word.slice(shared);
    })
    .join('');
  return RUNS.reduce((text, run, index) => text.replaceAll(run, String.fromCharCode(CAPITAL_A + index)), frontCoded);
}

export function unpack(packed: string): Set<string> {
  const frontCoded = RUNS.reduce(
    (text, run, index) => text.replaceAll(String.fromCharCode(CAPITAL_A + index), run),
    packed,
  );
  const words = new Set<string>();
  let word = '';
  for (const entry of frontCoded.match(/\d\D+/g) ?? []) {
    word = word.slice(0, Number(entry[0])) + entry.slice(1);
    words.add(word);
  }
  return words;
}

/** A list written in source, separated by white space. */
export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}
