import { LONGEST_WORD } from '../lexicon/spelling';
import type { Secret } from '../secret';
import type { Token } from '../text/tokens';
import { UNSPACED_WORD } from '../text/words';
import { PARTICLES } from './cues';

const LONGEST_UNSPACED_NAME = 6;
const MOST_PARTICLES = 2;

/** The first word of a name is the person and each later one a surname, so "Priya Raman" starts as "priya" does. */
export function nameSecrets(
  tokens: readonly Token[],
  named: ReadonlySet<Token>,
  isKnown: (key: string) => boolean,
): Secret[] {
  const secrets: Secret[] = [];
  let lastAt = -Infinity;
  tokens.forEach((token, at) => {
    const { start, end, word } = token;
    if (!named.has(token)) return;
    const last = secrets[secrets.length - 1];
    const between = at - lastAt - 1 <= MOST_PARTICLES ? tokens.slice(lastAt + 1, at) : undefined;
    lastAt = at;
    if (last && between?.length === 0 && token.gap === 'hyphen' && last.key.length < LONGEST_WORD) {
      last.end = end;
      last.key += `-${word.key}`;
    } else if (
      between &&
      token.gap === 'space' &&
      between.every((part) => part.gap === 'space' && PARTICLES.has(part.word.key))
    ) {
      for (const part of [...between, token])
        secrets.push({ start: part.start, end: part.end, kind: 'surname', key: part.word.key });
    } else if (word.inEnglish !== 'name' && word.key.endsWith('s') && isKnown(word.key.slice(0, -1))) {
      // "priyas birthday"
      secrets.push({ start, end: end - 1, kind: 'person', key: word.key.slice(0, -1) });
    } else {
      secrets.push({ start, end, kind: 'person', key: word.key });
    }
  });
  return secrets;
}

/** Known words inside a run of Chinese, Japanese, Korean or Thai, where no space marks them out. */
export function secretsInRun(
  text: string,
  token: Token,
  kindOf: (key: string) => Secret['kind'] | undefined,
): Secret[] {
  const secrets: Secret[] = [];
  if (token.word.language !== 'nonLatin' || !UNSPACED_WORD.test(token.word.key)) return secrets;
  for (let start = token.start; start < token.end; start += 1) {
    for (let end = Math.min(token.end, start + LONGEST_UNSPACED_NAME); end > start; end -= 1) {
      const key = text.slice(start, end);
      const kind = kindOf(key);
      if (kind) {
        secrets.push({ start, end, kind, key });
        start = end - 1;
        break;
      }
    }
  }
  return secrets;
}
