import { z } from 'zod';
import { instantSchema } from '../time';
import { coachMessageSchema } from './coachMessage';
import { envelopeSchema } from './envelope';
import { momentSchema } from './moment';
import { patternReportSchema } from './patternReport';
import { profileSchema } from './profile';
import { dimensionSchema, qualitySchema } from './quality';
import { checkInSchema, sceneCardSchema } from './sceneCard';
import { wordRuleSchema } from './wordRule';

export const wholeRecordSchema = z.discriminatedUnion('type', [
  profileSchema,
  qualitySchema,
  dimensionSchema,
  momentSchema,
  coachMessageSchema,
  patternReportSchema,
  sceneCardSchema,
  checkInSchema,
  wordRuleSchema,
]);

/** A record that still has its content, deleted or not. */
export type WholeRecord = z.infer<typeof wholeRecordSchema>;
export type RecordType = WholeRecord['type'];
export type RecordOf<Type extends RecordType> = Extract<WholeRecord, { type: Type }>;
export type RecordInputOf<Type extends RecordType> = Extract<z.input<typeof wholeRecordSchema>, { type: Type }>;

export const RECORD_TYPES: RecordType[] = wholeRecordSchema.options.map((schema) => schema.shape.type.value);

/** All that stays of a record 30 days after its deletion. It keeps an old copy from coming back. */
export const purgedRecordSchema = envelopeSchema.extend({
  type: z.enum(RECORD_TYPES),
  deletedAt: instantSchema,
  purged: z.literal(true),
});
export type PurgedRecord = z.infer<typeof purgedRecordSchema>;

export type SyncRecord = WholeRecord | PurgedRecord;

export function isPurged(record: unknown): record is PurgedRecord {
  return (record as Partial<PurgedRecord> | null)?.purged === true;
}

export function parseRecord(input: unknown): z.ZodSafeParseResult<SyncRecord> {
  return (isPurged(input) ? purgedRecordSchema : wholeRecordSchema).safeParse(input);
}
