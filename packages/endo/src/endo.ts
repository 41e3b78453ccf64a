import type { Exchange } from '@growth-journal/anonymiser';
import type { User } from '@growth-journal/contract';
import type { Journal } from '@growth-journal/journal';
import type { Remote } from '@growth-journal/remote';
import { keepAnonymiser } from './privacy/keepAnonymiser';

/** What every AI feature works with. */
export interface Endo {
  journal: Journal;
  ask: Remote['ask'];
  /**
   * Call it before reading the moments to send: it can take a while, and the person may withdraw one meanwhile.
   * The anonymiser knows the people in the moments, and learns those in `otherWriting` first.
   */
  beginExchange(otherWriting?: readonly string[]): Promise<Exchange>;
}

export function createEndo(
  journal: Journal,
  { ask }: Pick<Remote, 'ask'>,
  profile: Pick<User, 'displayName' | 'email'>,
): Endo {
  const currentAnonymiser = keepAnonymiser(journal, profile);
  return {
    journal,
    ask,
    async beginExchange(otherWriting = []) {
      const anonymiser = await currentAnonymiser();
      for (const text of otherWriting) anonymiser.learn(text);
      return anonymiser.begin(() => journal.device.newId());
    },
  };
}
