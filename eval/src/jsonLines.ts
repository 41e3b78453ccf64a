import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Each line that is not blank, parsed. An error names its line. */
export function readJsonLines<Schema extends z.ZodType>(file: string | URL, schema: Schema): z.output<Schema>[] {
  const lines = new TextDecoder().decode(readFileSync(file)).split(/\r\n?|\n/);
  return lines.flatMap((line, index) => {
    try {
      return line.trim() ? [schema.parse(JSON.parse(line))] : [];
    } catch (error) {
      throw new Error(`line ${index + 1}: ${explain(error)}`);
    }
  });
}

export function explain(error: unknown): string {
  return error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
}
