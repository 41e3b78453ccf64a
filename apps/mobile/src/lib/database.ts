import { Journal, type Device, type SqlValue } from '@growth-journal/journal';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

const device: Device = {
  now: () => Date.now(),
  utcOffset: (epochMs) => -new Date(epochMs).getTimezoneOffset(),
  newId: randomUUID,
};

/** A file to each account, so that one never sees another's records. */
const fileOf = (userId: string): string => `${encodeURIComponent(userId)}.db`;

const OPENING = { attempts: 20, pauseMs: 250 };

/** In a browser, the database worker of a tab that has just closed or reloaded keeps the files for a moment. */
async function openPatiently(file: string, attemptsLeft: number = OPENING.attempts): Promise<SQLiteDatabase> {
  try {
    return await openDatabaseAsync(file);
  } catch (error) {
    if (attemptsLeft === 1) throw error;
    await new Promise<void>((resolve) => setTimeout(resolve, OPENING.pauseMs));
    return openPatiently(file, attemptsLeft - 1);
  }
}

export async function openJournal(userId: string): Promise<Journal> {
  const db = await openPatiently(fileOf(userId));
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
