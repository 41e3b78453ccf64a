// Every repetition here is bounded or can start at one place only, which keeps matching linear.
import type { Lexicon } from '../lexicon/lexicon';
import { isEnglish } from '../lexicon/spelling';
import { GRAMMAR } from '../lexicon/vocabulary';
import { rangesOf, type Range } from '../text/words';

const EMAIL =
  /(?<![\p{L}\p{M}\p{N}_.%+'-])[\p{L}\p{M}\p{N}_.%+'-]+(?:@| @ (?=[\w-]{1,63}\.[a-z]{2}))[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}_-]|\.(?=[\p{L}\p{N}]))*/gu;
const SPELLED_EMAIL =
  /(?<![\w.+-])[\w.+-]{1,64} ?(?: at |[([]at[)\]]) ?[\w-]{1,63} ?(?: dot |[([]dot[)\]]) ?(?:com|org|net|edu|co|io|de)\b(?: dot [a-z]{2}\b)?|(?<![\w.+-])[\w.+-]{1,64} at (?:gmail|hotmail|outlook|yahoo|icloud)\.[a-z.]{1,5}[a-z]/gi;
const MARKED_URL = /(?:(?:https?|ftp|file|(?<![a-z])[a-z]{2,12}):\/\/|(?<![a-z])www\.)[^\s<>"“”\0]+/gi;
const BARE_URL =
  /(?<![\p{L}\p{N}-]|[\p{L}\p{N}]\.)[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+(?::\d{2,5})?(?:[/?#][^\s<>"“”\0]+)?/gu;
const IP_ADDRESS = /^\d{1,3}(?:\.\d{1,3}){3}[:/]/;
const HANDLE =
  /(?:[@＠](?!\d{1,2}(?:[:.]\d\d)?(?:[ap]m)?(?![\p{L}\p{N}_]))|(?<![\p{L}\p{N}/])u\/)[\p{L}\p{N}_](?:[\p{L}\p{M}\p{N}_]|[.-](?=[\p{L}\p{N}_]))*/gu;
const SURE_ENDINGS = /^(?:com|org|net|edu|gov|io|co|uk|de|app|dev|blog|info)$/;

/** Leaves the sentence its full stop or bracket. */
function trimmed(text: string, { start, end }: Range): Range {
  while (`.,;:!?)]}'’…`.includes(text.charAt(end - 1))) end -= 1;
  return { start, end };
}

/** "inkandmoss.me" is an address; "tired.so" and "rest.Then" lack a space. */
function isAddress(lexicon: Lexicon, candidate: string): boolean {
  if (IP_ADDRESS.test(candidate)) return true;
  const host = candidate.split(/[:/?#]/, 1)[0] ?? '';
  const labels = host.toLowerCase().split('.');
  const isWord = (label: string): boolean => GRAMMAR.has(label) || isEnglish(lexicon, label) || /^\d+$/.test(label);
  return labels.some((label, at) => {
    if (at === 0 || !lexicon.domainEndings.has(label)) return false;
    if (SURE_ENDINGS.test(label) || !isWord(label) || candidate[host.length] === '/') return true;
    return at === labels.length - 1 && !/\.[A-Z][a-z]+$/.test(host) && !labels.every(isWord);
  });
}

export function findEmails(text: string): Range[] {
  if (!text.includes('@')) return [];
  // "home@5pm" is a time.
  return rangesOf(text, EMAIL).filter(({ start, end }) => !/@\d\d?(?:[ap]m)?$/.test(text.slice(start, end)));
}

export function findSpelledEmails(text: string): Range[] {
  return /dot\b|at [gyhoi]\w{4,6}\./i.test(text) ? rangesOf(text, SPELLED_EMAIL) : [];
}

export function findMarkedUrls(text: string): Range[] {
  return /:\/\/|www\./i.test(text) ? rangesOf(text, MARKED_URL).map((range) => trimmed(text, range)) : [];
}

export function findBareUrls(text: string, lexicon: Lexicon): Range[] {
  if (!/\.[^\s.]/.test(text)) return [];
  return rangesOf(text, BARE_URL)
    .map((range) => trimmed(text, range))
    .filter(({ start, end }) => isAddress(lexicon, text.slice(start, end)));
}

export function findHandles(text: string): Range[] {
  return /[@＠/]/.test(text) ? rangesOf(text, HANDLE) : [];
}
