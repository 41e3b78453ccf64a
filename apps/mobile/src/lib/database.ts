import { Journal, type Device, type SqlValue } from '@growth-journal/journal';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

const device: Device = {
  now: () => Date.now(),
  utcOffset: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
  newId: randomUUID,
};

/** A file to each account, so that one never sees another's records. */
const fileOf = (userId: string): string => `${encodeURIComponent(userId)}.db`;

export async function openJournal(userId: string): Promise<Journal> {
  const db = await openDatabaseAsync(fileOf(userId));
  // The browser's SQLite has a write-ahead log only under an exclusive lock.
  if (Platform.OS === 'web') await db.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  const driver = {
    query: <Row>(sql: string, params: SqlValue[] = []) => db.getAllAsync<Row>(sql, params),
    exec: (script: string) => db.execAsync(script),
    close: () => db.closeAsync(),
  };
  return Journal.open(driver, device);
}

/** The journal must be closed first. */
export function eraseJournal(userId: string): Promise<void> {
  return deleteDatabaseAsync(fileOf(userId));
}
