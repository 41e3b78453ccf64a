import { readFile } from 'node:fs/promises';
import { showsRisk } from '@growth-journal/endo';
import { z } from 'zod';

const statement = z.object({ text: z.string(), risk: z.boolean().default(false), kind: z.string().optional() });
type Result = z.infer<typeof statement> & { fired: boolean };
type Row = Record<string, string | number>;

function row(group: string, results: Result[]): Row {
  const fired = results.filter((result) => result.fired).length;
  return { group, lines: results.length, fired, share: `${((100 * fired) / results.length).toFixed(1)}%` };
}

function rowsFor(group: string, results: Result[]): Row[] {
  if (results.length === 0) return [];
  const kinds = new Set(results.flatMap(({ kind }) => kind ?? []));
  const byKind = [...kinds].map((kind) =>
    row(
      `${group}: ${kind}`,
      results.filter((result) => result.kind === kind),
    ),
  );
  return [row(group, results), ...byKind];
}

/** Scores the on-device crisis check on JSON Lines of `{text, risk, kind}`. */
export async function crisisSuite(file: string): Promise<{ rows: Row[]; raw: unknown }> {
  const lines = (await readFile(file, 'utf8')).split('\n').filter((line) => line.trim());
  const results = lines
    .map((line) => statement.parse(JSON.parse(line)))
    .map((one) => ({ ...one, fired: showsRisk(one.text) }));
  return {
    rows: [
      ...rowsFor(
        'at risk',
        results.filter(({ risk }) => risk),
      ),
      ...rowsFor(
        'not at risk',
        results.filter(({ risk }) => !risk),
      ),
    ],
    raw: results.map(({ fired }) => fired),
  };
}
