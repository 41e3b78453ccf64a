// Weighs whether one word is a person: its class, its capital and its neighbours each add or take points.
import type { WordClass } from '../lexicon/wordClass';
import type { Sentence } from '../text/sentences';
import type { Token } from '../text/tokens';
import type { CueAfter, CueBefore } from './cues';

/** The points at which a word is hidden, and at which it is remembered as a person. */
export const LIKELY = 3;
export const SURE = 5;

const CLASS_POINTS: Record<WordClass, number> = {
  never: -Infinity,
  common: -3,
  rare: -2,
  seldomName: -1,
  month: 0,
  sometimesName: 0,
  coined: 0,
  oftenName: 1,
  typo: 1,
  short: 1,
  unknown: 3,
  name: 6,
};
const BEFORE_POINTS: Record<CueBefore, number> = {
  title: 4,
  relation: 3,
  socialVerb: 3,
  companion: 2,
  loose: 1,
  determiner: -3,
  subject: -3,
  timeOrPlace: -2,
};
const AFTER_POINTS: Record<CueAfter, number> = { personalVerb: 3, pastVerb: 2, origin: 2, link: 0, object: 0 };
const CAPITAL_POINTS = 3;
const HELPER_VERBS = new Set(['will', 'may', 'hope']);

export function classOf({ word }: Token, { language }: Sentence): WordClass {
  if (language !== 'english') return word.abroad;
  return word.inEnglish;
}

/** In the dictionary, so that only its use can make it a name. */
export function isDictionaryWord(wordClass: WordClass): boolean {
  return CLASS_POINTS[wordClass] <= 0 ? wordClass !== 'coined' : wordClass === 'oftenName';
}

/** The word before, if nothing but space lies between. */
function before(tokens: readonly Token[], at: number): Token | undefined {
  return tokens[at]?.gap === 'space' ? tokens[at - 1] : undefined;
}

export function after(tokens: readonly Token[], at: number): Token | undefined {
  const next = tokens[at + 1];
  return next?.gap === 'space' ? next : undefined;
}

/** An ordinary word with a capital inside a sentence, as in "started Morning Pages". */
function isTitleWord(token: Token | undefined): boolean {
  if (token?.word.shape !== 'capital' || token.gap === 'sentence') return false;
  return token.word.inEnglish === 'common' || token.word.inEnglish === 'rare';
}

function isFixedWordWithCapital(token: Token | undefined): boolean {
  return token?.word.shape === 'capital' && token.word.inEnglish === 'never' && !token.word.leads;
}

function capitalPoints(sentence: Sentence, at: number, token: Token, wordClass: WordClass): number {
  const { tokens, casing, language } = sentence;
  const { shape, key } = token.word;
  if (shape === 'upper') return casing !== 'shouting' && wordClass === 'unknown' && key.length <= 4 ? -2 : 0;
  if (shape !== 'capital') return 0;
  if (!isDictionaryWord(wordClass)) {
    if (at > 0) return CAPITAL_POINTS;
    return language === 'english' && wordClass !== 'coined' ? 1 : 0;
  }
  if (at === 0 || isTitleWord(before(tokens, at)) || isTitleWord(after(tokens, at))) return 0;
  // "Christmas Eve", "Future Me"
  if (CLASS_POINTS[wordClass] < 0 && [before(tokens, at), after(tokens, at)].some(isFixedWordWithCapital)) return 0;
  if (wordClass === 'month') return 1;
  if (casing === 'heading')
    return wordClass === 'oftenName' ? 2 : tokens[at - 1]?.word.shape === 'lower' && wordClass !== 'common' ? 1 : 0;
  // German gives every noun a capital.
  return language === 'german' && CLASS_POINTS[wordClass] < 0 ? -Infinity : CAPITAL_POINTS;
}

function pointsBefore(tokens: readonly Token[], at: number, token: Token): number {
  const previous = tokens[at - 1]?.word;
  if (!previous) return 0;
  if (token.gap === 'comma') return previous.leads === 'relation' && tokens[at + 1]?.gap !== 'space' ? 2 : 0;
  if (token.gap !== 'space') return 0;
  const earlier = before(tokens, at - 1)?.word;
  if (previous.key === 'and' && earlier?.key === 'me') return 3;
  if (previous.leads === 'relation' && previous.shape === 'capital' && token.word.shape === 'capital')
    return BEFORE_POINTS.title;
  if (previous.leads) return BEFORE_POINTS[previous.leads];
  return earlier?.leads === 'determiner' ? -1 : 0;
}

function pointsAfter(tokens: readonly Token[], at: number, token: Token): number {
  if (token.clitic) return 3;
  const next = after(tokens, at)?.word;
  const joined =
    next?.key === 'and' ? after(tokens, at + 1) : tokens[at + 1]?.gap === 'ampersand' ? tokens[at + 1] : undefined;
  if (joined?.word.key === 'i' || joined?.word.key === 'me') return at === 0 ? 3 : 1;
  if (joined?.word.key === 'her' || joined?.word.key === 'his') return 2;
  return next?.trails ? AFTER_POINTS[next.trails] : 0;
}

/** "Will I", "my sister will call", "Hope it rains" and "Mark the day". */
function actsAsVerb(tokens: readonly Token[], at: number, token: Token): boolean {
  const next = after(tokens, at)?.word;
  if (!next || (at > 0 && token.word.shape === 'capital')) return false;
  if (at === 0 && next.trails === 'object') return true;
  if (!HELPER_VERBS.has(token.word.key) || before(tokens, at)?.word.leads === 'socialVerb') return false;
  return (
    !next.trails ||
    next.trails === 'object' ||
    (next.inEnglish === 'never' && /^(?:always|never|just|still|finally)$/.test(next.key))
  );
}

/** `known` says that the profile, the journal or this text has already used the word as a person. */
export function pointsFor(sentence: Sentence, at: number, token: Token, known: boolean): number {
  const { tokens } = sentence;
  const wordClass = classOf(token, sentence);
  const { shape, key } = token.word;
  if (wordClass === 'never') return known && shape === 'capital' && at > 0 ? LIKELY : -Infinity;
  if (wordClass === 'name') return CLASS_POINTS.name;
  const inDictionary = isDictionaryWord(wordClass);
  if (known && !inDictionary) return SURE;
  const plain = wordClass === 'common' || wordClass === 'rare';
  if (plain && shape !== 'capital' && !known) return -Infinity;
  if (inDictionary && actsAsVerb(tokens, at, token)) return -Infinity;
  if (key.length === 1 && shape === 'lower' && (token.clitic || token.gap !== 'space')) return -Infinity;

  const points = CLASS_POINTS[wordClass] + capitalPoints(sentence, at, token, wordClass);
  const [left, right] = [pointsBefore(tokens, at, token), pointsAfter(tokens, at, token)];
  // A hint such as "to" or "and" stands before too many ordinary words to count without a capital.
  const cues = (left === 1 && shape !== 'capital' && inDictionary ? 0 : left) + right;
  if (!known) return points + cues;
  if (tokens.length === 1) return LIKELY;
  return points + cues + (shape === 'lower' || wordClass === 'month' ? 1 : 3);
}
