import type { Reading, Weights } from '@growth-journal/endo/crisis-model';
import { fit, type View } from './fit';
import type { Statement } from './statements';

/**
 * Two models are fitted apart and averaged, one on concepts and one on words, so that neither leans on the other.
 * The letters are the kinds of feature in `features.ts`.
 */
const VIEWS: View[] = [
  { prior: -2, freedom: { t: 3, n: 3, k: 1, f: 1, x: 1, e: 0.8, c: 0.7, p: 0.4, l: 1, r: 1, s: 0.4 } },
  { prior: -1, freedom: { u: 0.42, b: 0.42, w: 0.42, x: 0.42 } },
];
/** Nearly all real entries are ordinary, and few training lines are. */
const ORDINARY_IMPORTANCE = 3;
/** Keeps the bundle small. */
const MOST_WEIGHTS = 4400;

export function weigh(lines: (Statement & Reading)[]): Weights {
  const examples = lines.map((line) => ({ ...line, importance: line.kind === 'ordinary' ? ORDINARY_IMPORTANCE : 1 }));
  const averaged = new Map<string, number>();
  for (const view of VIEWS) {
    for (const [name, weight] of fit(examples, view))
      averaged.set(name, (averaged.get(name) ?? 0) + weight / VIEWS.length);
  }
  return Object.fromEntries(
    [...averaged]
      .sort(([, a], [, b]) => Math.abs(b) - Math.abs(a))
      .slice(0, MOST_WEIGHTS)
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([name, weight]) => [name, Math.round(100 * weight)]),
  );
}
