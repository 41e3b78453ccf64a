import { LIMITS, type SceneCard } from '@growth-journal/contract';
import { editCard, type CardWording } from '@growth-journal/journal';
import type { ReactElement } from 'react';
import { Button, Choice, DiscardDraft, Field, FormProblem, LoadedScreen, optionOf, Screen } from '@/components/ui';
import { useAccount, useDraft, useQualities, useScene, useSubmission } from '@/hooks';
import { goBack } from '@/lib/navigation';
import { STEPS } from './steps';

export function EditSceneScreen({ id }: { id: string }): ReactElement {
  return (
    <LoadedScreen noun="Scene" query={useScene(id)}>
      {({ card }) => <Editor card={card} />}
    </LoadedScreen>
  );
}

function Editor({ card }: { card: SceneCard }): ReactElement | null {
  const { journal } = useAccount();
  const dimensions = useQualities().all.find(({ id }) => id === card.qualityId)?.dimensions ?? [];
  const drafting = useDraft<CardWording>(`about:${card.id}`);
  const { draft, update } = drafting;
  const { submit, error } = useSubmission(() => editCard(journal, card.id, draft ?? {}).then(goBack));
  if (!draft) return null;
  const { title, mentalLoop, newPath, steps, dimensionId } = { ...card, ...draft };

  const footer = (
    <>
      <FormProblem error={error} />
      <Button label="Save" onPress={submit} />
    </>
  );
  return (
    <Screen title="Edit card" footer={footer} actions={<DiscardDraft drafting={drafting} />}>
      <Field label="Title" value={title} onChangeText={(typed) => update({ title: typed })} limit={LIMITS.cardTitle} />
      <Field
        label="Mental Loop"
        value={mentalLoop}
        onChangeText={(typed) => update({ mentalLoop: typed })}
        lines={4}
        limit={LIMITS.cardText}
      />
      <Field
        label="New Path"
        value={newPath}
        onChangeText={(typed) => update({ newPath: typed })}
        lines={4}
        limit={LIMITS.cardText}
      />
      {steps &&
        STEPS.map(({ step, label }) => (
          <Field
            key={step}
            label={label}
            value={steps[step]}
            onChangeText={(typed) => update({ steps: { ...steps, [step]: typed } })}
            lines={2}
            limit={LIMITS.cardText}
          />
        ))}
      <Choice
        label="Dimension"
        options={dimensions.map(optionOf)}
        value={dimensionId}
        onChange={(picked) => update({ dimensionId: picked })}
        onClear={() => update({ dimensionId: null })}
      />
    </Screen>
  );
}
