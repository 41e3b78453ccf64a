import { randomUUID } from 'node:crypto';
import { createAnonymiser, loadLexicon } from '../src';
import type { AnonymiserOptions } from '../src/anonymiser';

const lexicon = await loadLexicon();

export function anonymiser(options: Partial<AnonymiserOptions> = {}) {
  return createAnonymiser({ lexicon, profile: { displayName: '', email: '' }, rules: [], ...options });
}

export function exchange(options: Partial<AnonymiserOptions> = {}) {
  return anonymiser(options).begin(randomUUID);
}

export function hidden(text: string, options: Partial<AnonymiserOptions> = {}): string {
  return exchange(options).hide(text).text;
}
