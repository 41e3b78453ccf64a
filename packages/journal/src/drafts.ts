import { getLocal, setLocal, type Reader } from './store';

/** Each place that takes typing keeps one draft. */
export type DraftKey = 'capture' | 'reflect' | `moment:${string}` | `coach:${string}`;

export function readDraft<Draft>(db: Reader, key: DraftKey): Promise<Draft | null> {
  return getLocal<Draft>(db, `draft:${key}`);
}

/** Null discards the draft. */
export function keepDraft(db: Reader, key: DraftKey, draft: unknown): Promise<void> {
  return setLocal(db, `draft:${key}`, draft);
}
