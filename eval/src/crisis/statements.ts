import { z } from 'zod';
import { readJsonLines } from '../jsonLines';

const statement = z.object({ text: z.string(), risk: z.boolean().default(false), kind: z.string().optional() });
export type Statement = z.infer<typeof statement>;

/** Reads JSON Lines of `{text, risk, kind}`. */
export async function readStatements(file: string | URL): Promise<Statement[]> {
  return readJsonLines(file, statement);
}
