// Weighs whether one word is a person: its class, its capital and its neighbours each add or take points.
import { GRAMMAR } from '../lexicon/vocabulary';
import { isDictionaryWord, isPlainWord, type WordClass } from '../lexicon/wordClass';
import type { Use } from '../text/sentences';
import { capitalPoints } from './capitals';
import { actsAsVerb, pointsAfter, pointsBefore } from './neighbours';

/** The points at which a word is hidden, and at which it is remembered as a person. */
export const LIKELY = 3;
export const SURE = 5;

const CLASS_POINTS: Record<WordClass, number> = {
  never: -Infinity,
  common: -3,
  place: -2,
  rare: -2,
  seldomName: -1,
  rareName: 0,
  month: 0,
  sometimesName: 0,
  coined: 0,
  oftenName: 1,
  typo: 1,
  short: 1,
  unknown: 3,
  name: 6,
};

/** `known` says that the profile, the journal or this text has already used the word as a person. */
export function pointsFor(use: Use, known: boolean): number {
  const { wordClass, word, previous, next } = use;
  if (wordClass === 'never') {
    // Somebody may be called An, or Mrs Holland.
    const titled = previous?.word.leads === 'title' && !word.leads && !GRAMMAR.has(word.key);
    return (known || titled) && word.shape === 'capital' && previous ? LIKELY : -Infinity;
  }
  if (wordClass === 'name') {
    // "la luz": the Spanish and German lists leave out every word that is also a name.
    const isNoun =
      use.sentence.language !== 'english' && word.shape === 'lower' && previous?.word.leads === 'determiner';
    return isNoun && !known ? 0 : CLASS_POINTS.name;
  }
  if (isDictionaryWord(wordClass)) {
    if (isPlainWord(wordClass) && word.shape !== 'capital' && !known) return -Infinity;
    if (actsAsVerb(use)) return -Infinity;
  } else if (known) return SURE;
  // "b/c" and "o.k." are not initials.
  if (word.key.length === 1 && word.shape === 'lower' && (use.clitic || use.gap !== 'space')) return -Infinity;

  const points = CLASS_POINTS[wordClass] + capitalPoints(use) + pointsBefore(use) + pointsAfter(use);
  if (!known) return points;
  if (!previous && !next) return LIKELY;
  return points + (word.shape === 'lower' || wordClass === 'month' ? 1 : 3);
}
