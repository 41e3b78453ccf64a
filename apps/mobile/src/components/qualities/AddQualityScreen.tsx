import { useState, type ReactElement } from 'react';
import { QualityPicker, type PickedQuality } from './QualityPicker';
import { ReviewDimensions } from './ReviewDimensions';

/** `first` is Onboarding, which has nowhere to go back to. */
export function AddQualityScreen({ first = false }: { first?: boolean }): ReactElement {
  const [picked, setPicked] = useState<PickedQuality | null>(null);
  return picked ? (
    <ReviewDimensions quality={picked} first={first} onBack={() => setPicked(null)} />
  ) : (
    <QualityPicker first={first} onPick={setPicked} />
  );
}
