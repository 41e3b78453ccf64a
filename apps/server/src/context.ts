import type { Database } from './db/database';
import type { Settings } from './settings';

/** What every route is given. */
export interface ServerContext {
  db: Database;
  settings: Settings;
  /** Epoch milliseconds. */
  now: () => number;
  /** Set while there is no Gemini key. */
  geminiStandInUrl?: string;
}
