import { editMoment, getRecord, listMoments, retryAnalysis, setKeptFromEndo } from '@growth-journal/journal';
import { RemoteError } from '@growth-journal/remote';
import { expect, onTestFinished, test } from 'vitest';
import { AnalysisQueue } from '../src';
import { blocked, useStack } from './support/stack';

const stack = useStack();

async function startQueue(endo = stack.endo) {
  const queue = new AnalysisQueue(endo);
  onTestFinished(() => queue.stop());
  await queue.setOnline(true);
  return queue;
}
const states = async () =>
  (await listMoments(stack.journal, {}, 50)).reverse().map(({ analysisState }) => analysisState);

test('moments go in batches of ten, without those that are too short or kept', async () => {
  await stack.write('ok');
  await stack.write('Private', { keptFromEndo: true });
  for (let count = 0; count < 12; count++) await stack.write(`Moment ${count}`, { tags: ['work'] });
  await startQueue();
  expect(stack.gemini.requests.map(({ data }) => data.items.length)).toEqual([10, 2]);
  expect(stack.gemini.requests[0].data.knownTags).toEqual(['work']);
  expect(await states()).toEqual(['skipped', 'pending', ...Array(12).fill('done')]);
});

test('it retries after 10 s, 60 s and 5 min, across restarts, then fails until asked again', async () => {
  stack.gemini.scripts.analyse = () => ({ status: 503 });
  await stack.write('A moment');
  let queue = await startQueue();
  for (const [spent, delay] of [10_000, 60_000, 300_000].entries()) {
    stack.clock.now += delay - 1;
    await queue.run();
    expect(stack.gemini.requests).toHaveLength(spent + 1);
    stack.clock.now += 1;
    if (spent === 1) {
      queue.stop();
      queue = await startQueue();
    } else await queue.run();
  }
  expect([stack.gemini.requests.length, await states()]).toEqual([4, ['failed']]);
  delete stack.gemini.scripts.analyse;
  await retryAnalysis(stack.journal);
  await queue.run();
  expect(await states()).toEqual(['done']);
});

test('neither a rate limit nor going offline spends a retry', async () => {
  await stack.write('A moment');
  let calls = 0;
  const queue = new AnalysisQueue({
    ...stack.endo,
    async ask() {
      if (++calls % 2) throw new RemoteError('rate_limited', 'Wait');
      void queue.setOnline(false);
      throw new RemoteError('network', 'Gone');
    },
  });
  onTestFinished(() => queue.stop());
  for (let round = 0; round < 10; round++) {
    await queue.setOnline(true);
    stack.clock.now += 600_000;
  }
  expect([calls, await states()]).toEqual([10, ['pending']]);
});

test('a late result lands on neither changed text nor a moment kept meanwhile', async () => {
  const [edited, kept] = [await stack.write('So proud'), await stack.write('So glad')];
  stack.gemini.scripts.analyse = async (_request, canned) => {
    delete stack.gemini.scripts.analyse;
    await editMoment(stack.journal, edited.id, { text: 'So scared', dimensionId: stack.voice });
    await setKeptFromEndo(stack.journal, kept.id, true);
    return { answer: canned() };
  };
  await startQueue();
  expect(await getRecord(stack.journal, 'moment', edited.id)).toMatchObject({ sentiment: 'negative' });
  expect(await getRecord(stack.journal, 'moment', kept.id)).toMatchObject({ sentiment: null, aiTags: [] });
});

test('a missing, malformed or blocked result fails only its own moment', async () => {
  for (const text of ['left out', 'malformed', 'forbidden', 'sound']) await stack.write(text);
  stack.gemini.scripts.analyse = ({ data: { items } }, canned) => {
    if (items.some(({ text }) => text === 'forbidden')) return blocked;
    const [result] = canned().results;
    return {
      answer: { results: { 'left out': [], malformed: [{ ...result, score: 7 }], sound: [result] }[items[0].text] },
    };
  };
  await startQueue();
  expect(await states()).toEqual(['pending', 'pending', 'skipped', 'done']);
  expect(await listMoments(stack.journal, { search: 'forbidden' }, 1)).toMatchObject([{ risk: true, sentiment: null }]);
  expect(await listMoments(stack.journal, { forEndo: true }, 9)).toHaveLength(3);
});

test('tags come back with names restored and no raw placeholder', async () => {
  const { id } = await stack.write('Told Priya no');
  const tags = ['Refusing [PERSON1]', 'missing [PERSON9]', '#Work', 'a fourth'];
  stack.gemini.scripts.analyse = (_request, canned) => ({ answer: { results: [{ ...canned().results[0], tags }] } });
  await startQueue();
  expect((await getRecord(stack.journal, 'moment', id)).aiTags).toEqual(['refusing Priya', 'missing someone', 'work']);
});
