import type { RecordType } from '@growth-journal/contract';
import type { Reader } from '../store';
import { outbox, UNSYNCED } from './outgoing';
import { readState } from './state';

export interface SyncSummary {
  /** Records that only this device has in their present form, the rejected ones included. */
  unsynced: number;
  rejected: { id: string; type: RecordType; reason: string }[];
  /** Null until one whole pull has finished. */
  lastSyncedAt: string | null;
}

export async function syncSummary(db: Reader): Promise<SyncSummary> {
  const { count, rejected } = await outbox(db);
  const reasons = `SELECT id, type, rejection AS reason FROM records WHERE ${UNSYNCED} AND rejection IS NOT NULL`;
  return {
    unsynced: count,
    rejected: rejected > 0 ? await db.query(reasons) : [],
    lastSyncedAt: (await readState(db)).lastSyncedAt,
  };
}
