import { z } from 'zod';
import { boundedText } from '../text';
import { daySchema } from '../time';
import { demoFlagSchema, envelopeSchema, idSchema } from './envelope';

const findingSchema = boundedText('A finding', 1, 400);
const MOST_FINDINGS = 20;

export const patternFindingsSchema = z.object({
  repeated: z.array(findingSchema).max(MOST_FINDINGS),
  avoided: z.array(findingSchema).max(MOST_FINDINGS),
  shifts: z
    .array(z.object({ from: findingSchema, to: findingSchema, note: boundedText('The note', 0, 400) }))
    .max(MOST_FINDINGS),
});

export const patternReportSchema = envelopeSchema.extend({
  type: z.literal('patternReport'),
  qualityId: idSchema,
  periodStart: daySchema,
  periodEnd: daySchema,
  ...patternFindingsSchema.shape,
  demo: demoFlagSchema,
});
export type PatternReport = z.infer<typeof patternReportSchema>;
