import { z } from 'zod';
import { instantSchema } from '../time';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'Expected an id such as a UUID');

/** What every synced record carries. */
export const envelopeSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deletedAt: instantSchema.nullable().default(null),
});
export type Envelope = z.infer<typeof envelopeSchema>;

/** Marks what the AI stand-in produced, so that it can be replaced once Gemini is on. */
export const demoFlagSchema = z.boolean().default(false);
