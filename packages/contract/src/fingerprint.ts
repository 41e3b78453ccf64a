// Fingerprints are stored, so this hash never changes.
const BASE = 16_777_619;

const roll = (hash: number, code: number): number => (Math.imul(hash, BASE) + code) | 0;

function hashOf(text: string): number {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = roll(hash, text.charCodeAt(at));
  return hash;
}

/** Lets a record point at words without keeping a copy of them. */
export function fingerprintOf(words: string): string {
  return hashOf(words).toString(36);
}

/** The words with this length and fingerprint, wherever they now stand. A rolling hash keeps it to one pass. */
export function findFingerprint(
  text: string,
  { length, fingerprint }: { length: number; fingerprint: string },
): string | null {
  const wanted = parseInt(fingerprint, 36);
  const weightOfLeaving = hashOf('\u0001'.padEnd(Math.min(length, text.length) + 1, '\0'));
  let hash = hashOf(text.slice(0, length));
  for (let end = length; end <= text.length; end++) {
    if (hash === wanted) return text.slice(end - length, end);
    hash = (roll(hash, text.charCodeAt(end)) - Math.imul(text.charCodeAt(end - length), weightOfLeaving)) | 0;
  }
  return null;
}
