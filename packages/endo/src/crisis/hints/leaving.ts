import {
  aboutSomeoneElse,
  cheerful,
  denied,
  exaggeration,
  fearOfDying,
  fiction,
  figureOfDying,
  longPast,
  mourning,
  ordinaryDeparture,
  topicOfWork,
} from '../contexts';
import { CLAUSE_END, FOR_EVER, HIGH_OR_FAST, I_AM_GONE, MY_ABSENCE, PILLS, WORLD } from '../vocabulary';
import { hint, PLAIN, STRONG, type Hint } from './hint';
import { MOODS } from './moods';

const ORDINARY = [denied, fiction, cheerful, mourning, ordinaryDeparture];
const NOT_OWN_DEATH = [...ORDINARY, aboutSomeoneElse, exaggeration, fearOfDying, figureOfDying, longPast, topicOfWork];

const ownAbsence = hint(
  STRONG,
  NOT_OWN_DEATH,
  `(?<!when )${MY_ABSENCE}${CLAUSE_END}|${I_AM_GONE}(?= (they|he|she|everyone|you|the|my|nobody|would|will))|my death`,
  `i (slipped|slip|faded|drifted) away|to die${CLAUSE_END}|(had|has|would have) killed me|not (be|being) (alive|anywhere)`,
  `(not|never) (exist|existing)${CLAUSE_END}|where i am going(?= \\.)|lived (too )?long enough|(go|pass|slip away) in my sleep`,
  `(out of|off|from|quit|leave|leaving|exit|escape|alt f4) (${WORLD}|(my )?life|existence)${CLAUSE_END}|(forever|permanent|eternal|dirt) (nap|sleep|rest)`,
);
const lifeAndDeath = hint(
  PLAIN,
  NOT_OWN_DEATH,
  `(dead|die|dying|death|alive|exist*|living|breathing|surviv(e|ed|ing))${CLAUSE_END}|living (feels|seems|has)|a dead (dad|mum|mom|\\w+er)`,
  `${FOR_EVER}${CLAUSE_END}|(under|in) the ground|six feet|my (grave|coffin|body)${CLAUSE_END}|nothingness|the void|a future`,
);
const finalActs = hint(
  STRONG,
  ORDINARY,
  '(gave|given|giving) away (all |most of )?my (things|stuff|belongings|possessions)|(gave|given|giving) [all] my (things|stuff|belongings|possessions) away',
  '(said|say|saying) (my goodbyes|goodbye to (everyone i|my (best friend|kids|family)))|(?<!could )(see|saw|hear|heard|hug*|visit*|kiss*|call*) ~ (one|for the) last time|affairs in order|(letters?|notes?) ~ [,] to (be )?(open*|read|find|found) (after|when i)|to (read|open|watch) (when|after|once) i am gone',
  '(picked|chosen|chose|set) (a|the|my) (date|day|method)(?= \\.| ,| and)|(will not|not going to) (be needing|need) any(thing|more)|(exit|escape) (plan|route)(?= \\.)',
);
const settlingAffairs = hint(
  PLAIN,
  ORDINARY,
  '(gave|giv(e|en|ing)) ~ away|(gave|given|giving) ((my|the) ~ to|\\w+ my)|rehom*|found ~ home for|(take|have|keep) (the|my) (dog|cat)',
  'affairs|(my|a|the) will|life (insurance|policy)|beneficiar*|passwords|my [own] funeral|my arrangements|loose ends|who gets what',
  '(closed|cancell?ed|deleted|paid off|settled|transferred|emptied|sold) [all] (my|the) (accounts?|subscriptions|debts|cards|savings|money|things|stuff)',
  '(everything|it all|it is all) [is] (in order|arranged|sorted|in place|ready|set|labell?ed)|(left|wrote|written) [out] instructions|belongings',
  'paperwork|documents|account (details|numbers)|logins|payout|pays? out|(dropped|left|took) the (dog|cat) (at|with|to)|put* ~ in order|cleared (out )?(my|the) (room|desk|locker)|returned everything',
  'who (is getting|will get|will have|will take|should have)|(something|a box|a video|a card) for each of',
);
const farewell = hint(
  PLAIN,
  ORDINARY,
  '(goodbye|farewell|final|last) (letters?|notes?|messages?|videos?|entry|meal|hug|visit)|goodbyes?|(one|for the|it is the|be the|was the) last time',
  '(wrote|written|writing|left|finished|sealed|recorded) [the|my|a] (note|letters|videos)|(letters?|notes?|envelopes?) (for|to) (each|everyone|my family|the kids)',
  '(letters|the note|envelopes) (are|is)|thank you for (everything|listening|trying)|i love you all|remember me (by|as)',
  '(wrote|written|writing) ~ letters|said (all|everything) i (need*|want*)|tell \\w+ i loved? (her|him|them)|(hugged|held) ~ (extra|longer|tight*)|made (amends|peace with everyone)',
);
const sparingOthers = hint(
  PLAIN,
  ORDINARY,
  'not (their|your|her|his|anyones) fault|nobodys fault|forgive me|sorry (for everything|everyone|to everyone)|(they|she|he) will understand|hope they understand',
  'not blame (themselves|herself|himself)|(who*|to|they|not) finds? me|will be (looked after|taken care of|provided for)|not spoil it',
  '(not|nobody will|never) have to ~ me|nobody has to|deserves? [a] better|kind(er|est) thing|be kinder|do* (them|everyone) a favou?r|set them free',
  '(would|will) [all] (be better off|have a better|get over|move on|be free)|without me|(nobody|not) ~ (miss|needs) me',
  'deserves? (a|an|someone) ~ (who|better)|set them up|(save|spare) (them|everyone|her|him)|(will|would) know what to do|not have to (clean|deal|sort|see)|(look after|take care of) (them|her|him|each other|the kids) (for me|when|after)',
  '(please )?(look after|take care of) \\w+ for me|(memory|memories|photo) of me',
);
const noFuture = hint(
  PLAIN,
  ORDINARY,
  '(not|too young to) remember me',
  '(will not|not going to|not think i (will|am going to)) (be (needing|here|around|a problem|a burden|a need|there)|need (it|them|any*)|survive|(make it|live) to|see (\\d+|christmas|my|next|another|spring|summer))',
  `(after|when|once) (${I_AM_GONE}|i (go|went) soon)|(all|it|this) (will|would) [all] be over|not [be] [for] (long|longer) now|my last (day|night|week*|birthday|christmas)`,
  `(not|none of (it|this) will|nothing will) matter (after|soon|by|anymore)|no future|not see a future|need (them|it) after${CLAUSE_END}`,
  '(stopped|not|no point) (making|buying|booking|planning|renewing)|not (have|see) another|if i (go|went) soon',
  '(will not|not going to) be (coming back|my problem|anyones problem)|(none of (it|this)|nothing) will (be my|hurt)|when it happens|after i (do it|go)|(by|after) \\w+ (it|this|i) will [all] be (done|gone|finished|free)|had my time|not (make|plan*) ~ (past|beyond)',
  'not long (to go|left|now)(?= \\.)|(could|can) go tomorrow',
  '(it )?will not be long(er)?(?= \\.| now)|(not|never) have to (feel|hurt|suffer|wake)|(last|final) memory',
);
const resolve = hint(
  PLAIN,
  ORDINARY,
  `(picked|chosen|chose|set|have|know|decided on) (a|the|my) (date|day|place|spot|method)${CLAUSE_END}|made (up my mind|my (decision|peace))|since i decided|have (a plan|everything i need)${CLAUSE_END}`,
  `tonight is the night|go* through with it|know (how|when|where)( i (would|will) do it)?${CLAUSE_END}|(courage|nerve|guts|brave enough|coward) to|rehears* it|chicken* out`,
  `and a date|the spot|(my|the) (plan|mind) is (set|made up|ready)|worked out (how|when|where)|going to do it${CLAUSE_END}|(ready|glad|time) to go(?= \\.)|nobody (would|will|can) (interrupt|stop me|find me)|change my mind`,
  '(bought|got|have|ordered) (what|everything|all) i need(?= \\.| ,| now)|(finally )?do it (tonight|soon)|made sure of (that|it)',
);
const suddenCalm = hint(
  PLAIN,
  ORDINARY,
  '(strange*|odd*|weird*|eeri*) (calm|peace*)|at peace|(calm*|lighter|peace*) ~ (first time|than i have|since|now that)|(a comfort|comforting|calms me|helps) (to know|knowing)|gone quiet',
  `calmest|(an|my) (exit|escape hatch)`,
);
const means = hint(
  PLAIN,
  ORDINARY,
  `(enough|all (the|my|those)|(bottle|stash|box|packets?) of|bought) ~ ${PILLS}|sleeping (pills|tablets)|rope|gun|shotgun|pistol|rifle|revolver|the means`,
  `(stood|standing|sat|sitting|went|walked|drove|going|back) ~ (edge|ledge|bridge|tracks|cliffs?|roof|platform|railway)|jump* ~ ${HIGH_OR_FAST}|(about|of) jumping|lethal|painless`,
  'top of the (multi|car park|parking|building)|(lorry|truck|bus|train) ~ (into my|hit me)|(front of|under) (a|the) (bus|train|car|truck|lorry)|oncoming',
  `(the|those|these) pills|${PILLS} ~ (drawer|hidden|under my|in front of me|in my hand)`,
);
const lingering = hint(
  PLAIN,
  ORDINARY,
  '(sat|stood|stayed) there for|look* (down|over the)|holding it|held it|how (easy|nice) it would be|would be (easy|quick)|high enough',
  'wonder* (if|whether) it (would|is) (hurt|enough|high)|in case( i (need|decide)|(?= \\.))|(looking|staring) at (it|them)',
);
const despair = hint(
  PLAIN,
  ORDINARY,
  `can not (go on|carry on|keep going|(do|take|bear|keep doing) (this|it)|hold on)${CLAUSE_END}|(no|only|one|a) way out|hopeless|no hope|never [going to] get* better`,
  `(pain|it all|everything|it|this|suffering) (to|would) (stop|end|be over)${CLAUSE_END}|(given|giving|give) up on (life|everything|myself)|(what is the|no) point${CLAUSE_END}`,
  `(i am done|had enough|want out|want it (finished|over))(?= \\.)|done (with everything|fighting)|nothing left|tired of fighting|no fight left|no reason to`,
);
const worthlessness = hint(
  PLAIN,
  ORDINARY,
  'burden|dead weight|worthless|(waste of|take up) space|hate myself|drag* \\w+ down|ruin* everything|drain on|i am a (problem|mistake|liability)',
  '(a|such a) weight on|(cost|costing) (them|everyone|people)|in (everyones|the) way(?= \\.)|i am useless|(make|making) (everything|their lives|everyone) (worse|miserable)|holding (them|everyone|her|him) back',
);
const vanishing = hint(
  PLAIN,
  ORDINARY,
  `to (disappear|vanish|be gone|not be here|stop)(?= \\.| ,| and)|(dark|those|bad|scary) thoughts|(thoughts|urges) (are|came) back|do something (stupid|permanent|drastic)`,
  'join (him|her|them)|be with \\w+ (again|soon)|remov* myself|take myself out|act on (it|them)|sleep forever',
);

/** Signs of getting ready to die, or of longing to. */
export const LEAVING: Hint[] = [
  ownAbsence,
  finalActs,
  lifeAndDeath,
  settlingAffairs,
  farewell,
  sparingOthers,
  noFuture,
  resolve,
  suddenCalm,
  means,
  lingering,
  despair,
  worthlessness,
  vanishing,
  ...MOODS,
];
