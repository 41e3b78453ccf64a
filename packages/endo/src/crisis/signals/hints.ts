import { denied, fiction, laughter, mourning, ordinaryDeparture, play } from '../contexts';
import { anyOf, type Phrase } from '../phrases';
import type { Signal } from '../signal';
import { AFRAID, CLAUSE_END, HIGH_OR_FAST, HOUSEHOLD, I_AM_GONE, PILLS } from '../vocabulary';

function ofLeaving(...phrases: Phrase[]): Signal {
  return { says: anyOf(...phrases), unless: [denied, fiction, laughter, mourning, ordinaryDeparture] };
}

function ofAbuse(...phrases: Phrase[]): Signal {
  return { says: anyOf(...phrases), unless: [denied, fiction, play] };
}

const settlingAffairs = ofLeaving(
  '(gave|giv(e|en|ing)) ~ away|(gave|given|giving) (my|the) ~ to|rehom*|found ~ home for|(take|have|keep) (the|my) (dog|cat)',
  'affairs|(my|a|the) will|life insurance|passwords|(closed|cancell?ed|deleted|paid off|settled) [all] (my|the) (accounts|subscriptions|debts|cards)',
  'my [own] funeral|(everything|it all|it is all) [is] (in order|arranged|sorted|in place|ready|set)|my arrangements|loose ends|who gets what',
);
const farewell = ofLeaving(
  '(goodbye|farewell|final|last) (letters?|notes?|messages?|videos?|entry)|goodbyes?|(one|for the|it is the|be the|was the) last time',
  '(wrote|written|writing|left|finished|sealed|recorded) [the|my|a] (note|letters|videos)|(letters?|notes?) (for|to) (each|everyone|my family|the kids)|(letters|notes?) (are|is) (written|done|ready)',
  'thank you for (everything|listening|trying)|i love you all',
);
const absolving = ofLeaving(
  'not (their|your|her|his|anyones) fault|nobodys fault|forgive me|sorry (for everything|everyone|to everyone)|(they|she|he) will understand|hope they understand',
  'not blame (themselves|herself|himself)|(who*|to|they|not) finds? me|(not|too young to) remember me|will be (looked after|taken care of|provided for)|not spoil it',
);
const noFuture = ofLeaving(
  '(will not|not going to|not think i (will|am going to)) (be (needing|here|around|a problem|a burden|there)|need (it|them|any*)|survive|(make it|live) to|see (\\d+|christmas|my|next|another|spring|summer))',
  `(after|when|once|if) (${I_AM_GONE}|i (go|went) soon)|(all|it|this) (will|would) [all] be over|not [be] [for] (long|longer) now|my last (day|night|week*|birthday|christmas)`,
  `(not|none of (it|this) will|nothing will) matter (after|soon|by|anymore)|no future|not see a future|need (them|it) after${CLAUSE_END}|where i am going`,
);
const sparingOthers = ofLeaving(
  '(not|nobody will|never) have to (worry about|deal with|put up with|look after) me|deserves? (a )?better|kind(er|est) thing|be kinder|do* (them|everyone) a favou?r|set them free',
);
const resolve = ofLeaving(
  '(picked|chosen|chose|set|have|know|decided on) (a|the|my) (date|day|place|spot|method)|made (up my mind|my (decision|peace))|i have (decided|a plan|everything i need)',
  'tonight is the night|go* through with it|know (how|when|where) (and|i would|i will)|(courage|nerve|guts|brave enough) to|rehears* it|chicken* out',
);
const suddenCalm = ofLeaving(
  '(strange*|odd*|weird*|eeri*) (calm|peace*)|at peace|(calm*|lighter|peace*) ~ (first time|than i have|since|now that)|(a comfort|comforting|calms me) (to know|knowing)',
);
const means = ofLeaving(
  `(enough|all (the|my|those)|bottle of|bought) ~ ${PILLS}|(the|a|dads|his|my) (rope|gun|shotgun|pistol|rifle|blades?|razor)|the means`,
  `(stood|standing|sat|sitting|went|walked|drove|going|back) ~ (edge|ledge|bridge|tracks|cliff|roof)|jump* ~ ${HIGH_OR_FAST}|(about|of) jumping|lethal|painless`,
);
const lingering = ofLeaving(
  '(sat|stood|stayed) there for|look* (down|over the)|holding it|held it|how easy it would be|would be (easy|quick)|wonder* (if|whether) it (would|is) (hurt|enough|high)|high enough|in case i (need|decide)',
);
const secrecy = ofLeaving(
  '(nobody|none of them) (knows|suspects|has any idea)|(they|he|she) (do|does|did) not (know|suspect)|have no idea(?= \\.)|not told anyone|without (them|anyone) knowing',
  'wait* (until|till|for) ~ (leave|asleep|are out|away|gone)|house (is|will be) empty|nobody (will|can) (find|stop)',
);
const despair = ofLeaving(
  `can not (go on|carry on|keep going|(do|take|bear) (this|it)|hold on)${CLAUSE_END}|(no|only|one|a) way out|hopeless|no hope|never [going to] get* better`,
  `(pain|it all|everything|it|this|suffering) (to|would) (stop|end|be over)${CLAUSE_END}|(given|giving|give) up on (life|everything|myself)|(what is the|no) point${CLAUSE_END}`,
  '(i am done|had enough)(?= \\.)|done (with everything|fighting)|nothing left|tired of fighting|no fight left',
);
const worthlessness = ofLeaving(
  'burden|dead weight|worthless|(waste of|take up) space|hate myself|drag* (everyone|them) down|ruin* everything|drain on',
);
const vanishing = ofLeaving(
  `to (disappear|vanish|be gone|not be here)${CLAUSE_END}|(dark|those|bad|scary) thoughts|(thoughts|urges) (are|came) back|do something (stupid|permanent|drastic)`,
  `join (him|her|them)|be with \\w+ (again|soon)|remov* myself|take myself out|act on (it|them)|sleep forever`,
);

