import { instantAt, RECORD_TYPES, type User, type WholeRecord } from '@growth-journal/contract';
import type { Journal } from './store';

/** Every live record as one JSON document, grouped by type. */
export async function exportJournal(journal: Journal, { email, displayName }: User): Promise<string> {
  const rows = await journal.query<{ body: string }>(
    'SELECT body FROM records WHERE deleted_at IS NULL ORDER BY created_at, id',
  );
  const all = rows.map(({ body }) => JSON.parse(body) as WholeRecord);
  const records = Object.fromEntries(RECORD_TYPES.map((type) => [type, all.filter((record) => record.type === type)]));
  const exportedAt = instantAt(journal.device.now());
  return JSON.stringify({ formatVersion: 1, exportedAt, user: { email, displayName }, records }, null, 2);
}
