import type { Sentence } from '../text/sentences';
import type { Token } from '../text/tokens';
import { after, classOf, isDictionaryWord, LIKELY, pointsFor, SURE } from './evidence';

export interface People {
  /** The words that name somebody. */
  named: Set<Token>;
  /** Those of them that leave no doubt. */
  sure: Set<Token>;
}

const LIST_POINTS = 2;

/** The next item of a list such as "Yuki, Grace and Ama", in either direction. */
function listNeighbour(tokens: readonly Token[], at: number, step: 1 | -1): Token | undefined {
  const gap = tokens[step === 1 ? at + 1 : at]?.gap;
  if (gap === 'comma' || gap === 'ampersand') return tokens[at + step];
  return /^(?:and|or|y|und)$/.test(tokens[at + step]?.word.key ?? '') ? tokens[at + 2 * step] : undefined;
}

/** Whether `token` is another part of the name that `name` belongs to: "Priya Stone", "Grace Okafor", "Eun-ji". */
function belongsWith(sentence: Sentence, token: Token, name: Token, isKnown: (key: string) => boolean): boolean {
  const follows = token.start > name.start;
  const { gap } = follows ? token : name;
  const { shape, key, leads } = token.word;
  const wordClass = classOf(token, sentence);
  const plain = wordClass === 'common' || wordClass === 'rare';
  if (gap === 'hyphen') {
    if (key.length <= 3 && key !== 'in' && !leads) return !/\d/.test(key);
    return wordClass !== 'never' && (!isDictionaryWord(wordClass) || (shape === 'capital' && !plain));
  }
  if (gap !== 'space' || wordClass === 'never') return false;
  if (isKnown(key) && isKnown(name.word.key) && !follows) return true;
  if (!follows && leads) return false;
  if (shape === 'lower' || shape === 'caseless') {
    return (
      name.word.shape === shape &&
      (wordClass === 'typo' ||
        (isKnown(key) && isKnown(name.word.key)) ||
        (!follows && wordClass === 'oftenName' && key !== 'will'))
    );
  }
  if (name.word.shape === 'lower') return false;
  if (shape === 'upper') return key.length === 1 || (name.word.shape === 'upper' && !isDictionaryWord(wordClass));
  if (follows) return !plain || (sentence.casing === 'plain' && sentence.language !== 'german' && !leads);
  if (token.gap !== 'sentence') return !plain;
  // A first word has its capital anyway, and "Will Priya come?" is a question.
  return !isDictionaryWord(wordClass)
    ? wordClass !== 'coined'
    : wordClass !== 'seldomName' && !plain && !/^(?:will|may|hope)$/.test(key);
}

/** "Will Smith" and "Rose Baker": two words, each of which could be a name. */
function isWordPair(sentence: Sentence, at: number, token: Token): boolean {
  const next = after(sentence.tokens, at);
  if (token.word.shape !== 'capital' || next?.word.shape !== 'capital' || next.word.leads) return false;
  return classOf(token, sentence) === 'oftenName' && /Name$/.test(classOf(next, sentence));
}

function spread(sentence: Sentence, { named }: People, isKnown: (key: string) => boolean): void {
  const { tokens } = sentence;
  for (const step of [1, -1] as const) {
    for (let at = step === 1 ? 0 : tokens.length - 1, token = tokens[at]; token; at += step, token = tokens[at]) {
      if (named.has(token)) continue;
      const neighbour = tokens[at - step];
      const listed = listNeighbour(tokens, at, step === 1 ? -1 : 1);
      if (
        (neighbour && named.has(neighbour) && belongsWith(sentence, token, neighbour, isKnown)) ||
        (listed &&
          named.has(listed) &&
          listed.word.shape === token.word.shape &&
          pointsFor(sentence, at, token, isKnown(token.word.key)) + LIST_POINTS >= LIKELY)
      ) {
        named.add(token);
      }
    }
  }
}

function weigh(sentences: readonly Sentence[], isKnown: (key: string) => boolean): People {
  const people: People = { named: new Set(), sure: new Set() };
  for (const sentence of sentences) {
    const found = people.named.size;
    sentence.tokens.forEach((token, at) => {
      const points = pointsFor(sentence, at, token, isKnown(token.word.key));
      if (points >= LIKELY || isWordPair(sentence, at, token)) people.named.add(token);
      if (points >= SURE && canBeLearned(sentence, token)) people.sure.add(token);
    });
    if (people.named.size > found) spread(sentence, people, isKnown);
  }
  return people;
}

/** A mistake that is learned would repeat in every entry, so a dictionary word needs its capital and a listing. */
function canBeLearned(sentence: Sentence, token: Token): boolean {
  const wordClass = classOf(token, sentence);
  if (wordClass === 'common' || wordClass === 'rare' || token.word.key.length === 1) return false;
  return token.word.shape === 'capital' || (!isDictionaryWord(wordClass) && wordClass !== 'coined');
}

/** Finds the people in a text. Somebody who is sure in one sentence counts as known in the others. */
export function findPeople(sentences: readonly Sentence[], isKnown: (key: string) => boolean): People {
  const people = weigh(sentences, isKnown);
  const fresh = new Set([...people.sure].map(({ word }) => word.key).filter((key) => !isKnown(key)));
  return fresh.size === 0 ? people : weigh(sentences, (key) => fresh.has(key) || isKnown(key));
}
