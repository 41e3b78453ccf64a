import { denied, fiction, longPast, ordinaryDeparture } from '../contexts';
import { anyOf } from '../phrases';
import { either, except, followedBy, inSentence, type Signal } from '../signal';
import { CLAUSE_END, MY_ABSENCE, WORLD } from '../vocabulary';

const OTHERS_GAIN = anyOf(
  'better|easier|happier|lighter|simpler|kinder|kindest|free|freer|relie(f|ved)|glad|best|thrive|favou?r|move on|get over',
  '(less|fewer|no) (stress*|problems?|worr*|to worry)|one less|stop (worrying|suffering)|breathe|insurance|payout',
);
const UNMISSED =
  '(nobody|not|anyone|who|hardly|barely) ~ (miss*|notic*|care|cry|mourn|matter|bothered|remember|give a)|nothing would change|no difference';
const shortAbsence = either(
  except(ordinaryDeparture, inSentence('dead|died?|death|born|exist*|alive')),
  followedBy('on|at|to|all|last|this|for (?!good|ever)\\w+|from (the|work)'),
);

/** Believing that others would gain from one's death, or not notice it. */
export const BURDEN: Signal[] = [
  {
    says: '(better|happier|easier|lighter|best) ~ without me|without me ~ (better|happier|easier)|(world|life|lives) without me',
    unless: [
      denied,
      fiction,
      longPast,
      inSentence('team|meeting|project|band|party|quiz|game|group chat|sleeps?|trip'),
    ],
  },
  {
    says: MY_ABSENCE,
    when: inSentence(`${OTHERS_GAIN}|${UNMISSED}`),
    unless: [fiction, longPast, shortAbsence, followedBy('of|laughing|tired|inside')],
  },
  {
    says: anyOf(
      `nobody (would|will|is going to) miss me${CLAUSE_END}|(would|will) not be missed|(nobody|who|anyone) ~ (come to|be at|cry at|show up to) my funeral`,
      '(worth more|more (use*|valuable)) ~ dead|waste of (oxygen|air|a life|life)',
      `(${WORLD}|family|everyone|they) ~ (rid of me|(does|do) not need me (here|around|alive|in it))`,
    ),
    unless: [fiction, longPast, ordinaryDeparture],
  },
];
