import type { Exchange } from '@growth-journal/anonymiser';
import { foldText, UNSPACED_SCRIPTS, type HiddenText, type SceneCard } from '@growth-journal/contract';
import { withdrawnTexts, type Reader } from '@growth-journal/journal';

const WORD = new RegExp(`[${UNSPACED_SCRIPTS}]|(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{M}\\p{N}'’])+`, 'gu');
const ECHO_WORDS = 3;

/** Every run of three words, as the run's key and its place in the text. */
function runsOf(text: string): { key: string; start: number; end: number }[] {
  const words = [...text.matchAll(WORD)];
  const keys = words.map(([word]) => foldText(word).replaceAll("'", ''));
  return words.slice(ECHO_WORDS - 1).map((last, index) => ({
    key: keys.slice(index, index + ECHO_WORDS).join(' '),
    start: words[index]!.index,
    end: last.index + last[0].length,
  }));
}

function withoutEchoes(wording: string, withdrawn: readonly string[]): string {
  const privateRuns = new Set(withdrawn.flatMap(runsOf).map(({ key }) => key));
  let cleaned = '';
  let copiedTo = 0;
  for (const { key, start, end } of runsOf(wording)) {
    if (!privateRuns.has(key)) continue;
    if (start >= copiedTo) cleaned += `${wording.slice(copiedTo, start)}…`;
    copiedTo = end;
  }
  return cleaned + wording.slice(copiedTo);
}

export function evidenceIds(card: SceneCard): string[] {
  return [...card.betterMomentIds, ...card.sourceMomentIds];
}

/** A card's wording, less whatever echoes a moment of its own that has since been kept from Endo or deleted. */
export async function outgoingCard(
  db: Reader,
  exchange: Exchange,
  card: SceneCard,
): Promise<Partial<Record<'title' | 'mentalLoop' | 'newPath', HiddenText>>> {
  const withdrawn = await withdrawnTexts(db, evidenceIds(card));
  // A purged moment leaves nothing to compare with, so none of the wording can be vouched for.
  if (!withdrawn.every((text) => text !== null)) return {};
  const send = (wording: string): HiddenText => exchange.hide(withoutEchoes(wording, withdrawn)).text;
  return { title: send(card.title), mentalLoop: send(card.mentalLoop), newPath: send(card.newPath) };
}
