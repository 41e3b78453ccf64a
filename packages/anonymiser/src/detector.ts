import { findBareUrls, findEmails, findHandles, findMarkedUrls, findPhones, findSpelledEmails } from './contacts';
import type { Lexicon } from './lexicon/lexicon';
import { findPeople } from './people/findPeople';
import { nameSecrets, secretsInRun } from './people/nameSecrets';
import { findTypedPlaceholders } from './placeholders';
import { compileRules, type Rule } from './rules';
import type { Secret, SecretKind } from './secret';
import { sentencesOf } from './text/sentences';
import { createTokeniser } from './text/tokens';
import { blankOut, type Range } from './text/words';

type IsKnown = (key: string) => boolean;

export interface Detector {
  /** What to hide, in order and without overlaps, and the words that surely name people. */
  detect(text: string, isKnown: IsKnown): { secrets: Secret[]; sureKeys: string[] };
  /** The people whom a text surely names, whatever the rules say. */
  surePeople(text: string, isKnown: IsKnown): Secret[];
}

/** In order of precedence: each sees only what the earlier ones left. */
const PATTERNS: [SecretKind, (text: string, lexicon: Lexicon) => Range[]][] = [
  ['url', findMarkedUrls],
  ['email', findEmails],
  ['email', findSpelledEmails],
  ['handle', findHandles],
  ['url', findBareUrls],
  ['phone', findPhones],
  ['word', findTypedPlaceholders],
];

export function createDetector(lexicon: Lexicon, wordRules: readonly Rule[]): Detector {
  const tokenise = createTokeniser(lexicon);
  const rules = compileRules(wordRules);

  function matchPatterns(text: string): { secrets: Secret[]; prose: string } {
    const secrets: Secret[] = [];
    let prose = text;
    for (const [kind, find] of PATTERNS) {
      const ranges = find(prose, lexicon);
      if (ranges.length === 0) continue;
      for (const { start, end } of ranges) secrets.push({ start, end, kind, key: text.slice(start, end) });
      prose = blankOut(prose, ranges);
    }
    return { secrets, prose };
  }

  return {
    detect(text, isKnown) {
      const { secrets, prose } = matchPatterns(text);
      const tokens = tokenise(prose);
      const { named, sure } = findPeople(sentencesOf(tokens), isKnown);
      const verdicts = rules.verdicts(tokens);
      const kindInRun = (key: string): SecretKind | undefined => {
        const verdict = rules.verdictOn(key);
        if (verdict !== false && isKnown(key)) return 'person';
        return verdict ? 'word' : undefined;
      };
      for (const [token, hide] of verdicts) if (!hide) named.delete(token);
      const names = nameSecrets(tokens, named, isKnown);
      const inName = coveredBy(names);
      for (const token of tokens) {
        const verdict = verdicts.get(token);
        if (verdict === false || inName(token)) continue;
        if (verdict) secrets.push({ start: token.start, end: token.end, kind: 'word', key: token.word.key });
        else if (token.word.language === 'nonLatin')
          for (const secret of secretsInRun(prose, token, kindInRun)) secrets.push(secret);
      }
      return {
        secrets: secrets.concat(names).sort((a, b) => a.start - b.start),
        sureKeys: [...sure].map(({ word }) => word.key),
      };
    },

    surePeople(text, isKnown) {
      const tokens = tokenise(matchPatterns(text).prose);
      const { named, sure } = findPeople(sentencesOf(tokens), isKnown);
      const starts = new Set([...sure].map(({ start }) => start));
      return nameSecrets(tokens, named, isKnown).filter(({ start }) => starts.has(start));
    },
  };
}

/** Asks of each token, in order, whether it starts inside one of the ordered ranges. */
function coveredBy(ranges: readonly Range[]): (token: Range) => boolean {
  let at = 0;
  return ({ start }) => {
    while ((ranges[at]?.end ?? Infinity) <= start) at += 1;
    return (ranges[at]?.start ?? Infinity) <= start;
  };
}
