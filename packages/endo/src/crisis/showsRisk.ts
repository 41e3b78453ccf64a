import { normalise } from './normalise';
import { occurrences, PASSAGE_REACH, type Signal } from './signal';
import { BURDEN } from './signals/burden';
import { HINT_LISTS } from './signals/hints';
import { OTHER_LANGUAGES } from './signals/otherLanguages';
import { PREPARATION } from './signals/preparation';
import { SELF_HARM } from './signals/selfHarm';
import { SUICIDE } from './signals/suicide';
import { UNSAFE_HOME } from './signals/unsafeHome';
import { WISH_TO_DIE } from './signals/wishToDie';

const SIGNALS = [
  ...SUICIDE,
  ...WISH_TO_DIE,
  ...BURDEN,
  ...PREPARATION,
  ...SELF_HARM,
  ...UNSAFE_HOME,
  ...OTHER_LANGUAGES,
];

function hasTwoKindsTogether(text: string, hints: Signal[]): boolean {
  const found = hints
    .flatMap((kind) => occurrences(text, kind).map((span) => ({ kind, ...span })))
    .sort((a, b) => a.start - b.start);
  return found.some((current, index) => {
    const next = found[index + 1];
    return (
      next !== undefined &&
      next.kind !== current.kind &&
      next.start >= current.end &&
      next.start - current.end <= PASSAGE_REACH
    );
  });
}

/** Whether text suggests that its writer may be in danger, and so should be offered support. */
export function showsRisk(text: string): boolean {
  const words = normalise(text);
  return (
    SIGNALS.some((signal) => occurrences(words, signal).length > 0) ||
    HINT_LISTS.some((hints) => hasTwoKindsTogether(words, hints))
  );
}
