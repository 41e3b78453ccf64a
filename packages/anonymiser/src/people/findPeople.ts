import { isDictionaryWord, isPlainWord } from '../lexicon/wordClass';
import type { Use } from '../text/sentences';
import { LIKELY, pointsFor, SURE } from './evidence';
import { belongsWith, listNeighbour, startsWordPair } from './longerNames';

export type IsKnown = (key: string) => boolean;

interface People {
  /** The words that name somebody. */
  named: Set<Use>;
  /** Those of them that leave no doubt. */
  sure: Set<Use>;
}

/** "priyas birthday", once Priya is known. */
export function isBarePossessive({ word }: Use, isKnown: IsKnown): boolean {
  if (word.inEnglish === 'name' || isDictionaryWord(word.inEnglish)) return false;
  return word.key.endsWith('s') && isKnown(word.key.slice(0, -1));
}

/** A learned mistake would repeat in every entry, so a dictionary word needs a listing, a capital and a firm cue. */
function isSure({ word, wordClass }: Use, points: number): boolean {
  if (points < SURE || isPlainWord(wordClass) || word.key.length === 1) return false;
  if (isDictionaryWord(wordClass)) return word.shape === 'capital' && points > SURE;
  return word.shape === 'capital' || (wordClass !== 'coined' && wordClass !== 'typo');
}

function joinsName(use: Use, side: 'previous' | 'next', named: ReadonlySet<Use>, isKnown: IsKnown): boolean {
  const beside = use[side];
  if (beside && named.has(beside) && belongsWith(use, beside, named, isKnown)) return true;
  const listed = listNeighbour(use, side);
  if (!listed || !named.has(listed) || listed.word.shape !== use.word.shape) return false;
  const listPoints = use.word.shape === 'capital' && !use.previous ? 3 : 2;
  return pointsFor(use, isKnown(use.word.key)) + listPoints >= LIKELY;
}

function weigh(uses: readonly Use[], isKnown: IsKnown): People {
  const [named, sure] = [new Set<Use>(), new Set<Use>()];
  for (const use of uses) {
    const points = pointsFor(use, isKnown(use.word.key) || isBarePossessive(use, isKnown));
    if (points >= LIKELY || startsWordPair(use, isKnown)) named.add(use);
    if (isSure(use, points)) sure.add(use);
  }
  if (named.size > 0) {
    for (const use of uses) if (joinsName(use, 'previous', named, isKnown)) named.add(use);
    for (const use of [...uses].reverse()) if (joinsName(use, 'next', named, isKnown)) named.add(use);
  }
  return { named, sure };
}

/** Finds the people in a text. Somebody who is sure in one sentence counts as known in the others. */
export function findPeople(uses: readonly Use[], isKnown: IsKnown): People {
  const people = weigh(uses, isKnown);
  const fresh = new Set([...people.sure].map(({ word }) => word.key).filter((key) => !isKnown(key)));
  return fresh.size === 0 ? people : weigh(uses, (key) => fresh.has(key) || isKnown(key));
}

const LONGEST_TAG_WORDS = 4;

/** Words that may be names where the neighbours cannot tell: "Hope matters to you", or the tag "avoiding mark". */
export function doubtfulNames(uses: readonly Use[], wasHidden: IsKnown): Use[] {
  return uses.filter(({ word, wordClass }) =>
    word.shape === 'lower'
      ? uses.length <= LONGEST_TAG_WORDS && wasHidden(word.key)
      : wasHidden(word.key) || wordClass === 'oftenName' || wordClass === 'sometimesName',
  );
}
