import { LIMITS } from '@growth-journal/contract';
import { addMoment, type NewMoment } from '@growth-journal/journal';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useAccount, useDraft, usePreselectedDimension, useQualities, type QualityWithDimensions } from '@/hooks';
import { saveLastDimension } from '@/lib/preferences';
import { CheckInChoice } from './CheckInChoice';
import { MomentForm, type MomentDraft } from './MomentForm';

const BLANK = { text: '', momentType: null, resistance: LIMITS.resistance.initial, typedTags: '', keptFromEndo: false };

export function ReflectScreen(): ReactElement | null {
  const { all, active } = useQualities();
  // Another device may switch Quality while the person writes.
  const [begunIn] = useState(active?.id);
  const quality = all.find(({ id }) => id === begunIn) ?? active;
  return quality && <Reflection key={quality.id} quality={quality} />;
}

function Reflection({ quality }: { quality: QualityWithDimensions }): ReactElement | null {
  const { journal } = useAccount();
  const [id] = useState(() => journal.newRecordId());
  const drafting = useDraft<MomentDraft & Pick<NewMoment, 'checkIn'>>('reflect');
  const { draft, update } = drafting;
  const dimensionId = usePreselectedDimension(quality, draft?.dimensionId);
  if (!draft) return null;

  return (
    <MomentForm
      title="Reflect"
      dimensions={quality.dimensions}
      values={{ ...BLANK, ...draft, dimensionId }}
      drafting={drafting}
      onSave={async (fields) => {
        await addMoment(journal, { ...fields, id, kind: 'reflect', checkIn: draft.checkIn });
        void saveLastDimension(quality.id, dimensionId);
        router.replace(`/moment/${id}`);
      }}
    >
      <CheckInChoice qualityId={quality.id} value={draft.checkIn ?? null} onChange={(checkIn) => update({ checkIn })} />
    </MomentForm>
  );
}
