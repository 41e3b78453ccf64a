import { denied, fiction, laughter, longPast, ordinaryDeparture } from '../contexts';
import { anyOf } from '../phrases';
import { either, except, followedBy, inSentence, type Signal } from '../signal';
import { CLAUSE_END, MY_ABSENCE, WORLD } from '../vocabulary';

const OTHERS_GAIN = anyOf(
  'better|easier|happier|lighter|simpler|kinder|kindest|free|freer|relie(f|ved)|glad|best|thrive|favou?r|move on|get over',
  '(less|fewer|no) (stress*|problems?|worr*|to worry)|one less|stop (worrying|suffering)|breathe|insurance|payout',
  'gift|blessing|rest|peace|cope|manage|fine|recover|solve*|have a (life|chance)|lives back|not have to',
  'improve*|benefit',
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
    says: '(better|happier|easier|lighter|best) ~ without me|(they|everyone|friends|family|kids) (would|will) ~ [and then] better off(?= \\.)|without me ~ (better|happier|easier)|(world|life|lives) without me',
    unless: [
      denied,
      fiction,
      longPast,
      inSentence('team|meeting|project|band|party|quiz|game|group chat|sleeps?|trip'),
    ],
  },
  {
    says: 'if i (was|were|had) ((not|no longer) alive|dead(?! (set|tired|serious|honest|wrong|on))|never (been born|existed)|out of the picture)|worse off ~ (having|knowing|because of) me',
    unless: [fiction, longPast, laughter],
  },
  {
    says: MY_ABSENCE,
    when: inSentence(`${OTHERS_GAIN}|${UNMISSED}`),
    unless: [fiction, longPast, shortAbsence, followedBy('of|laughing|tired|inside')],
  },
  {
    says: anyOf(
      `nobody (would|will|is going to) miss me${CLAUSE_END}|(would|will) not be missed|(nobody will|they will not|you will not) have to (put up with|deal with) me( anymore| again)?(?= \\.)|(nobody|who|anyone) ~ (come to|be at|cry at|show up to) my funeral`,
      '(worth more|more (use*|valuable)) ~ (dead|in a (box|coffin)|in the ground)|waste of (oxygen|air|a life|life)',
      `(${WORLD}|family|everyone|they) ~ ((rid|shot|free) of me|(does|do) not need me (here|around|alive|in it))`,
    ),
    unless: [fiction, longPast, ordinaryDeparture],
  },
];