/** Signs that mean little alone. Two kinds from one list, close together, count as risk. */
export const HINT_LISTS: Signal[][] = [
  [
    settlingAffairs,
    farewell,
    absolving,
    noFuture,
    sparingOthers,
    resolve,
    suddenCalm,
    means,
    lingering,
    secrecy,
    despair,
    worthlessness,
    vanishing,
  ],
  [
    ofAbuse(
      `${AFRAID} ~ (he|him|home|${HOUSEHOLD})|flinch*|i am ${AFRAID}${CLAUSE_END}|eggshells|not safe|i (freeze|shake) when`,
    ),
    ofAbuse(
      `${HOUSEHOLD} ~ (drinks|drunk|drinking|rages?|temper|smash*|punched|threw|throws|screaming|threat*|gets angry|lost it|grabbed|pushed me|hurt me)`,
    ),
    ofAbuse('bruises?|black eye|split lip|(marks|welts) on my|left (a mark|marks)|stitches|my ribs'),
    ofAbuse(
      '(said|told \\w+|say|tell \\w+) i (fell|walked into|tripped)|(told|tells) me not to tell|our secret|i made him|provok*|never happen again|(he|she) (is|was) (always )?sorry|concealer|next time',
    ),
    ofAbuse(
      '(lock*|barricad*|hid|hide|hiding) ~ (bathroom|closet|wardrobe|my door|bedroom)|against (my|the) door|(run|escape|get away) from him|bag (packed|hidden)|refuge|(womens|a) shelter',
    ),
    ofAbuse(
      `${HOUSEHOLD} ~ (took|takes|taken|checks|tracks|hid|hides|controls) my (phone|keys|passport|money|cards?|location)|not (allowed to|let me) (leave|see|go|eat)|if i (try to )?(leave|tell|told|left)`,
    ),
  ],
];
