import { stampAfter, type SyncRecord } from '@growth-journal/contract';

/** Each future stamp that a record arrived with, and the stamp that it was given. */
export type Corrections = Record<string, string>;

const STAMP_FIELDS = ['updatedAt', 'deletedAt', 'keptAt', 'analysedAt', 'evidenceAt'] as const;
type Stamps = Partial<Record<(typeof STAMP_FIELDS)[number], string | null>>;

/** A device knows the server's time only to within a request's delay. */
export const CLOCK_TOLERANCE_MS = 60_000;
const MOST_CORRECTIONS = 16;

/**
 * Pulls stamps later than `horizon` back to `now`, so that a fast clock cannot outrank later edits.
 * A stamp seen before gets its earlier answer: otherwise a repeated push would count as a new edit.
 */
export function pullBackStamps(
  sent: SyncRecord,
  stored: { record: SyncRecord; corrections: Corrections | null } | undefined,
  { now, horizon }: { now: number; horizon: string },
): { record: SyncRecord; corrections: Corrections | null } {
  let record = sent;
  let corrections = stored?.corrections ?? null;
  for (const field of STAMP_FIELDS) {
    const claimed = (sent as Stamps)[field];
    if (!claimed || (claimed <= horizon && !corrections)) continue;
    const key = `${field} ${claimed}`;
    let given = corrections?.[key];
    if (given === undefined) {
      if (claimed <= horizon) continue;
      given = stampAfter((stored?.record as Stamps | undefined)?.[field] ?? null, now);
      corrections = Object.fromEntries([...Object.entries(corrections ?? {}), [key, given]].slice(-MOST_CORRECTIONS));
    }
    record = { ...record, [field]: given };
  }
  return { record, corrections };
}
