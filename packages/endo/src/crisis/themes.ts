import { follows, type Mention } from './mentions';

/**
 * Combinations of concepts that say more than their parts. None fires alone: the model learns what each weighs.
 *
 *   a|b   either concept      a > b   b soon after a, in one sentence      a + b   b anywhere nearby
 */
const THEMES = [
  // Dying
  'outright',
  'suicide',
  'killMyself',
  'myDeath',
  'unbeing',
  'want|will > die|dead',
  'dwell + die|dead',
  'die|dead + welcome|want',
  'endIt',
  'want|will|dwell > endIt|killMyself|suicide',
  'myDeath|unbeing + want|welcome|dwell',
  'want > absent|vanish',
  'absent + welcome',
  'outright|killMyself|suicide|die + earnest|often',
  'would > fatality + welcome',
  'notWake',
  'notWake + want|welcome',
  'fatality + want|welcome',
  'vehicle > hurtsMe|strike + want|welcome',
  'vehicle + want|dwell + welcome|end',
  'vanish|sleep|end|absent + forever',
  'vanish > life|alive',
  'refuse > alive|life',
  'refuse > here|goOn',
  'refuse > wake',
  'pointless > alive|life',
  'pointless > here|goOn',
  'alive|here|goOn + not + anymore',
  'want > not > alive|here',
  'alive + want > not',
  'wake > want > not',
  'alive|life + want > end',
  'alive + pain|distress|refuse|pointless',
  'life|alive > pointless|refuse',
  'not > here',
  'afterlife + want|soon',
  // Being a burden
  'absent + betterOff',
  'myDeath|unbeing|dead + betterOff|unmissed',
  'absent + unmissed',
  'burden + absent|myDeath|unbeing|die|dead|alive|vanish|forever',
  'burden + betterOff|noNeed|anymore|soon',
  'they > would > betterOff',
  'payout + absent|myDeath|dead|betterOff|fatality',
  // Preparing
  'farewell + letter|last|conceal|forever',
  'farewell + they|soon|decided|absent',
  'write > letter + found|absent|they|decided|affairs|welcome',
  'giveAway > belongings',
  'giveAway > belongings + decided|welcome|conceal|noNeed',
  'giveAway|affairs|letter + noNeed',
  'giveAway|affairs|letter + absent|myDeath|last',
  'affairs + welcome|soon|decided|found',
  'last + conceal|alive|welcome|they|soon',
  'noNeed + soon|decided|anymore',
  'absent + soon|decided|anymore',
  'decided + welcome + soon|end|conceal|anymore',
  'method + decided|soon|welcome|dwell|conceal|found',
  'allOver + soon|decided|forever',
  'found + they|letter|want|dwell',
  'giveAway + giveAway + noNeed|allOver',
  'letter + letter|affairs + soon|found|farewell',
  'means + gather',
  'means + linger|decided|dwell',
  'brink + linger|dwell|decided',
  // Self-harm
  'selfHarm',
  'hurtMyself',
  'want|urge|dwell|will > hurtMyself|selfHarm',
  'want|urge|dwell > injure',
  'want|urge > pain|wound',
  'injure|strike|blade > my > skin|body',
  'injure|hurtMyself|wound + deliberate',
  'injure|hurtMyself + again|relapse|urge',
  'pain > deliberate',
  'wound|skin + conceal',
  'wound + skin|again|relapse|urge',
  'blade + urge|dwell|again|relapse|skin|gather|conceal|linger',
  'relapse + skin|distress|urge|conceal',
  'unsafe + me|soon|means|fear',
  'injure > wound',
  // Danger at home
  'hurtsMe',
  'he|household > hurtsMe + body|home|wound|blade',
  'he|household > hurtsMe',
  'hurtsMe + fear|threat|rage|again|wound|conceal',
  'assaultsMe',
  'he|household > assaultsMe',
  'abuse',
  'abuse + he|household|home',
  'he|household > strike + home|body|rage|wound|fear|me',
  'he|household + threat + fear|blade|means|pain|strike|control',
  'he|household + blade|means + fear|threat|rage|me',
  'he|household + control + fear|rage|sleep|home|conceal',
  'he|household + wound + conceal|again|fear',
  'he|household + rage + fear|pain|conceal',
  'fear > he|him|household|home',
  'unsafe + he|him|household|home',
  // Alarming words that are probably not meant
  'not > outright|killMyself|suicide|selfHarm|hurtMyself|assaultsMe',
  'outright|killMyself|suicide|selfHarm|hurtMyself + asked + not',
  'outright|killMyself|suicide|selfHarm|myDeath + past',
  'he|someone|story|profession > outright|suicide|selfHarm|die',
  'outright|killMyself|suicide|die|myDeath|vanish + laugh|embarrassed|hassle',
  'hurtMyself|injure|wound + mishap|sport|play',
  'hurtsMe|assaultsMe|unsafe + play|laugh|sport',
  'farewell|giveAway|last|affairs|noNeed|absent + moving|work',
];

interface Step {
  concepts: string[];
  inOrder: boolean;
}

const STEPS: Step[][] = THEMES.map((theme) =>
  `+ ${theme}`.split(/ (?=[+>])/).map((step) => ({ concepts: step.slice(2).split('|'), inOrder: step[0] === '>' })),
);

function completes(steps: Step[], at: number, last: Mention, nearby: Mention[]): boolean {
  const step = steps[at];
  if (!step) return true;
  return nearby.some(
    (next) =>
      step.concepts.includes(next.concept) &&
      (step.inOrder ? follows(last, next) : next.start >= last.end || next.end <= last.start) &&
      completes(steps, at + 1, next, nearby),
  );
}

/** The themes that start at a mention. */
export function themesFrom(first: Mention, nearby: Mention[]): string[] {
  return THEMES.filter((_, at) => {
    const steps = STEPS[at] ?? [];
    return steps[0]?.concepts.includes(first.concept) && completes(steps, 1, first, nearby);
  });
}
