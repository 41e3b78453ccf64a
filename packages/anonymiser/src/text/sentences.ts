import type { WordClass } from '../lexicon/wordClass';
import type { Token } from './tokens';

type Language = 'english' | 'german' | 'foreign' | 'nonLatin';

interface Sentence {
  language: Language;
  /** In shouting and in a Title Case Heading, a capital says nothing about a word. */
  casing: 'plain' | 'heading' | 'shouting';
}

/** A word in its sentence. `previous` and `next` stop at the sentence's ends. */
export interface Use extends Token {
  sentence: Sentence;
  wordClass: WordClass;
  previous: Use | undefined;
  next: Use | undefined;
}

/** A sentence needs this lead in words to differ in language from the text around it. */
const CLEAR_LEAD = 3;
/** A longer run of a script without capitals is prose, at about two characters a word. */
const LONGEST_CASELESS_NAME = 5;

/** The word before, if nothing but space lies between. */
export function wordBefore(use: Use): Use | undefined {
  return use.gap === 'space' ? use.previous : undefined;
}

export function wordAfter({ next }: Use): Use | undefined {
  return next?.gap === 'space' ? next : undefined;
}

function languageOf(tokens: readonly Token[], lead: number): Language | undefined {
  let [english, german, foreign, unlisted, nonLatin] = [0, 0, 0, 0, 0];
  for (const { word, gap } of tokens) {
    const { language, shape, key } = word;
    if (language === 'english') english += 1;
    else if (language === 'german') german += 1;
    else if (language === 'foreign') foreign += 1;
    // A stranger with a capital, or in a list, may be a name.
    else if (language === 'unlisted') unlisted += shape === 'lower' && gap === 'space' ? 1 : 0;
    else if (language === 'nonLatin')
      nonLatin += shape === 'caseless' && key.length > LONGEST_CASELESS_NAME ? key.length / 2 : 1;
  }
  const listed = german + foreign;
  if (nonLatin >= 3 && nonLatin > 2 * (english + listed)) return 'nonLatin';
  const abroad = listed + (unlisted >= 3 || listed > 0 ? unlisted / 2 : 0);
  if (abroad - english >= lead) return german * 3 > foreign ? 'german' : 'foreign';
  return english - abroad >= lead ? 'english' : undefined;
}

function casingOf(tokens: readonly Token[]): Sentence['casing'] {
  let [upper, capital, lower] = [0, 0, 0];
  for (const { word } of tokens) {
    if (word.key.length < 2 || word.shape === 'caseless') continue;
    if (word.shape === 'upper') upper += 1;
    else if (word.shape === 'capital') capital += 1;
    // Headings leave their small words in lower case.
    else if (word.inEnglish !== 'never' || word.key.length > 4 || word.trails === 'stateVerb') lower += 1;
  }
  if (upper > capital + lower && upper > 1) return 'shouting';
  return lower === 0 && capital > 1 ? 'heading' : 'plain';
}

export function inSentences(tokens: readonly Token[]): Use[] {
  const groups: Token[][] = [];
  for (const token of tokens) {
    if (token.gap === 'sentence') groups.push([]);
    groups[groups.length - 1]?.push(token);
  }
  const overall = languageOf(tokens, 1) ?? 'english';
  const uses: Use[] = [];
  for (const group of groups) {
    const language = languageOf(group, CLEAR_LEAD) ?? overall;
    const sentence = { language, casing: casingOf(group) };
    let previous: Use | undefined;
    for (const { start, end, word, gap, clitic } of group) {
      const readAsEnglish = language === 'english' || (language === 'nonLatin' && word.language !== 'nonLatin');
      const wordClass = readAsEnglish ? word.inEnglish : word.abroad;
      const use: Use = { start, end, word, gap, clitic, sentence, wordClass, previous, next: undefined };
      if (previous) previous.next = use;
      uses.push(use);
      previous = use;
    }
  }
  return uses;
}
