import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import { Journal, type Device, type SqlDriver, type SqlValue } from '../store';

export function nodeDriver(path: string): SqlDriver {
  const db = new DatabaseSync(path);
  return {
    query: async <Row>(sql: string, params: SqlValue[] = []) => db.prepare(sql).all(...params) as Row[],
    exec: async (script) => db.exec(script),
    close: async () => db.close(),
  };
}

/** The real journal on Node's SQLite, for tests, evals and benchmarks. */
export function openNodeJournal(path = ':memory:', device: Partial<Device> = {}): Promise<Journal> {
  return Journal.open(nodeDriver(path), { now: Date.now, utcOffset: () => 0, newId: randomUUID, ...device });
}
