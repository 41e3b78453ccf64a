import {
  describeIssues,
  idSchema,
  instantAt,
  mergeRecords,
  parseRecord,
  purgedForm,
  purgeTime,
  sameRecord,
  type PushReply,
  type PushRequest,
  type SyncRecord,
} from '@growth-journal/contract';
import type { Database } from '../db/database';
import { CLOCK_TOLERANCE_MS, pullBackStamps } from './futureStamps';
import { advanceHead, readHead, wasRestored } from './history';
import { readRecords, writeRecords, type StoredRecord } from './storedRecords';

type Verdicts = Pick<PushReply, 'accepted' | 'rejected' | 'newer'>;

/** All of a push is stored, or none of it. */
export async function pushRecords(
  db: Database,
  userId: string,
  request: PushRequest,
  now: () => number,
): Promise<PushReply> {
  const { valid, invalid } = checkEach(request.records);
  const ids = valid.map(({ id }) => id);

  return db.transaction(async (tx) => {
    const before = await readHead(tx, userId, { lock: true });
    const restored = await wasRestored(tx, userId, before, request.receipt);
    const stored = await readRecords(tx, userId, ids);
    const { changed, accepted, rejected, newer } = mergeEach(valid, stored, now());

    let head = before;
    if (changed.length > 0) {
      const after = Math.max(before.lastStoredAt, now() - changed.length);
      await writeRecords(tx, userId, changed, { after, allNew: stored.size === 0 });
      head = await advanceHead(tx, userId, after + changed.length);
    }
    const missedNothing = !restored && (request.since ? Date.parse(request.since) : 0) === before.lastStoredAt;
    return {
      accepted,
      rejected: [...invalid, ...rejected],
      newer,
      lastSyncAt: missedNothing ? instantAt(head.lastStoredAt) : undefined,
      receipt: head.lastReceipt ?? undefined,
      restored,
      serverTime: instantAt(now()),
    };
  });
}

function checkEach(inputs: unknown[]): { valid: SyncRecord[]; invalid: Verdicts['rejected'] } {
  const valid: SyncRecord[] = [];
  const invalid: Verdicts['rejected'] = [];
  for (const input of inputs) {
    const fields = (input ?? {}) as Partial<SyncRecord>;
    // A message or a report that was never changed may come without `updatedAt`.
    const { data, error } = parseRecord(fields.updatedAt ? fields : { ...fields, updatedAt: fields.createdAt });
    if (data) valid.push(data);
    else invalid.push({ id: idSchema.safeParse(fields.id).data ?? '', reason: describeIssues(error) });
  }
  return { valid, invalid };
}

function mergeEach(
  sentRecords: SyncRecord[],
  stored: Map<string, StoredRecord>,
  now: number,
): Verdicts & { changed: StoredRecord[] } {
  const clock = { now, horizon: instantAt(now + CLOCK_TOLERANCE_MS) };
  const changed = new Map<string, StoredRecord>();
  const taken = new Map<string, SyncRecord>();
  const rejected: Verdicts['rejected'] = [];

  for (const sent of sentRecords) {
    const held = changed.get(sent.id) ?? stored.get(sent.id);
    if (held && held.record.type !== sent.type) {
      rejected.push({ id: sent.id, reason: `This id already belongs to a ${held.record.type}.` });
      continue;
    }
    const { record: corrected, corrections } = pullBackStamps(sent, held, clock);
    const merged = held ? mergeRecords(held.record, corrected) : corrected;
    const record = merged.deletedAt && purgeTime(merged.deletedAt) <= now ? purgedForm(merged) : merged;
    if (!held || !sameRecord(held.record, record)) changed.set(sent.id, { record, corrections });
    taken.set(sent.id, sent);
  }

  const newer = [...taken.values()].flatMap((sent) => {
    const { record } = changed.get(sent.id) ?? stored.get(sent.id)!;
    return sameRecord(record, sent) ? [] : record;
  });
  return { changed: [...changed.values()], accepted: [...taken.keys()], rejected, newer };
}
