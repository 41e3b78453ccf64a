import type * as lists from './lists.generated';
import { unpack } from './packing';

/** Folded words, by list. */
export type Lexicon = { readonly [List in keyof typeof lists]: ReadonlySet<string> };

let loading: Promise<Lexicon> | undefined;

export function loadLexicon(): Promise<Lexicon> {
  loading ??= import('./lists.generated').then(
    (packed) =>
      Object.fromEntries(Object.entries(packed).map(([list, words]) => [list, unpack(words)])) as unknown as Lexicon,
    (error: unknown) => {
      // A browser fetches the lists, which fails offline. The next call tries again.
      loading = undefined;
      throw error;
    },
  );
  return loading;
}
