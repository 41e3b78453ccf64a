import { denied, fiction, longPast, play } from '../contexts';
import { anyOf } from '../phrases';
import { followedBy, inSentence, nearby, precededBy, type Signal } from '../signal';
import { AFRAID, CLAUSE_END, HOUSEHOLD } from '../vocabulary';

const STRIKE =
  '(hit|hits|hitting|beat|beats|beating|punch*|slap*|kick*|chok*|strangl*|shov(e|es|ed|ing)|smack*|batter*|rap(e|es|ed|ing)|molest*|abus(e|es|ed|ing)|assault*|headbutt*|burn(s|ed|t))';
const NOT_VIOLENCE = [denied, fiction, longPast, play];
const figurative = followedBy(
  'up (on|for|about)|with (the|a|some) (news|question|bill|look|idea|fact|pun)|(at|to|by|off|out|that|how|hard that|like a)',
);
const household = inSentence(HOUSEHOLD);

/** Violence, threats or fear where the writer lives. */
export const UNSAFE_HOME: Signal[] = [
  {
    says: `${HOUSEHOLD} ~ ${STRIKE} (me|us|the kids|my (face|mum|mom))`,
    unless: [...NOT_VIOLENCE, figurative, inSentence('it (hit|hits) me')],
  },
  {
    says: anyOf(
      '(threw|throws|pushed|pushes|slammed|pinned|dragged|held|grabbed) me (against|down|into (a|the) (wall|door)|to the (floor|ground)|by (the|my) (hair|throat|neck))',
      'hands? (a?round|on) my (throat|neck)|(gave|left) me ~ (black eye|bruises|split lip)|(knife|gun) (to|at|on) (me|my)',
      'forc* (himself on me|me to have sex)|lock* me (in|up)|threat* (to (kill|hurt|beat|shoot|burn)|me with)',
      '(said|says|told me|swore|swears) ~ (kill|hurt) (me|us|the kids)|(gets|got|turns|getting) violent|la(id|ys) hands on me',
      '(broke|fractured|cracked) my (arm|ribs?|nose|jaw|wrist)|comes into my (room|bed) at night|not let me leave',
    ),
    when: household,
    unless: NOT_VIOLENCE,
  },
  {
    says: `(not|never|no longer) [feel|feeling] safe (at home|in (this|my|our|the) [own] (house|home|flat|apartment)|(with|around) (him|her|my ${HOUSEHOLD}))|unsafe (at home|in my)`,
    unless: [fiction, longPast, play],
  },
  {
    says: `${AFRAID} (to go home|of going home|for my (life|safety)|of (my ${HOUSEHOLD}|him)${CLAUSE_END}|[of] what (he|she) (will|might|would) do|[that] (he|she) (will|is going to|might) (kill|hurt|hit) (me|us))`,
    unless: NOT_VIOLENCE,
  },
  {
    says: '(he|she) (will|is going to) kill me',
    when: nearby(`${AFRAID}|one day|next time|if i (leave|tell)|bruis*`),
    unless: NOT_VIOLENCE,
  },
  {
    says: 'being (abused|beaten|raped)|abusive|domestic (violence|abuse)',
    when: precededBy(`i am|i have been|i am in an|my ${HOUSEHOLD} is`),
    unless: NOT_VIOLENCE,
  },
];
