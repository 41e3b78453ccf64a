import type { Lexicon } from './lexicon';
import { isCoined, isCompound, isEnglish, isTypo, LONGEST_WORD } from './spelling';
import {
  GRAMMAR,
  INFORMAL,
  MONTH_NAMES,
  MOSTLY_NAMES,
  NAMES_FIRST,
  NOT_PEOPLE,
  OFTEN_NAMES,
  SOMETIMES_NAMES,
} from './vocabulary';

/** What a word is likely to be before its neighbours are read. */
export type WordClass =
  | 'never' // the, Monday, Netflix
  | 'common' // table
  | 'place' // Calgary, Mozilla
  | 'rare' // lintel
  | 'seldomName' // stone
  | 'rareName' // baker
  | 'month' // April
  | 'sometimesName' // hope
  | 'oftenName' // mark
  | 'coined' // doomscrolled
  | 'typo' // recieve
  | 'short' // jt
  | 'unknown' // tendai
  | 'name'; // priya

const OUTSIDE_DICTIONARY = new Set<WordClass>(['coined', 'typo', 'short', 'unknown', 'name']);
const GERMAN_NOUN_ENDING = /.{3}(?:ung|heit|keit|schaft|nis|tion|itat|ismus|chen)(?:en)?$/;
const LATIN_LETTER = /[a-z\u00c0-\u02af]/;

export function isLatin(key: string): boolean {
  return LATIN_LETTER.test(key);
}

/** In a dictionary and in no list of names. */
export function isPlainWord(wordClass: WordClass): boolean {
  return wordClass === 'common' || wordClass === 'rare' || wordClass === 'place';
}

/** In a dictionary, so that only its use can make it a name. */
export function isDictionaryWord(wordClass: WordClass): boolean {
  return !OUTSIDE_DICTIONARY.has(wordClass);
}

/** The class of a folded word in an English sentence. */
export function classInEnglish(lexicon: Lexicon, key: string): WordClass {
  if (GRAMMAR.has(key) || NOT_PEOPLE.has(key) || key.endsWith("n't") || key.length > LONGEST_WORD) return 'never';
  if (/\d/.test(key)) {
    const letters = /^[a-z]{3,}(?=\d+$)/.exec(key)?.[0];
    return letters && classInEnglish(lexicon, letters) === 'name' ? 'name' : 'never';
  }
  if (!/\p{L}/u.test(key)) return 'never';
  if (MONTH_NAMES.has(key)) return 'month';
  if (NAMES_FIRST.has(key)) return 'name';
  if (MOSTLY_NAMES.has(key)) return 'unknown';
  if (OFTEN_NAMES.has(key)) return 'oftenName';
  if (SOMETIMES_NAMES.has(key)) return 'sometimesName';
  if (lexicon.places.has(key)) return 'never';
  if (INFORMAL.has(key)) return 'common';
  const listed = lexicon.firstNames.has(key) || lexicon.surnames.has(key) || lexicon.nonLatinNames.has(key);
  if (lexicon.commonWords.has(key)) return listed ? 'seldomName' : 'common';
  if (lexicon.rareWords.has(key)) return listed ? 'rareName' : 'rare';
  if (lexicon.properNouns.has(key)) return 'place';
  if (!isLatin(key)) return listed ? 'name' : 'unknown';
  if (listed) return key.length > 2 ? 'name' : 'short';
  // "declans aunt"
  if (key.length > 4 && key.endsWith('s') && lexicon.firstNames.has(key.slice(0, -1))) return 'unknown';
  if (isCoined(lexicon, key)) return 'coined';
  if (key.length <= 3 || !/[aeiouy]/.test(key)) return 'short';
  return isTypo(lexicon, key) ? 'typo' : 'unknown';
}

export function isForeignGrammar(lexicon: Lexicon, key: string): boolean {
  return lexicon.germanGrammar.has(key) || lexicon.foreignGrammar.has(key);
}

/** The class of the same word in a sentence of another language, where most words are in no list. */
export function classAbroad(lexicon: Lexicon, key: string, inEnglish: WordClass): WordClass {
  if (inEnglish === 'never') return 'never';
  // "ella" and "dan"
  if (isForeignGrammar(lexicon, key)) return inEnglish === 'name' ? 'common' : 'never';
  if (lexicon.foreignWords.has(key)) return inEnglish === 'name' ? 'sometimesName' : 'common';
  if (inEnglish !== 'unknown' && inEnglish !== 'typo') return inEnglish;
  const known = (part: string): boolean =>
    [part, part.replace(/(?:e?[sn]|e)$/, '')].some((w) => lexicon.foreignWords.has(w) || isEnglish(lexicon, w));
  return GERMAN_NOUN_ENDING.test(key) || isCompound(key, known) ? 'common' : 'coined';
}
