import type { ReactElement } from 'react';
import { Notice } from './Notice';

/** Shows what saving would replace, so that the person can carry it over first. */
export function NewerVersion({ wording }: { wording: string }): ReactElement {
  return (
    <Notice
      tone="amber"
      icon="git-compare-outline"
      message={`This was changed after you began the draft below. It now reads: “${wording}”`}
    />
  );
}
