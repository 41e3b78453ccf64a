import { getLocal, setLocal, type Reader } from './store';

/** Each place that takes typing keeps one draft. */
export type DraftKey = 'capture' | 'reflect' | `moment:${string}` | `card:${string}` | `coach:${string}`;

export function readDraft<Draft>(db: Reader, key: DraftKey): Promise<Draft | null> {
  return getLocal<Draft>(db, `draft:${key}`);
}

/** Null discards the draft. */
export function keepDraft(db: Reader, key: DraftKey, draft: unknown): Promise<void> {
  return setLocal(db, `draft:${key}`, draft);
}

/** Drafts that hold any text. */
export async function countDrafts(db: Reader): Promise<number> {
  const [row] = await db.query<{ count: number }>(
    `SELECT count(*) AS count FROM local_values WHERE key GLOB 'draft:*' AND trim(value ->> 'text') <> ''`,
  );
  return row!.count;
}
