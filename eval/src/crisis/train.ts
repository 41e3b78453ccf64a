/** Cross-validates the crisis model, then trains it on every batch and writes its weights. See docs/privacy.md. */
import { readdir, writeFile } from 'node:fs/promises';
import { fires, read } from '@growth-journal/endo/crisis-model';
import { crisisRows } from '../suites/crisis';
import { readStatements } from './statements';
import { weigh } from './weigh';

const TRAINING = new URL('../../data/crisis/training/', import.meta.url);
const WEIGHTS = new URL('../../../packages/endo/src/crisis/weights.json', import.meta.url);
const FOLDS = 5;

const files = (await readdir(TRAINING)).sort();
const batches = await Promise.all(
  files.map(async (file) =>
    (await readStatements(new URL(file, TRAINING)))
      .filter(({ kind }) => kind !== 'other_language')
      .map((line) => ({ ...line, ...read(line.text) })),
  ),
);

const heldOut = Array.from({ length: FOLDS }).flatMap((_, fold) => {
  const weights = weigh(batches.filter((_, at) => at % FOLDS !== fold).flat());
  const unseen = batches.filter((_, at) => at % FOLDS === fold).flat();
  return unseen.map((line) => ({ ...line, fired: fires(line, weights) }));
});
console.log('Each batch, scored without the rules by a model that was not trained on it:');
console.table(crisisRows(heldOut));

await writeFile(WEIGHTS, `${JSON.stringify(weigh(batches.flat()), null, 1)}\n`);
