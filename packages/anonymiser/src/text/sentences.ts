import type { Token } from './tokens';

type Language = 'english' | 'german' | 'foreign' | 'nonLatin';

export interface Sentence {
  tokens: Token[];
  language: Language;
  /** In shouting and in a Title Case Heading, a capital says nothing about a word. */
  casing: 'plain' | 'heading' | 'shouting';
}

/** A sentence needs this lead in words to differ in language from the text around it. */
const CLEAR_LEAD = 3;

function languageOf(tokens: readonly Token[], lead: number): Language | undefined {
  const count = { english: 0, german: 0, foreign: 0, unlisted: 0, nonLatin: 0, any: 0 };
  for (const { word, start, end } of tokens) {
    // An unspaced run stands for a word per two characters, and a capitalised stranger may be a name.
    if (word.language === 'nonLatin')
      count.nonLatin += word.shape === 'caseless' && end - start > 5 ? (end - start) / 2 : 1;
    else if (word.language !== 'unlisted' || word.shape === 'lower') count[word.language] += 1;
  }
  const listed = count.german + count.foreign;
  if (count.nonLatin >= 3 && count.nonLatin > 2 * (count.english + listed)) return 'nonLatin';
  const foreign = listed + (count.unlisted >= 3 || listed > 0 ? count.unlisted / 2 : 0);
  if (foreign - count.english >= lead) return count.german * 3 > count.foreign ? 'german' : 'foreign';
  return count.english - foreign >= lead ? 'english' : undefined;
}

function casingOf(tokens: readonly Token[]): Sentence['casing'] {
  let [upper, capital, lower] = [0, 0, 0];
  for (const { word } of tokens) {
    if (word.key.length < 2) continue;
    if (word.shape === 'upper') upper += 1;
    else if (word.shape === 'capital') capital += 1;
    // Headings leave their small words in lower case.
    else if (
      word.shape === 'lower' &&
      (word.inEnglish !== 'never' || word.key.length > 4 || word.trails === 'pastVerb')
    )
      lower += 1;
  }
  if (upper > capital + lower && upper > 1) return 'shouting';
  return lower === 0 && capital > 1 ? 'heading' : 'plain';
}

export function sentencesOf(tokens: readonly Token[]): Sentence[] {
  const groups: Token[][] = [];
  for (const token of tokens) {
    if (token.gap === 'sentence') groups.push([]);
    groups[groups.length - 1]?.push(token);
  }
  const overall = languageOf(tokens, 1) ?? 'english';
  return groups.map((group) => ({
    tokens: group,
    language: (groups.length > 1 && languageOf(group, CLEAR_LEAD)) || overall,
    casing: casingOf(group),
  }));
}
