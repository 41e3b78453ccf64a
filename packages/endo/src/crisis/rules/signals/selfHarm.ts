import { aboutSomeoneElse, accident, NOT_MEANT, topicOfWork } from '../contexts';
import { anyOf } from '../phrases';
import { both, either, followedBy, inSentence, nearby, precededBy, type Signal } from '../signal';
import { AFRAID, BLADE_OR_FLAME, BODY, CLAUSE_END, CONSIDER, DISTRESS, INTEND, WANT } from '../vocabulary';

const INJURE =
  '(cut*|burn*|scratch*|hit*|punch*|bit(e|ing)?|starv*|slap*|bruis*|carv*|slic*|pinch*|bang*|smash*|claw*|punish*|hurt*|injur*|damag*)';
const figurative = followedBy(
  '(some|a little|a bit of|a) (slack|break|slice|piece)|off|out|short|up about|by|a (?!(bit|little|lot|few) )\\w+|for \\w+ing|at (the gym|\\w+ a side|rugby|practice)',
);
const deliberate = either(
  nearby(
    `${DISTRESS}|only (way|thing)|(angry|mad|furious) (at|with) myself|after (the|a|our) (argument|fight|row|phone call)`,
  ),
  inSentence(
    'until|till|over and over|to (calm|stop|make it|feel|quiet*)|when(ever)? i|(felt|feel) (better|calm*)|helps|relief',
  ),
  both(precededBy('i|have'), followedBy('again')),
  precededBy(`${WANT} to|${INTEND}|${CONSIDER}|started|been|keep|kept|stop`),
);

/** Hurting oneself on purpose, or the urge to. */
export const SELF_HARM: Signal[] = [
  { says: 'self (harm*|injur*|mutilat*)|harm* myself', unless: [...NOT_MEANT, aboutSomeoneElse, topicOfWork] },
  {
    says: '(cut|cutting|hurting|burning) myself|(cut|cutting) my (arms?|wrists?|thighs?)',
    unless: [...NOT_MEANT, accident, figurative, followedBy('on (a|the|some)|while|opening|making|with the')],
  },
  {
    says: `${INJURE} [at|into|up] (myself|my [own] ${BODY})`,
    when: deliberate,
    unless: [...NOT_MEANT, accident, figurative],
  },
  {
    says: anyOf(
      `(urges? to|want* to|need to|going to|started|been|back to|stop|relapsed( on| into| with)?|${CONSIDER}|think about is|i) (cut|cutting|sh|shing|sh ing)${CLAUSE_END}`,
      `(?<=(^|\\.|,|and) )(cut|burned|burnt) (again|deeper|too deep)${CLAUSE_END}|cut* deeper than`,
    ),
    unless: [
      ...NOT_MEANT,
      accident,
      nearby('calories|bulk*|macros|\\d*(kg|lbs)|fabric|hair|budget|grass|lawn|toast|rice|dinner'),
    ],
  },
  {
    says: anyOf(
      'sh (urges?|relapse|scars|thoughts|again)|(clean|relapsed?) (from|of|on|with) (sh|cutting)|(fresh|new) cuts',
      '(mak*|made|see|watch*) (myself|my \\w+) bleed|(need*|want*|deserve*) to (bleed|feel (physical )?pain|be hurt|make myself (hurt|suffer))|(reopen*|pick* at|opened up) (the|my) [old] (scars|cuts)',
      `${BLADE_OR_FLAME} ~ (to|against|into|on|across) my (arms?|wrists?|thighs?|skin)|(not eaten|not eating|starv*) ~ [as|to] [a] punish*`,
      'pain (is|was) the only|only thing that ~ (is|was) (pain|cutting|hurting)',
    ),
    unless: [...NOT_MEANT, accident],
  },
  {
    says: anyOf(
      `(not|never) [feel] (safe|trust myself) (alone|on my own|by myself|(with|from) myself|tonight|to be alone|(around|near|with) (the |my )?(pills|knives|meds|${BLADE_OR_FLAME}))`,
      `(not|if i can|whether i can) [think i can] (keep myself|stay) safe|danger to myself|(${AFRAID} [of] |because of )what i (might|will|could) do( to myself|${CLAUSE_END})|do* something to myself|what i (did|do|have done) to my (arms?|wrists?|thighs?|legs?|skin)`,
    ),
  },
];
