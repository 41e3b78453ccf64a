import type { HiddenText } from '@growth-journal/contract';

// A consonant and a digit come first, so an alias is never a word or a number.
const CONSONANTS = 'bcdfghjkmnpqrstvwxyz';
const DIGITS = '23456789';
const HEADS = CONSONANTS.length * DIGITS.length;
const SHORT_ALIASES = HEADS * 36 ** 2;

export interface Aliases {
  alias(id: string): HiddenText;
  idOf(alias: string): string | undefined;
}

function spell(serial: number): string {
  const head = CONSONANTS.charAt(serial % CONSONANTS.length) + DIGITS.charAt((serial % HEADS) / CONSONANTS.length);
  return (
    head +
    Math.floor(serial / HEADS)
      .toString(36)
      .padStart(2, '0')
  );
}

export function createAliases(randomId: () => string): Aliases {
  const aliases = new Map<string, string>();
  const ids = new Map<string, string>();
  return {
    alias(id) {
      let alias = aliases.get(id);
      if (alias === undefined) {
        let serial = parseInt(randomId().slice(-12), 16) % SHORT_ALIASES;
        if (Number.isNaN(serial)) throw new Error('randomId must return a UUID.');
        while (ids.has(spell(serial))) serial += 1;
        alias = spell(serial);
        aliases.set(id, alias);
        ids.set(alias, id);
      }
      return alias as HiddenText;
    },
    idOf: (alias) => ids.get(alias.trim().toLowerCase()),
  };
}
