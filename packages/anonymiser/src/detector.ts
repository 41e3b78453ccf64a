import { findBareHandles, findBareUrls, findEmails, findHandles, findMarkedUrls } from './patterns/addresses';
import { DISGUISED_SIGN, findDisguisedPhones, findPhones } from './patterns/phones';
import { findSpelledEmails, findSpelledUrls, SPELLED_SIGN } from './patterns/spelled';
import type { Lexicon } from './lexicon/lexicon';
import { doubtfulNames, findPeople, type IsKnown } from './people/findPeople';
import { nameSecrets, secretsBesideDigits, secretsInRun } from './people/nameSecrets';
import { findTypedPlaceholders } from './placeholders';
import { compileRules, type Rule } from './rules';
import type { Secret, SecretKind } from './secret';
import { inSentences } from './text/sentences';
import { createTokeniser } from './text/tokens';
import { blankOut, type Range } from './text/words';

export interface Detector {
  /** What to hide, in order and without overlaps, and the words that surely name people. `wasHidden` adds doubtful names. */
  detect(text: string, isKnown: IsKnown, wasHidden?: IsKnown): { secrets: Secret[]; sureKeys: string[] };
  /** The people whom a text surely names, and all whom it probably does, whatever the rules say. */
  people(text: string, isKnown: IsKnown): { sure: Secret[]; likely: Secret[] };
}

/** In order of precedence: each sees only what the earlier ones left. Its sign spares most texts the search. */
const PATTERNS: { kind: SecretKind; sign: RegExp; find: (text: string, lexicon: Lexicon) => Range[] }[] = [
  { kind: 'url', sign: /:\/\/|www\./i, find: findMarkedUrls },
  { kind: 'email', sign: SPELLED_SIGN, find: findSpelledEmails },
  { kind: 'email', sign: /@/, find: findEmails },
  { kind: 'handle', sign: /[@＠]|u\//, find: findHandles },
  { kind: 'url', sign: SPELLED_SIGN, find: findSpelledUrls },
  { kind: 'url', sign: /\.[^\s.]/, find: findBareUrls },
  { kind: 'phone', sign: /\p{Nd}(?:\P{Nd}{0,4}\p{Nd}){6}/u, find: findPhones },
  { kind: 'phone', sign: DISGUISED_SIGN, find: findDisguisedPhones },
  { kind: 'word', sign: /[\d[<{]/, find: findTypedPlaceholders },
  { kind: 'handle', sign: /[_#$]|[a-z]\d|username|gamertag|handle|insta|ig\b|snap|tiktok/i, find: findBareHandles },
];

function matchPatterns(text: string, lexicon: Lexicon): { secrets: Secret[]; prose: string } {
  const secrets: Secret[] = [];
  let prose = text;
  for (const { kind, sign, find } of PATTERNS) {
    if (!sign.test(prose)) continue;
    const ranges = find(prose, lexicon);
    if (ranges.length === 0) continue;
    for (const { start, end } of ranges) secrets.push({ start, end, kind, key: text.slice(start, end) });
    prose = blankOut(prose, ranges);
  }
  return { secrets, prose };
}

export function createDetector(lexicon: Lexicon, wordRules: readonly Rule[]): Detector {
  const tokenise = createTokeniser(lexicon);
  const rules = compileRules(wordRules);

  return {
    detect(text, isKnown, wasHidden) {
      const { secrets, prose } = matchPatterns(text, lexicon);
      const uses = inSentences(tokenise(prose));
      const { named, sure } = findPeople(uses, isKnown);
      if (wasHidden) for (const use of doubtfulNames(uses, wasHidden)) named.add(use);
      const verdicts = rules.verdicts(uses);
      const kindInRun = (key: string): SecretKind | undefined => {
        const verdict = rules.verdictOn(key);
        if (verdict !== false && isKnown(key)) return 'person';
        return verdict ? 'word' : undefined;
      };
      verdicts.forEach((hide, use) => {
        if (!hide) named.delete(use);
        else if (!named.has(use)) secrets.push({ start: use.start, end: use.end, kind: 'word', key: use.word.key });
      });
      uses.forEach((use) => {
        if (named.has(use) || verdicts.has(use)) return;
        if (use.word.hasDigit) secrets.push(...secretsBesideDigits(prose, use, kindInRun));
        else if (use.word.language === 'nonLatin') secrets.push(...secretsInRun(prose, use, kindInRun));
      });
      return {
        secrets: secrets.concat(nameSecrets(named, isKnown)).sort((a, b) => a.start - b.start),
        sureKeys: [...sure].map(({ word }) => word.key),
      };
    },

    people(text, isKnown) {
      const uses = inSentences(tokenise(matchPatterns(text, lexicon).prose));
      const { named, sure } = findPeople(uses, isKnown);
      const starts = new Set([...sure].map(({ start }) => start));
      const likely = nameSecrets(named, isKnown);
      return { sure: likely.filter(({ start }) => starts.has(start)), likely };
    },
  };
}
