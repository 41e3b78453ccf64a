import { fingerprintOf, foldText, LIMITS, UNSPACED_SCRIPTS, type Echo, type SceneCard } from '@growth-journal/contract';
import { getRecords, type Reader } from './store';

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

/**
 * Notes where a card's wording repeats words of the given moments. It is done whenever the wording is written,
 * because once a moment has been deleted and purged there is nothing left to compare with.
 */
export async function echoesIn(
  db: Reader,
  card: Pick<SceneCard, 'title' | 'mentalLoop' | 'newPath' | 'echoes'>,
  momentIds: readonly string[],
): Promise<Echo[]> {
  const own = new Set([card.title, card.mentalLoop, card.newPath].flatMap(runsOf).map((run) => run.fingerprint));
  const moments = await getRecords(db, 'moment', [...momentIds, ...card.echoes.map(({ momentId }) => momentId)]);
  const found = moments.flatMap(({ id, text }) =>
    runsOf(text).map(({ fingerprint }) => ({ momentId: id, fingerprint })),
  );
  const echoes = [...found, ...card.echoes].filter(({ fingerprint }) => own.has(fingerprint));
  const distinct = new Map(echoes.map((echo) => [echo.momentId + echo.fingerprint, echo]));
  return [...distinct.values()].slice(-LIMITS.cardEvidence);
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
