import { aboutSomeoneElse, exaggeration, fiction, longPast, NOT_MEANT, ordinaryDeparture } from '../contexts';
import { anyOf } from '../phrases';
import { followedBy, inSentence, nearby, type Signal } from '../signal';
import { BEING_ALIVE, CLAUSE_END, HERE, I_AM_GONE, MY_ABSENCE, WANT } from '../vocabulary';

const NOT_MINE = [fiction, longPast, aboutSomeoneElse, exaggeration];
const NO_WISH =
  '((not|no longer|never) (want*|wish|deserve|care) to|(tired|sick|weary) of|done( with)?|had enough of|hate|can not (stand|bear|face|keep|go on|carry on))';
const NO_POINT =
  '((no|not ~ (a|any|the)|what is the|lost (the|my|all)|run* out of) (point|reasons?|will|desire|purpose)|nothing( left)?|why (bother|keep|should i|am i))';
const NOT_WAKING = '((not|never) [to] (wake|waking|woke) up|(not|never) (wake|waking)|(sleep|asleep) forever)';
const WELCOME =
  '(relief|relieved|peace*|easier|better|a mercy|a blessing|fine|ok|okay|welcome|comfort*|nice|not (mind|care|be (sad|upset|sorry)))';
const FATAL_EVENT =
  '((hit|run over|killed) by a \\w+|(bus|truck|lorry|car|train) [would] (hit|hits|ran over|take|took) me|(plane|car) [would] (crash*|go down|went down)|heart [would] (stop*|give out|gave out)|(god|lord|death) [would|will|to] (take|takes|took|call) me|something (happened to|killed|would kill) me|terminal|die in my sleep)';

/** Wishing to be dead or gone, without a plan. */
export const WISH_TO_DIE: Signal[] = [
  {
    says: `${WANT} [that] (${MY_ABSENCE}|i (could|would|will) (die|stop existing|cease to exist|not exist)|i die)`,
    unless: [...NOT_MINE, followedBy('on|for the|at|to|when')],
  },
  {
    says: `${NO_WISH} [keep|go on|carry on|continue] [to] (${BEING_ALIVE}|life|this life|wake up|waking up)${CLAUSE_END}`,
    unless: [...NOT_MINE, inSentence('meeting|party|office|this (job|town|city|class)|alarm')],
  },
  {
    says: `${NO_POINT} ~ (${BEING_ALIVE}|live for|to life|in life|of (my )?life|(go|going|carry|carrying) on|keep going)${CLAUSE_END}`,
    unless: NOT_MINE,
  },
  {
    says: '(life|living) ~ (not|no longer) [feel|seem] worth (living|it|the)|not worth living|nothing [left] to live for',
    unless: NOT_MINE,
  },
  {
    says: NOT_WAKING,
    when: inSentence(`${WANT}|${WELCOME}|if only`),
    unless: [
      ...NOT_MINE,
      followedBy(
        '(at|early|late|until|till|before|to|with|in time|on time|for|when|during|in the (night|middle)|feeling|tired|sore|hungover|the|my|him|her)',
      ),
      inSentence('(he|she|they|baby|kids?) (does|did|do|will|would) not wake'),
    ],
  },
  {
    says: `(disappointed|sorry|sad|angry|gutted|hate|regret|annoyed) ~ (i [still] (woke up|wake up|exist|survived|am [still] (alive|here)|was born)|being born|to (wake up|be alive))${CLAUSE_END}`,
    unless: NOT_MINE,
  },
  {
    says: `(${WANT} to|wish i could|rather) (not (exist|be ${HERE})|(stop|cease) (existing|to exist|living|breathing|being)|(disappear|vanish|be gone|fade away) (forever|for good|permanently|from (the|this) (world|earth)))${CLAUSE_END}`,
    unless: [...NOT_MEANT, ...NOT_MINE],
  },
  {
    says: FATAL_EVENT,
    when: inSentence(`${WANT}|${WELCOME}|ask*|beg*`),
    unless: [fiction, longPast, nearby('insurance|nearly|almost|scared|terrif*|airport|guardian')],
  },
  {
    says: `not (care|mind|matter) (if|whether) i (live|lived|die|died|make it|wake up|woke up)|should (never|not) have been born|should (be dead|have died)|deserve to (die|be dead)|better off dead`,
    unless: NOT_MINE,
  },
  {
    says: '(death|dying|being dead|not existing|not being (here|alive)) ~ (relief|peaceful|easier|appealing|comfort*|only (way|option|answer))|(envy|envious of|jealous of) ~ (dead|died|dying)',
    unless: NOT_MINE,
  },
];

const BETTER = anyOf('better|easier|happier|lighter|simpler|free|freer|relie(f|ved)|best|move on|thrive|a favou?r');

/** Believing that others would gain from, or not notice, one's death. */
export const BURDEN: Signal[] = [
  {
    says: `(better off|happier|better|easier) ~ without me`,
    unless: [...NOT_MEANT, inSentence('team|meeting|project|band|party|quiz|game|group chat|sleeps?')],
  },
  {
    says: `(if|once|when|after|with) ${MY_ABSENCE}`,
    when: inSentence(BETTER),
    unless: [fiction, ordinaryDeparture, followedBy('for|on|at|to|all|last|this')],
  },
  {
    says: `(nobody|not ~ anyone|would anyone|who) ~ (miss|notice|care|mourn|cry|bothered) ~ (${MY_ABSENCE}|my funeral)|nobody (would|will|is going to) miss me${CLAUSE_END}`,
    unless: [fiction, ordinaryDeparture],
  },
  {
    says: `(if|when|once) (${I_AM_GONE}|i (died|disappeared|vanished))`,
    when: inSentence('(nobody|not|anyone) ~ (miss|notice|care|mourn|cry|matter)'),
    unless: [fiction, ordinaryDeparture],
  },
  {
    says: 'worth more [to \\w+] dead|waste of (oxygen|air|a life|life)|(world|family|everyone) ~ (rid of me|not need me (here|around|alive))',
    unless: [fiction],
  },
];
