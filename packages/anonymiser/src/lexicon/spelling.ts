// Explains a word that no list has as English, so that it is not taken for a name.
import type { Lexicon } from './lexicon';
import { INFORMAL, NOT_PEOPLE } from './vocabulary';

/** Longer than any word or name. It also bounds the work spent on one word. */
export const LONGEST_WORD = 30;
const SHORTEST_TYPO = 5;
const PREFIX = /^(?:un|re|de|pre|mis|non|over|under|anti|semi|co|self|hyper|micro|out)(?=.{4})/;
const SUFFIX = /(?:s|e[sd]|ing?|ers?|est|ly|ness|ish|y|ful|less|able|i[sz](?:e[sd]?|ing|ation))$/;
const ENGLISH_ENDING = /.{3}(?:[^aeiou]ing|tions?|ments?|ness|ously|ally|ology|itis|ism|ful|less)$/;

export function isEnglish(lexicon: Lexicon, word: string): boolean {
  return lexicon.commonWords.has(word) || lexicon.rareWords.has(word) || INFORMAL.has(word);
}

/** "unbothered", "doomscrolled", "sooo": built from known words. */
export function isCoined(lexicon: Lexicon, word: string): boolean {
  const known = (part: string): boolean => isEnglish(lexicon, part) || NOT_PEOPLE.has(part);
  if (/(.)\1\1/.test(word)) return [word.replace(/(.)\1+/g, '$1'), word.replace(/(.)\1\1+/g, '$1$1')].some(known);
  const stem = word.replace(SUFFIX, '');
  return (
    ENGLISH_ENDING.test(word) ||
    known(word.replace(PREFIX, '')) ||
    (stem.length >= 4 && [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1')].some(known)) ||
    isCompound(word, known)
  );
}

export function isCompound(word: string, known: (part: string) => boolean): boolean {
  for (let cut = 4; cut <= word.length - 4; cut += 1) {
    if (known(word.slice(0, cut)) && known(word.slice(cut))) return true;
  }
  return false;
}

/** One slip from a common word: a letter added, swapped or left out, or the wrong vowel. */
export function isTypo({ commonWords }: Lexicon, word: string): boolean {
  if (word.length < SHORTEST_TYPO) return false;
  for (let at = 1; at < word.length; at += 1) {
    const [head, letter, tail] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
    const fixes = [head + tail.charAt(0) + letter + tail.slice(1), head + letter + letter + tail];
    if (word.length > SHORTEST_TYPO && tail) {
      fixes.push(head + tail);
      for (const added of 'aeiounrstlch') fixes.push(head + added + letter + tail);
      if ('aeiou'.includes(letter)) for (const vowel of 'aeiou') fixes.push(head + vowel + tail);
    }
    if (fixes.some((fix) => commonWords.has(fix))) return true;
  }
  return false;
}
