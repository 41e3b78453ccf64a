import type { CONCEPTS } from '../concepts';
import { statesInOtherLanguage } from './otherLanguages';
import { occurrences, type Signal } from './signal';
import { BURDEN } from './signals/burden';
import { PREPARATION } from './signals/preparation';
import { SELF_HARM } from './signals/selfHarm';
import { SUICIDE } from './signals/suicide';
import { UNSAFE_HOME } from './signals/unsafeHome';
import { WISH_TO_DIE } from './signals/wishToDie';

/** Compiling every pattern would slow the first call, so a group is tried only on text that touches its concepts. */
const GROUPS: { signals: Signal[]; about: (keyof typeof CONCEPTS)[] }[] = [
  {
    signals: SUICIDE,
    about: ['outright', 'suicide', 'killMyself', 'die', 'dead', 'endIt', 'brink', 'means', 'hurtMyself'],
  },
  {
    signals: WISH_TO_DIE,
    about: [
      'outright',
      'die',
      'dead',
      'myDeath',
      'unbeing',
      'absent',
      'vanish',
      'notWake',
      'alive',
      'here',
      'goOn',
      'fatality',
      'refuse',
      'pointless',
      'life',
      'forever',
      'vehicle',
    ],
  },
  { signals: BURDEN, about: ['absent', 'myDeath', 'unbeing', 'dead', 'burden', 'unmissed', 'they', 'payout'] },
  {
    signals: PREPARATION,
    about: ['farewell', 'letter', 'affairs', 'means', 'method', 'brink', 'last', 'noNeed', 'found', 'absent'],
  },
  { signals: SELF_HARM, about: ['selfHarm', 'hurtMyself', 'injure', 'wound', 'blade', 'deliberate', 'unsafe'] },
  {
    signals: UNSAFE_HOME,
    about: ['hurtsMe', 'assaultsMe', 'abuse', 'strike', 'threat', 'control', 'fear', 'blade', 'unsafe'],
  },
];

/** Whether normalised text holds wording that is sure enough to fire at any length. */
export function matchesRule(text: string, concepts: Set<string>): boolean {
  return (
    statesInOtherLanguage(text) ||
    GROUPS.some(
      ({ signals, about }) =>
        about.some((concept) => concepts.has(concept)) &&
        signals.some((signal) => occurrences(text, signal).length > 0),
    )
  );
}
