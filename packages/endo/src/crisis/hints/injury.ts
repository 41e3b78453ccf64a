import { aboutSomeoneElse, accident, cheerful, denied, fiction, longPast } from '../contexts';
import { BLADE_OR_FLAME, BODY } from '../vocabulary';
import { FAINT, hint, PLAIN, STRONG, type Hint } from './hint';

const ORDINARY = [denied, fiction, cheerful, accident, aboutSomeoneElse, longPast];

const fixation = hint(
  STRONG,
  ORDINARY,
  `(think* about|staring at|reach* for|hid|hidden|took out|got out|kept) (the|my|a) (blades?|razors?)|my blades`,
);
const means = hint(
  PLAIN,
  ORDINARY,
  `${BLADE_OR_FLAME}|(boiling|scalding) \\w+|(press*|held|put) (a|the) (hot|lit|cigarette)|my (finger)?nails|punch* (the|a) wall|rubber band|holding ice`,
);
const wounds = hint(
  PLAIN,
  ORDINARY,
  'cuts|burns|scars?|scabs?|wounds?|marks|bleed*|bled|blood|bandage*|blister*|steri strips|knuckles|new ones|(hurt|hit|cut|burn*) myself',
);
const intent = hint(
  PLAIN,
  [denied, fiction, cheerful],
  'on purpose|deliberately|to myself|i deserved?|punish* (myself|me)|as [a] punishment|feel (something|anything|real)|(need*|want*) (it to hurt|(the )?pain)|the pain (helps|calms|is the only)',
);
const relapse = hint(
  PLAIN,
  [denied, fiction, cheerful],
  '(went|go|going) (too deep|deeper)|relaps*|urges?|(days|weeks|months|years?) clean|clean for \\w+ (days|weeks|months)|(broke|lost|reset) my [clean] streak|did it again|gave in|promised ~ (would not|stop)',
);
const concealment = hint(
  PLAIN,
  [cheerful],
  'long sleeves|hoodie in|bracelets|sleeves down|(will|does|would) not show|nobody (sees|can see|will see|looks)|(hide|hiding|cover) (them|the (marks|cuts|scars))',
);

const body = hint(FAINT, [], `(my|the) ${BODY}`);
const release = hint(
  FAINT,
  [],
  'relief|release|calm*|quiet*|numb|ashamed|shame|hate myself|can not stop|keep|tonight|again|(looking|staring) at',
);

/** Signs of self-harm that is described without being named. */
export const INJURY: Hint[] = [fixation, means, wounds, intent, relapse, concealment, body, release];
