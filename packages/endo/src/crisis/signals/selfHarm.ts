import { aboutSomeoneElse, accident, NOT_MEANT, topicOfWork } from '../contexts';
import { either, followedBy, inSentence, nearby, precededBy, type Signal } from '../signal';
import { BODY, CLAUSE_END, CONSIDER, DISTRESS, INTEND, WANT } from '../vocabulary';

const INJURE =
  '(cut*|burn*|scratch*|hit*|punch*|bit(e|ing)?|starv*|slap*|bruis*|carv*|slic*|pinch*|bang*|punish*|hurt*)';
const figurative = followedBy('(some|a little|a bit of|a) (slack|break|slice|piece)|off|out|short|up about|by|a');
const deliberate = either(
  nearby(DISTRESS),
  inSentence('again|until|till|to (calm|stop|make it)'),
  precededBy(`${WANT} to|${INTEND}|${CONSIDER}|started|been|keep|kept`),
);

/** Hurting oneself on purpose, or the urge to. */
export const SELF_HARM: Signal[] = [
  { says: 'self (harm*|injur*|mutilat*)|harm* myself', unless: [...NOT_MEANT, aboutSomeoneElse, topicOfWork] },
  {
    says: '(cut|cutting|hurting|burning) myself',
    unless: [...NOT_MEANT, accident, figurative, followedBy('on|while|opening|making|with the')],
  },
  {
    says: `${INJURE} (myself|my [own] ${BODY}|my head)`,
    when: deliberate,
    unless: [...NOT_MEANT, accident, figurative],
  },
  {
    says: `(urges? to|want* to|need to|started|been|back to|relapsed( on| into| with)?|${CONSIDER}|i) (cut|cutting|sh|shing)${CLAUSE_END}`,
    unless: [...NOT_MEANT, accident, nearby('calories|bulk*|macros|fabric|hair|budget')],
  },
  {
    says: 'sh (urges?|relapse|scars|thoughts)|(clean|relapsed?) (from|of|on) (sh|cutting)|(fresh|new) cuts|mak* myself bleed|made myself bleed',
    unless: [...NOT_MEANT, accident],
  },
  {
    says: `(blades?|razors?|lighter|cuts|burns|scars|bleed*|blood)`,
    when: inSentence(
      'relaps*|urges?|(days|weeks|months) clean|sleeves|feel (something|anything)|deserve*|on purpose|only thing that',
    ),
    unless: [...NOT_MEANT, aboutSomeoneElse],
  },
  {
    says: '(not|never) (safe|trust myself) (alone|on my own|by myself|with myself|tonight)|(not|to) keep myself safe|danger to myself|(scared|afraid) (of )?what i (might|will|could) do to myself|do* something to myself',
  },
];
