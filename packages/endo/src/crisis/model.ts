import { featuresOf } from './features';
import { normalise } from './normalise';
import { passagesIn } from './passages';

/** Hundredths of log-odds, by feature. */
export type Weights = Record<string, number>;

/** The score at which a short text fires. docs/privacy.md says how to check these numbers. */
const THRESHOLD = 108;
/** A longer text has more chances of a coincidence, so the threshold rises between these word counts. */
const SHORT = 24;
const LONG = 32;
const MOST_RISE = 280;
/** Plain words for dying or harm are no coincidence at any length, and two themes together are seldom one. */
const NEVER_BY_CHANCE = ['f:outright', 'f:killMyself', 'f:suicide', 'f:die', 'f:endIt', 'f:selfHarm', 'f:assaultsMe'];
const SELDOM_BY_CHANCE = 'k:2';

/** What the check finds in a text, before any weight is applied. */
export interface Reading {
  /** The normalised text. */
  plain: string;
  /** The concepts at the focus of a passage. */
  concepts: Set<string>;
  /** The features of each passage that may mean risk. */
  passages: Set<string>[];
  wordCount: number;
}

export function read(text: string): Reading {
  const plain = normalise(text);
  const words = plain.trim().split(' ');
  const wordCount = words.filter((word) => word !== '.' && word !== ',').length;
  // In a long entry the sentences around a statement are often about something else, so each is also read alone.
  const sentences = wordCount > LONG ? plain.split('.').map((sentence) => `${sentence}.`.trim().split(' ')) : [];
  const passages = [words, ...sentences].flatMap(passagesIn);
  return {
    plain,
    concepts: new Set(passages.map(({ focus }) => focus.concept)),
    passages: passages.map(featuresOf),
    wordCount,
  };
}

function scoreOf(features: Set<string>, weights: Weights): number {
  let score = 0;
  for (const feature of features) score += weights[feature] ?? 0;
  return score;
}

function chanceOf(features: Set<string>): number {
  if (NEVER_BY_CHANCE.some((feature) => features.has(feature))) return 0;
  return features.has(SELDOM_BY_CHANCE) ? 0.5 : 1;
}

export function fires({ passages, wordCount }: Reading, weights: Weights): boolean {
  const rise = MOST_RISE * Math.min(1, Math.max(0, wordCount - SHORT) / (LONG - SHORT));
  return passages.some((features) => scoreOf(features, weights) > THRESHOLD + rise * chanceOf(features));
}
