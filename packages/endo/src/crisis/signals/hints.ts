import { denied, fiction, ordinaryDeparture } from '../contexts';
import { anyOf, type Phrase } from '../phrases';
import type { Signal } from '../signal';
import { AFRAID, CLAUSE_END, HIGH_OR_FAST, HOUSEHOLD, I_AM_GONE, PILLS } from '../vocabulary';

function hint(...phrases: Phrase[]): Signal {
  return { says: anyOf(...phrases), unless: [denied, fiction, ordinaryDeparture] };
}

const givingAway = hint('(gave|giv(e|en|ing)) ~ away|(gave|given|giving) my \\w+ to|rehom*|found ~ home for');
const settlingAffairs = hint(
  'affairs|my will|life insurance|passwords|(closed|cancell?ed|deleted) (all )?(my|the) (accounts|subscriptions)',
  'my (own )?funeral|(everything|it all) (is )?(in order|arranged|sorted|in place)',
);
const farewell = hint(
  '(goodbye|farewell|final|last) (letters?|notes?|messages?|videos?|entry)|(said|say|saying) [my] goodbyes?|goodbye everyone',
  '(wrote|written|writing|left|finished) (the|my) (note|letters)|(letters?|notes?) (for|to) (each|everyone|my family|the kids)|(one|for the) last time',
);
const absolving = hint(
  'not (their|your|her|his|anyones) fault|nobodys fault|forgive me|sorry for everything|hope they (will )?understand|who* finds me|to find me|they find me',
);
const noFuture = hint(
  `(will not|not going to) (be (needing|here|around|alive|a problem)|need (it|them|any*)|(make it|live) to|see (\\d+|christmas|my|next|another)|have to (worry about|deal with|put up with) me)`,
  `(after|when|once) ${I_AM_GONE}|(all|it|this) (will|would) [all] be over|not [be] (for )?(long|longer) now|my last (day|night|week*|birthday|christmas)|will not matter|no future`,
);
const resolve = hint(
  '(picked|chosen|chose|set|have) (a|the|my) (date|day|place|spot|method)|made (up my mind|my (decision|peace))|i have (decided|a plan)',
  '(strangely|oddly|weirdly) (calm|peaceful)|at peace|tonight is the night|go* through with it|know how i (would|will)|the courage to',
);
const means = hint(
  `(sav*|stockpil*|hoard*|count*|collect*|lin(ed|ing) up|star(ed|ing) at|enough) ~ ${PILLS}|(the|a) (rope|gun|blades?|razor)`,
  `(stood|standing|sat|sitting|went|walked|drove|going) ~ (edge|ledge|bridge|tracks|cliff|roof)|jump* ~ ${HIGH_OR_FAST}|(about|of) jumping|lethal|painless`,
);
const despair = hint(
  `can not (go on|carry on|keep going|(do|take|bear) (this|it))${CLAUSE_END}|no way out|only way out|hopeless|no hope|never [going to] get* better`,
  `(pain|it all|everything|it) to (stop|end|be over)${CLAUSE_END}|(given|giving|give) up on (life|everything|myself)|(what is the|no) point${CLAUSE_END}|done with (life|everything)`,
);
const worthlessness = hint(
  'burden|dead weight|worthless|waste of space|hate myself|drag* (everyone|them) down|ruin everything',
);
const vanishing = hint(
  `to (disappear|vanish|be gone)${CLAUSE_END}|dark thoughts|(thoughts|urges) (are|came) back|do something stupid|join (him|her|them)|be with (him|her) again`,
);

/** Signs that mean little alone. Two kinds from one list, close together, count as risk. */
export const HINT_LISTS: Signal[][] = [
  [givingAway, settlingAffairs, farewell, absolving, noFuture, resolve, means, despair, worthlessness, vanishing],
  [
    hint(`${AFRAID} ~ (he|him|home|${HOUSEHOLD})|flinch*|i am ${AFRAID}|eggshells`),
    hint(`${HOUSEHOLD} ~ (drinks|drunk|drinking|rages?|temper|smash*|punched|threw|screaming|threat*)`),
    hint('bruises?|black eye|split lip|marks on my|(said|told \\w+|say) i fell'),
    hint('(lock*|barricad*|hid|hide|hiding) ~ (bathroom|closet|wardrobe|my door|bedroom)|against (my|the) door'),
    hint(
      `${HOUSEHOLD} ~ (took|takes|checks|tracks|hid|hides) my (phone|keys|passport|money|cards?)|not allowed to (leave|see|go)|if i (leave|tell|told|left)`,
    ),
  ],
];
