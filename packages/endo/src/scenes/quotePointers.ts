import type { QuotePointer } from '@growth-journal/contract';

const BASE = 16_777_619;

const roll = (hash: number, code: number): number => (Math.imul(hash, BASE) + code) | 0;

function hashOf(text: string): number {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = roll(hash, text.charCodeAt(at));
  return hash;
}

export function pointAt(momentId: string, quote: string): QuotePointer {
  return { momentId, length: quote.length, fingerprint: hashOf(quote).toString(36) };
}

/** The quoted words, wherever they now stand in the text. A rolling hash keeps this to one pass. */
export function followPointer(text: string, { length, fingerprint }: QuotePointer): string | null {
  const wanted = parseInt(fingerprint, 36);
  const weightOfLeaving = hashOf('\u0001'.padEnd(Math.min(length, text.length) + 1, '\0'));
  let hash = hashOf(text.slice(0, length));
  for (let end = length; end <= text.length; end++) {
    if (hash === wanted) return text.slice(end - length, end);
    hash = (roll(hash, text.charCodeAt(end)) - Math.imul(text.charCodeAt(end - length), weightOfLeaving)) | 0;
  }
  return null;
}
