import { addDays } from '@growth-journal/growth';
import { countMoments } from '@growth-journal/journal';
import type { ReactElement } from 'react';
import { FigureTile, Row } from '@/components/ui';
import { useJournalQuery } from '@/hooks';

export function Figures({ qualityId }: { qualityId: string }): ReactElement {
  const { data } = useJournalQuery(['figures', qualityId], ['moment', 'dimension'], async (journal) => {
    const today = journal.today();
    return {
      today: await countMoments(journal, { qualityId, from: today, to: today }),
      week: await countMoments(journal, { qualityId, from: addDays(today, -6) }),
      month: await countMoments(journal, { qualityId, from: addDays(today, -29) }),
    };
  });
  return (
    <Row gap="md" wrap>
      <FigureTile label="Today" figure={data?.today} ink="green" />
      <FigureTile label="Last 7 days" figure={data?.week} />
      <FigureTile label="Last 30 days" figure={data?.month} />
    </Row>
  );
}
