import type { Moment } from '@growth-journal/contract';
import { editMoment } from '@growth-journal/journal';
import type { ReactElement } from 'react';
import { LoadedScreen } from '@/components/ui';
import { useAccount, useDraft, useMoment, useQualityOf } from '@/hooks';
import { goBack } from '@/lib/navigation';
import { MomentForm, type MomentDraft } from './MomentForm';

export function EditMomentScreen({ id }: { id: string }): ReactElement {
  return (
    <LoadedScreen noun="Moment" query={useMoment(id)}>
      {(moment) => <Editor moment={moment} />}
    </LoadedScreen>
  );
}

function Editor({ moment }: { moment: Moment }): ReactElement | null {
  const { id, text, dimensionId, momentType, resistance, keptFromEndo, tags } = moment;
  const { journal } = useAccount();
  const { quality } = useQualityOf(dimensionId);
  const drafting = useDraft<MomentDraft>(`moment:${id}`);
  if (!drafting.draft) return null;
  return (
    <MomentForm
      title="Edit moment"
      dimensions={quality?.dimensions ?? []}
      values={{
        text,
        dimensionId,
        momentType,
        resistance,
        keptFromEndo,
        typedTags: tags.join(', '),
        ...drafting.draft,
      }}
      drafting={drafting}
      onSave={(fields) => editMoment(journal, id, fields).then(goBack)}
    />
  );
}
