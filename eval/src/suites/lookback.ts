import type { Day } from '@growth-journal/contract';
import { lookBack } from '@growth-journal/endo';
import { addDays } from '@growth-journal/growth';
import { openSeededDevice } from '../device';
import { readLabelledJournal } from '../labelledJournal';
import { mean, recall, type Report } from '../report';

export async function lookbackSuite(file: string): Promise<Report> {
  const labelled = await readLabelledJournal(file);
  const { journal, qualityId, keyOf } = await openSeededDevice(labelled);
  const dayAt = (daysAgo: number | null): Day | null => (daysAgo === null ? null : addDays(journal.today(), -daysAgo));

  const results = await Promise.all(
    labelled.questions.map(async ({ text, relevant, search }) => {
      const ids = search
        ? await lookBack(journal, qualityId, {
            terms: search.terms,
            from: dayAt(search.fromDaysAgo),
            to: dayAt(search.toDaysAgo),
          })
        : [];
      const found = ids.map(keyOf);
      return { text, found, score: search && relevant.length > 0 ? [recall(relevant, found)] : [] };
    }),
  );
  const rows = results.map(({ text, score }) => ({ question: text.slice(0, 70), recall: mean(score) }));
  return {
    rows: [...rows, { question: 'Mean', recall: mean(results.flatMap(({ score }) => score)) }],
    raw: results.map(({ found }) => found),
  };
}
