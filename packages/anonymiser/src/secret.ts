import type { Range } from './text/words';

export const SECRET_KINDS = ['person', 'surname', 'email', 'phone', 'url', 'handle', 'word'] as const;
export type SecretKind = (typeof SECRET_KINDS)[number];

/** A stretch of text to hide. Secrets with the same key share a placeholder. */
export interface Secret extends Range {
  kind: SecretKind;
  key: string;
}

export function isName(kind: SecretKind): kind is 'person' | 'surname' {
  return kind === 'person' || kind === 'surname';
}
