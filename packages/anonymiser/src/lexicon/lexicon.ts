import type * as lists from './lists.generated';
import { unpack } from './packing';

/** Folded words, by list. */
export type Lexicon = { readonly [List in keyof typeof lists]: ReadonlySet<string> };

let loading: Promise<Lexicon> | undefined;

export function loadLexicon(): Promise<Lexicon> {
  loading ??= import('./lists.generated').then(
    (packed) => ({
      commonWords: unpack(packed.commonWords),
      rareWords: unpack(packed.rareWords),
      firstNames: unpack(packed.firstNames),
      nonLatinNames: unpack(packed.nonLatinNames),
      surnames: unpack(packed.surnames),
      places: unpack(packed.places),
      properNouns: unpack(packed.properNouns),
      germanGrammar: unpack(packed.germanGrammar),
      foreignGrammar: unpack(packed.foreignGrammar),
      foreignWords: unpack(packed.foreignWords),
      domainEndings: unpack(packed.domainEndings),
    }),
    (error: unknown) => {
      // A browser fetches the lists, which fails offline. The next call tries again.
      loading = undefined;
      throw error;
    },
  );
  return loading;
}
