import type { Reader } from './sql';

/** Reads a value that stays on this device. */
export async function getLocal<Value>(db: Reader, key: string): Promise<Value | null> {
  const [row] = await db.query<{ value: string }>('SELECT value FROM local_values WHERE key = ?', [key]);
  return row ? (JSON.parse(row.value) as Value) : null;
}

/** Stores any JSON value; null removes it. */
export async function setLocal(db: Reader, key: string, value: unknown): Promise<void> {
  if (value === null) await db.query('DELETE FROM local_values WHERE key = ?', [key]);
  else await db.query('INSERT OR REPLACE INTO local_values VALUES (?, ?)', [key, JSON.stringify(value)]);
}
