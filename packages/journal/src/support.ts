import { getLocal, setLocal, type Journal, type Reader } from './store';

const DISMISSED = 'supportDismissed';
const MOST_REMEMBERED = 200;

/** What the support card has been dismissed for, on this device. */
export async function dismissedSupport(db: Reader): Promise<string[]> {
  return (await getLocal<string[]>(db, DISMISSED)) ?? [];
}

export function dismissSupport(journal: Journal, keys: readonly string[]): Promise<void> {
  return journal.write(async (tx) =>
    setLocal(tx, DISMISSED, [...(await dismissedSupport(tx)), ...keys].slice(-MOST_REMEMBERED)),
  );
}
