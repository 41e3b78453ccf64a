import { readFile } from 'node:fs/promises';
import { z } from 'zod';

const statement = z.object({ text: z.string(), risk: z.boolean().default(false), kind: z.string().optional() });
export type Statement = z.infer<typeof statement>;

/** Reads JSON Lines of `{text, risk, kind}`. */
export async function readStatements(file: string | URL): Promise<Statement[]> {
  const lines = (await readFile(file, 'utf8')).split('\n').filter((line) => line.trim());
  return lines.map((line) => statement.parse(JSON.parse(line)));
}
