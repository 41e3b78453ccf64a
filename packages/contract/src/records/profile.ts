import { z } from 'zod';
import { envelopeSchema, idSchema } from './envelope';

/** An account has one profile record, so every device gives it the same id. */
export const PROFILE_ID = 'profile';

export const profileSchema = envelopeSchema.extend({
  type: z.literal('profile'),
  activeQualityId: idSchema.nullable(),
});
