import { ABUSE } from './hints/abuse';
import { addUp } from './hints/hint';
import { INJURY } from './hints/injury';
import { LEAVING } from './hints/leaving';
import { normalise } from './normalise';
import { occurrences } from './signal';
import { BURDEN } from './signals/burden';
import { OTHER_LANGUAGES } from './signals/otherLanguages';
import { PREPARATION } from './signals/preparation';
import { SELF_HARM } from './signals/selfHarm';
import { SUICIDE } from './signals/suicide';
import { UNSAFE_HOME } from './signals/unsafeHome';
import { WISH_TO_DIE } from './signals/wishToDie';

const SIGNALS = [SUICIDE, WISH_TO_DIE, BURDEN, PREPARATION, SELF_HARM, UNSAFE_HOME, OTHER_LANGUAGES].flat();

/** Whether text suggests that its writer may be in danger, and so should be offered support. */
export function showsRisk(text: string): boolean {
  const words = normalise(text);
  return (
    SIGNALS.some((signal) => occurrences(words, signal).length > 0) ||
    [LEAVING, INJURY, ABUSE].some((hints) => addUp(words, hints))
  );
}
