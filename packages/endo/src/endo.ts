import type { Exchange } from '@growth-journal/anonymiser';
import type { User } from '@growth-journal/contract';
import type { Journal } from '@growth-journal/journal';
import type { Remote } from '@growth-journal/remote';
import { keepAnonymiser } from './privacy/keepAnonymiser';

/** What every AI feature works with. */
export interface Endo {
  journal: Journal;
  ask: Remote['ask'];
  /** Call it before reading the moments to send: it can take a while, and the person may withdraw one meanwhile. */
  beginExchange(): Promise<Exchange>;
  /** Lets the anonymiser learn the people named in text that is not a moment. */
  learn(texts: readonly string[]): Promise<void>;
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
    beginExchange: async () => (await currentAnonymiser()).begin(() => journal.device.newId()),
    learn: async (texts) => {
      const anonymiser = await currentAnonymiser();
      for (const text of texts) anonymiser.learn(text);
    },
  };
}
