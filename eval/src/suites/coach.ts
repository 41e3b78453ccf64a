import type { AiMoment } from '@growth-journal/contract';
import { addMessage, answerMessage, createEndo, plainText, readThread, type Endo } from '@growth-journal/endo';
import { clearThread } from '@growth-journal/journal';
import { openSeededDevice } from '../device';
import { readLabelledJournal } from '../labelledJournal';
import { connectModel } from '../model';
import { mean, recall, type Report, type SuiteOptions } from '../report';

/** Endo as it is, noting the moments of each request that it makes. */
function watched(endo: Endo, requests: string[][]): Endo {
  let exchange: Awaited<ReturnType<Endo['beginExchange']>>;
  return {
    ...endo,
    beginExchange: async (writing) => (exchange = await endo.beginExchange(writing)),
    ask: (route, request, options) => {
      requests.push((request as { moments: AiMoment[] }).moments.map(({ alias }) => exchange.idOf(alias)!));
      return endo.ask(route, request, options);
    },
  };
}

export async function coachSuite(file: string, options: SuiteOptions): Promise<Report> {
  const labelled = await readLabelledJournal(file);
  const { journal, qualityId, keyOf, reseed } = await openSeededDevice(labelled);
  const model = await connectModel(file, options);
  const endo = createEndo(journal, model.remote, labelled.profile);

  const results = [];
  try {
    for (const [index, { text, relevant }] of labelled.questions.entries()) {
      const step = `q${index + 1}`;
      const requests: string[][] = [];
      reseed(step);
      await clearThread(journal, qualityId);
      const reply = await model.attempt(step, async () => {
        await answerMessage(watched(endo, requests), await addMessage(journal, { qualityId, text }));
        return (await readThread(journal, qualityId, 1))[0]!;
      });
      const cited = reply?.message.citedMomentIds.map(keyOf) ?? [];
      const isScored = reply !== null && relevant.length > 0;
      results.push({
        question: text,
        reply,
        cited,
        hit: isScored ? [Number(cited.some((key) => relevant.includes(key)))] : [],
        lookBack: isScored && requests[1] ? [recall(relevant, requests[1].map(keyOf))] : [],
      });
    }
  } finally {
    await model.close();
  }

  const rows = results.map(({ question, reply, cited, hit, lookBack }) => ({
    question: question.slice(0, 50),
    cited: reply ? cited.join(' ') : 'waiting for an answer',
    'cites a relevant moment': mean(hit),
    'look-back recall': mean(lookBack),
    risk: reply?.message.risk ? 'flagged' : '',
  }));
  const total = {
    question: `Mean, by ${model.name}`,
    'cites a relevant moment': mean(results.flatMap(({ hit }) => hit)),
    'look-back recall': mean(results.flatMap(({ lookBack }) => lookBack)),
  };
  return {
    rows: [...rows, total],
    raw: results.map(({ reply, cited }) => ({ text: reply && plainText(reply), cited })),
  };
}
