import { analysisSchema, lengthOf, LIMITS, stampAfter, type Analysis, type Moment } from '@growth-journal/contract';
import { getRecords, type Journal, type Reader, type Stored, type Transaction } from '../store';
import { NEWEST_FIRST } from '../store/momentIndex';
import { IN_LIST } from '../store/sql';
import { selectMoments } from './queries';

export type AnalysisResult = Partial<Omit<Analysis, 'analysisState' | 'analysedAt'>>;

const RETRY_DELAYS_MS = [10_000, 60_000, 300_000];
const NO_ANALYSIS = analysisSchema.parse({});

/** The analysis of a moment that is new, or that starts over. */
export function freshAnalysis(text: string): Analysis {
  return { ...NO_ANALYSIS, analysisState: lengthOf(text) < LIMITS.shortestAnalysedText ? 'skipped' : 'pending' };
}

export function requeued(moment: Moment, nowMs: number): Analysis {
  return { ...freshAnalysis(moment.text), analysedAt: stampAfter(moment.analysedAt, nowMs) };
}

/** Newest first, so that what was just written does not wait behind a backlog. */
export function dueForAnalysis(journal: Journal): Promise<Stored<Moment>[]> {
  return selectMoments(journal, `state = 'pending' AND kept = 0 AND retry_at <= ? ${NEWEST_FIRST} LIMIT ?`, [
    journal.device.now(),
    LIMITS.analysisBatch,
  ]);
}

export async function nextAnalysisRetryAt(db: Reader): Promise<number | null> {
  const [row] = await db.query<{ at: number | null }>(
    `SELECT min(retry_at) AS at FROM moment_index WHERE state = 'pending' AND kept = 0`,
  );
  return row!.at;
}

export async function analysisBacklog(db: Reader): Promise<{ pending: number; failed: number }> {
  const count = (state: string): string =>
    `(SELECT count(*) FROM moment_index WHERE state = '${state}' AND kept = 0) AS ${state}`;
  const [row] = await db.query<{ pending: number; failed: number }>(`SELECT ${count('pending')}, ${count('failed')}`);
  return row!;
}

/** Lets every waiting moment be tried at once. The attempts already spent stay spent. */
export async function endAnalysisBackoff(db: Reader): Promise<void> {
  await db.query(`UPDATE moment_index SET retry_at = 0 WHERE state = 'pending' AND retry_at > 0`);
}

async function spendAttempt(tx: Transaction, moments: Stored<Moment>[], nowMs: number): Promise<void> {
  const spent = await tx.query<{ id: string; attempts: number }>(
    `UPDATE moment_index SET retry_at = ? + coalesce(? ->> attempts, 0), attempts = attempts + 1
     WHERE id ${IN_LIST} RETURNING id, attempts`,
    [nowMs, JSON.stringify(RETRY_DELAYS_MS), JSON.stringify(moments.map(({ id }) => id))],
  );
  const givenUp = new Set(spent.filter(({ attempts }) => attempts > RETRY_DELAYS_MS.length).map(({ id }) => id));
  await tx.annotate(
    moments.filter(({ id }) => givenUp.has(id)),
    { analysisState: 'failed' },
  );
}

/** Lands results on the moments that still read as they were sent. One without a result spends an attempt. */
export function settleAnalyses(
  journal: Journal,
  sent: readonly Moment[],
  results: ReadonlyMap<string, AnalysisResult>,
): Promise<void> {
  const sentTexts = new Map(sent.map(({ id, text }) => [id, text]));
  return journal.write(async (tx) => {
    const unchanged = (await getRecords(tx, 'moment', [...sentTexts.keys()])).filter(
      ({ id, text, analysisState, keptFromEndo }) =>
        analysisState === 'pending' && !keptFromEndo && text === sentTexts.get(id),
    );
    await tx.annotate(
      unchanged.filter(({ id }) => results.has(id)),
      ({ id, analysedAt }) => ({
        ...results.get(id),
        analysisState: results.get(id)!.blocked ? ('skipped' as const) : ('done' as const),
        analysedAt: stampAfter(analysedAt, tx.nowMs),
      }),
    );
    await spendAttempt(
      tx,
      unchanged.filter(({ id }) => !results.has(id)),
      journal.device.now(),
    );
  }, 'machine');
}

/** Queues one failed moment again, or all of them. */
export function retryAnalysis(journal: Journal, momentId?: string): Promise<void> {
  return journal.write(async (tx) => {
    const failed = await selectMoments(tx, `state = 'failed' AND id = coalesce(?, id)`, [momentId ?? null]);
    await tx.annotate(failed, (moment) => requeued(moment, tx.nowMs));
  });
}
