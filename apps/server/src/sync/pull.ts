import { instantAt, SYNC_LIMITS, type Position, type PullReply } from '@growth-journal/contract';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { records } from '../db/schema';
import { readHead, wasRestored } from './history';

/** A `PullReply` as JSON. The stored bodies are joined as they are, and never parsed. */
export async function pullPage(db: Database, userId: string, position: Position, now: () => number): Promise<string> {
  const head = await readHead(db, userId, { lock: false });
  const restored = await wasRestored(db, userId, head, position.receipt);
  const since = position.since && !restored ? Date.parse(position.since) : 0;

  // Nothing past the head, so that the receipt vouches for every record on the page.
  const unseen = and(eq(records.userId, userId), gt(records.storedAt, since), lte(records.storedAt, head.lastStoredAt));
  const page = db
    .select({ body: records.body, storedAt: records.storedAt })
    .from(records)
    .where(unseen)
    .orderBy(records.storedAt)
    .limit(SYNC_LIMITS.pullRecords)
    .as('page');
  const [found] = await db
    .select({
      bodies: sql<string>`coalesce(string_agg(${page.body}, ','), '')`,
      size: sql`count(*)`.mapWith(Number),
      last: sql`max(${page.storedAt})`.mapWith(Number),
    })
    .from(page);
  const { bodies, size, last } = found!;
  const more = size === SYNC_LIMITS.pullRecords && last < head.lastStoredAt;

  const rest: Omit<PullReply, 'records'> = {
    lastSyncAt: instantAt(more ? last : head.lastStoredAt),
    more,
    total: since === 0 ? await db.$count(records, unseen) : undefined,
    receipt: head.lastReceipt ?? undefined,
    restored,
    serverTime: instantAt(now()),
  };
  return `{"records":[${bodies}],${JSON.stringify(rest).slice(1)}`;
}
