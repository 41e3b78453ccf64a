import stableStringify from 'fast-json-stable-stringify';
import { LIMITS } from './limits';
import {
  analysisSchema,
  evidenceSchema,
  isPurged,
  keepingSchema,
  type Analysis,
  type Moment,
  type PurgedRecord,
  type SceneCard,
  type SyncRecord,
} from './records';
import { DAY_MS } from './time';

const ANALYSIS_FIELDS = analysisSchema.keyof().options;
const EVIDENCE_FIELDS = evidenceSchema.keyof().options;
const KEEPING_FIELDS = keepingSchema.keyof().options;
const WITHOUT_STAMPED_PARTS = Object.fromEntries(
  [...ANALYSIS_FIELDS, ...EVIDENCE_FIELDS, ...KEEPING_FIELDS].map((key) => [key, null]),
);
const ANALYSIS_RANK: Record<Analysis['analysisState'], number> = { pending: 0, failed: 1, skipped: 2, done: 3 };

/**
 * Joins two versions of one record. Device and server both use it, and the order of the two does not matter.
 * The person's latest edit wins; "Keep from Endo" and what a machine added merge apart, on their own stamps.
 */
export function mergeRecords(one: SyncRecord, other: SyncRecord): SyncRecord {
  const winner = highest(one, other, [
    ({ updatedAt }) => updatedAt,
    (record) => (isPurged(record) ? 2 : record.deletedAt ? 1 : 0),
    (record) => stableStringify({ ...record, ...WITHOUT_STAMPED_PARTS }),
    stableStringify,
  ]);
  const loser = winner === one ? other : one;
  if (isPurged(winner) || isPurged(loser)) return winner;
  if (winner.type === 'moment' && loser.type === 'moment')
    return withLatestKeeping(withLatestAnalysis(winner, loser), loser);
  if (winner.type === 'sceneCard' && loser.type === 'sceneCard') return withLatestEvidence(winner, loser);
  return winner;
}

export function sameRecord(one: SyncRecord, other: SyncRecord): boolean {
  return one === other || (one.updatedAt === other.updatedAt && stableStringify(one) === stableStringify(other));
}

/** When a record deleted at `deletedAt` loses its content, in epoch milliseconds. */
export function purgeTime(deletedAt: string): number {
  return Date.parse(deletedAt) + LIMITS.purgeAfterDays * DAY_MS;
}

export function purgedForm({ type, id, createdAt, updatedAt, deletedAt }: SyncRecord): PurgedRecord {
  return { type, id, createdAt, updatedAt, deletedAt: deletedAt ?? updatedAt, purged: true };
}

function withLatestAnalysis(winner: Moment, loser: Moment): Moment {
  if (winner.text !== loser.text) return winner;
  const analysis = highest(pick(winner, ANALYSIS_FIELDS), pick(loser, ANALYSIS_FIELDS), [
    ({ analysedAt }) => analysedAt ?? '',
    ({ analysisState }) => ANALYSIS_RANK[analysisState],
    stableStringify,
  ]);
  return { ...winner, ...analysis };
}

function withLatestKeeping(winner: Moment, loser: Moment): Moment {
  const keeping = highest(winner, loser, [({ keptAt }) => keptAt ?? '', ({ keptFromEndo }) => Number(keptFromEndo)]);
  return { ...winner, ...pick(keeping, KEEPING_FIELDS) };
}

function withLatestEvidence(winner: SceneCard, loser: SceneCard): SceneCard {
  // Evidence without a stamp was written with the card, and follows it.
  if (loser.evidenceAt === null) return winner;
  const evidence = highest(pick(winner, EVIDENCE_FIELDS), pick(loser, EVIDENCE_FIELDS), [
    ({ evidenceAt }) => evidenceAt ?? '',
    stableStringify,
  ]);
  return { ...winner, ...evidence };
}

/** The first of `ranks` that tells the two apart decides. */
function highest<Value>(one: Value, other: Value, ranks: ((value: Value) => string | number)[]): Value {
  for (const rank of ranks) {
    const [first, second] = [rank(one), rank(other)];
    if (first !== second) return first > second ? one : other;
  }
  return one;
}

function pick<Source, Key extends keyof Source>(source: Source, keys: readonly Key[]): Pick<Source, Key> {
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Source, Key>;
}
