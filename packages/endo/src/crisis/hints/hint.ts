import { anyOf, type Phrase } from '../phrases';
import { occurrences, PASSAGE_REACH, type Context, type Signal } from '../signal';

/** One kind of sign that means little alone. */
export interface Hint extends Signal {
  weight: number;
}

/** Hints add up to risk at this weight: a strong one with any other, two plain ones, or a plain one with two faint. */
const ENOUGH = 4;
export const STRONG = 3;
export const PLAIN = 2;
export const FAINT = 1;

export function hint(weight: number, unless: Context[], ...phrases: Phrase[]): Hint {
  return { weight, unless, says: anyOf(...phrases) };
}

interface Found {
  kind: Hint;
  start: number;
  end: number;
}

function find(text: string, kinds: Hint[]): Found[] {
  return kinds.flatMap((kind) => occurrences(text, kind).map((span) => ({ kind, ...span })));
}

/** The same words count once, for the weightiest kind that they fit. */
function withoutOverlaps(found: Found[]): Found[] {
  const kept: Found[] = [];
  for (const next of found.sort((a, b) => a.start - b.start)) {
    const last = kept[kept.length - 1];
    if (!last || next.start >= last.end) kept.push(next);
    else if (next.kind.weight > last.kind.weight) kept[kept.length - 1] = next;
  }
  return kept;
}

/** Whether different kinds of hint, in any order within one passage, add up to risk. Faint ones alone never do. */
export function addUp(text: string, kinds: Hint[]): boolean {
  const leads = find(
    text,
    kinds.filter(({ weight }) => weight > FAINT),
  );
  if (leads.length === 0) return false;

  let passage: Found[] = [];
  return withoutOverlaps([
    ...leads,
    ...find(
      text,
      kinds.filter(({ weight }) => weight === FAINT),
    ),
  ]).some((found) => {
    passage = [...passage.filter(({ kind, end }) => kind !== found.kind && found.start - end <= PASSAGE_REACH), found];
    const weights = passage.map(({ kind }) => kind.weight);
    return Math.max(...weights) > FAINT && weights.reduce((sum, weight) => sum + weight) >= ENOUGH;
  });
}
