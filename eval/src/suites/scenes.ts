import { createEndo, findScenes, listScenes, prepareScenes } from '@growth-journal/endo';
import { openSeededDevice } from '../device';
import { readLabelledJournal } from '../labelledJournal';
import { connectModel } from '../model';
import type { Report, SuiteOptions } from '../report';

/** A card finds a loop if it cites three of the loop's moments and those are at least half of its sources. */
function finds(sources: readonly string[], loop: readonly string[]): boolean {
  const shared = sources.filter((key) => loop.includes(key)).length;
  return shared >= 3 && shared >= sources.length / 2;
}

export async function scenesSuite(file: string, options: SuiteOptions): Promise<Report> {
  const labelled = await readLabelledJournal(file);
  const { journal, qualityId, keyOf } = await openSeededDevice(labelled);
  const model = await connectModel(file, options);
  const endo = createEndo(journal, model.remote, labelled.profile);
  const sent = [...(await prepareScenes(endo, qualityId)).sent.values()].map(({ moment }) => keyOf(moment.id));
  const outcome = await model.attempt('scenes', () => findScenes(endo, qualityId)).finally(model.close);

  const cards = (await listScenes(journal, qualityId)).map(({ card: { title, mentalLoop, newPath }, sources }) => ({
    title,
    mentalLoop,
    newPath,
    sources: sources.map(({ moment }) => keyOf(moment.id)),
  }));
  const loops = labelled.loops.map(({ key, moments }) => ({
    loop: key,
    sent: `${moments.filter((own) => sent.includes(own)).length} of ${moments.length}`,
    found: cards.find(({ sources }) => finds(sources, moments))?.title ?? '',
  }));
  const found = `${loops.filter((loop) => loop.found).length} of ${loops.length} loops in ${cards.length} cards`;
  const total = {
    loop: `All, by ${model.name}`,
    sent: `${sent.length} of ${labelled.moments.length}`,
    found: outcome ? found : 'waiting for an answer',
  };
  return { rows: [...loops, total], raw: cards };
}
