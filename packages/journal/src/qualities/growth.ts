import type { Day, Dimension } from '@growth-journal/contract';
import {
  attentionReason,
  daysBetween,
  strengthOf,
  UNLOCKS,
  weeklyStats,
  weekOf,
  type AttentionReason,
  type DimensionWeekStat,
  type JournalProgress,
  type WeekTotals,
} from '@growth-journal/growth';
import type { Journal, Reader } from '../store';
import { IN_QUALITY } from '../store/momentIndex';
import { listDimensions } from './dimensions';

export interface DimensionStanding {
  dimension: Dimension;
  momentCount: number;
  /** Null before its first moment. */
  strength: number | null;
  attention: AttentionReason | null;
}

/** Whose eyes: what is worked out for Endo leaves out the moments kept from it. */
export type Audience = 'person' | 'endo';
const VISIBLE_TO: Record<Audience, string> = { person: 'TRUE', endo: 'kept = 0' };

function weekTotals(db: Reader, dimensionId: string, from: string, audience: Audience): Promise<WeekTotals[]> {
  return db.query<WeekTotals>(
    `SELECT week AS weekStart, count(*) AS momentCount, avg(score) AS meanSentiment, avg(resistance) AS avgResistance
     FROM moment_index WHERE dimension_id = ? AND day >= ? AND ${VISIBLE_TO[audience]} GROUP BY week ORDER BY week`,
    [dimensionId, from],
  );
}

export async function dimensionWeeks(journal: Journal, dimensionId: string): Promise<DimensionWeekStat[]> {
  return weeklyStats(await weekTotals(journal, dimensionId, '', 'person'), journal.today());
}

async function standingOf(journal: Journal, dimension: Dimension, audience: Audience): Promise<DimensionStanding> {
  const [totals] = await journal.query<{ momentCount: number; lastDay: Day | null }>(
    `SELECT count(*) AS momentCount, max(day) AS lastDay FROM moment_index
     WHERE dimension_id = ? AND ${VISIBLE_TO[audience]}`,
    [dimension.id],
  );
  const { momentCount, lastDay } = totals!;
  const [latestWeek] = lastDay ? await weekTotals(journal, dimension.id, weekOf(lastDay), audience) : [];
  const strength = latestWeek ? strengthOf(latestWeek) : null;
  const lastActive = lastDay ?? journal.localDayOf(dimension.createdAt);
  return { dimension, momentCount, strength, attention: attentionReason(lastActive, strength, journal.today()) };
}

export async function dimensionStandings(
  journal: Journal,
  qualityId: string,
  audience: Audience,
): Promise<DimensionStanding[]> {
  const dimensions = await listDimensions(journal, qualityId);
  return Promise.all(dimensions.map((dimension) => standingOf(journal, dimension, audience)));
}

/** The first and last day of what Endo may read. */
export async function journalSpan(db: Reader, qualityId: string): Promise<{ first: Day; last: Day } | null> {
  const edge = (order: string): string =>
    `(SELECT day FROM moment_index WHERE dimension_id = records.id AND kept = 0 ORDER BY day ${order} LIMIT 1)`;
  const [span] = await db.query<{ first: Day | null; last: Day }>(
    `SELECT min(${edge('ASC')}) AS first, max(${edge('DESC')}) AS last FROM records WHERE id ${IN_QUALITY}`,
    [qualityId],
  );
  return span?.first ? { first: span.first, last: span.last } : null;
}

export async function journalProgress(db: Reader, qualityId: string): Promise<JournalProgress> {
  const countUpToUnlock = (condition: string): string =>
    `(SELECT count(*) FROM (SELECT 1 FROM moment_index
      WHERE dimension_id ${IN_QUALITY} AND kept = 0 AND ${condition} LIMIT ${UNLOCKS.patterns}))`;
  const [counts] = await db.query<{ moments: number; analysed: number }>(
    `SELECT ${countUpToUnlock('TRUE')} AS moments, ${countUpToUnlock(`state = 'done'`)} AS analysed`,
    [qualityId, qualityId],
  );
  const span = await journalSpan(db, qualityId);
  return { ...counts!, spanDays: span ? daysBetween(span.first, span.last) : 0 };
}
