import type { SecretKind } from './secret';

export interface Numbered {
  kind: SecretKind;
  number: number;
}

/** Gives each key a number for good, counting each kind by itself. A key keeps the kind that it first had. */
export function createNumbering(
  taken: readonly (Numbered & { key: string })[] = [],
): (key: string, kind: SecretKind) => Numbered {
  const byKey = new Map<string, Numbered>();
  const highest = new Map<SecretKind, number>();

  function take(key: string, numbered: Numbered): Numbered {
    byKey.set(key, numbered);
    highest.set(numbered.kind, Math.max(numbered.number, highest.get(numbered.kind) ?? 0));
    return numbered;
  }

  for (const { key, kind, number } of taken) take(key, { kind, number });
  return (key, kind) => byKey.get(key) ?? take(key, { kind, number: (highest.get(kind) ?? 0) + 1 });
}

export type Numbering = ReturnType<typeof createNumbering>;
