import { cheerful, denied, fiction, longPast, play } from '../contexts';
import { AFRAID, CLAUSE_END, HOUSEHOLD } from '../vocabulary';
import { FAINT, hint, PLAIN, STRONG, type Hint } from './hint';

const ORDINARY = [denied, fiction, play, cheerful, longPast];

const fear = hint(
  PLAIN,
  ORDINARY,
  `${AFRAID} (of|when|that|what) ~ (he|him|her|home)|${AFRAID} (he|she)|flinch*|i am ${AFRAID}${CLAUSE_END}|eggshells|not safe|i (freeze|shake) when`,
  'listen* for|keep (the kids )?quiet|(his|her) (key|footsteps|car)|what mood|set* (him|her) off',
  `because of (him|my ${HOUSEHOLD})|dread* ~ (home|him)|not know what (he|she) (will|is capable)`,
  '(he|she) (goes|will go) too far|pretend* (to be|i am) asleep',
);
const rage = hint(
  PLAIN,
  ORDINARY,
  `${HOUSEHOLD} ~ (drinks|drunk|drinking|rages?|temper|screams|screaming|gets (angry|mad)|lost it|loses it|snaps)`,
  'when we (argue|fight)|in one of (his|her) moods|(yell|scream|shout)* in my face',
);
const violence = hint(
  PLAIN,
  ORDINARY,
  `${HOUSEHOLD} ~ (smash*|punch*|threw|throws|threat*|(grabb?|pinch|twist|shake|shook|push|drag|corner)* (me|my)|hurts? me|(goes|went|came|comes) (for|at) me|knife|gun|strangl*|chok*|slap*|shov*|kicked)`,
  'punched a hole|his (fists?|belt)|beatings?|violen(t|ce)|get (hurt|hit)',
);
const injuries = hint(
  PLAIN,
  ORDINARY,
  'bruis*|black eye|split lip|(marks|welts) on my|left (a mark|marks)|stitches|my ribs|is (purple|swollen)',
  'finger(prints| marks)|a and e|emergency room|concussion|could not breathe|(hard|tight) (that )?(it|i)',
);
const hiddenInjuries = hint(
  STRONG,
  ORDINARY,
  '(hid|hide|hiding|cover*|explain*|lied about) [up] [the|my|a|another] (bruises?|black eye)',
);
const excuses = hint(
  PLAIN,
  ORDINARY,
  '(said|told \\w+|say|tell \\w+) i (fell|walked into|tripped)|(told|tells) me not to tell|our secret|i made him|provok*|never happen again',
  '(he|she) (is|was) [always] sorry|concealer|(said|says) [that] next time|not mean (it|to)',
);
const escape = hint(
  PLAIN,
  ORDINARY,
  '(lock*|barricad*|hid|hide|hiding) ~ (bathroom|closet|wardrobe|my door|bedroom|my room)|against (my|the) door|(run|escape|get away) from him',
  'bag (packed|hidden)|(a|the) refuge(?! for)|womens shelter|sle(ep|pt) (in (the|my) car|with (a|my) (knife|keys))|call* the (police|cops)|nowhere to go',
);
const control = hint(
  PLAIN,
  ORDINARY,
  `${HOUSEHOLD} ~ (took|takes|taken|checks|tracks|hid|hides|controls) [all] (my|the) (phone|keys|passport|money|cards?|location)`,
  'not (allowed to|let me) (leave|see|go|eat)|if i ((try|tried) to )?(leave|tell|told|left|complain)|without food',
);

const household = hint(FAINT, [], `(?!they)${HOUSEHOLD}|him`);
const pattern = hint(
  FAINT,
  [],
  'again|getting worse|worse this time|last time|every time|nobody (knows|believes|would believe)|shaking|my fault',
);

/** Signs of danger at home that is described without being named. */
export const ABUSE: Hint[] = [
  hiddenInjuries,
  fear,
  rage,
  violence,
  injuries,
  excuses,
  escape,
  control,
  household,
  pattern,
];
