import { fingerprintOf, foldText, UNSPACED_SCRIPTS, type Echo, type Moment } from '@growth-journal/contract';

const WORD = new RegExp(`[${UNSPACED_SCRIPTS}]|(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{M}\\p{N}'’])+`, 'gu');
const ECHO_WORDS = 3;

/** Every run of three words, as its fingerprint and its place in the text. */
function runsOf(text: string): { fingerprint: string; start: number; end: number }[] {
  const words = [...text.matchAll(WORD)];
  const keys = words.map(([word]) => foldText(word).replaceAll("'", ''));
  return words.slice(ECHO_WORDS - 1).map((last, index) => ({
    fingerprint: fingerprintOf(keys.slice(index, index + ECHO_WORDS).join(' ')),
    start: words[index]!.index,
    end: last.index + last[0].length,
  }));
}

/** Every run of words in a moment that a card could repeat. */
export function possibleEchoes({ id, text }: Pick<Moment, 'id' | 'text'>): Echo[] {
  return runsOf(text).map(({ fingerprint }) => ({ momentId: id, fingerprint }));
}

/**
 * For each run in a card's wording, the first candidate that holds it. One is enough: while that moment may be sent,
 * the words are no secret. It is noted when the wording is written, since a purged moment leaves nothing to compare with.
 */
export function echoesIn(wording: readonly string[], candidates: readonly Echo[]): Echo[] {
  const unplaced = new Set(wording.flatMap(runsOf).map(({ fingerprint }) => fingerprint));
  return candidates.filter(({ fingerprint }) => unplaced.delete(fingerprint));
}

/** The wording with an ellipsis in place of each of the echoes. */
export function withoutEchoes(wording: string, echoes: readonly Echo[]): string {
  const unwanted = new Set(echoes.map(({ fingerprint }) => fingerprint));
  let cleaned = '';
  let copiedTo = 0;
  for (const { fingerprint, start, end } of runsOf(wording)) {
    if (!unwanted.has(fingerprint)) continue;
    if (start >= copiedTo) cleaned += `${wording.slice(copiedTo, start)}…`;
    copiedTo = end;
  }
  return cleaned + wording.slice(copiedTo);
}
