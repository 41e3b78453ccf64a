import type { Database } from './db/database';
import type { Settings } from './settings';

/** What every route is given. */
export interface ServerContext {
  db: Database;
  settings: Settings;
  /** Epoch milliseconds. */
  now: () => number;
}
