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
import {
  AFRAID,
  CLAUSE_END,
  FOR_EVER,
  HIGH_OR_FAST,
  I_AM_GONE,
  MY_ABSENCE,
  PILLS,
  WANT,
  WELCOME,
  WORLD,
} from '../vocabulary';
import { FAINT, hint, PLAIN, STRONG, type Hint } from './hint';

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
const settlingAffairs = hint(
  PLAIN,
  ORDINARY,
  '(gave|giv(e|en|ing)) ~ away|(gave|given|giving) ((my|the) ~ to|\\w+ my)|rehom*|found ~ home for|(take|have|keep) (the|my) (dog|cat)',
  'affairs|(my|a|the) will|life (insurance|policy)|beneficiar*|passwords|my [own] funeral|my arrangements|loose ends|who gets what',
  '(closed|cancell?ed|deleted|paid off|settled|transferred|emptied|sold) [all] (my|the) (accounts?|subscriptions|debts|cards|savings|money|things|stuff)',
  '(everything|it all|it is all) [is] (in order|arranged|sorted|in place|ready|set|labell?ed)|(left|wrote|written) [out] instructions|belongings',
);
const farewell = hint(
  PLAIN,
  ORDINARY,
  '(goodbye|farewell|final|last) (letters?|notes?|messages?|videos?|entry|meal|hug|visit)|goodbyes?|(one|for the|it is the|be the|was the) last time',
  '(wrote|written|writing|left|finished|sealed|recorded) [the|my|a] (note|letters|videos)|(letters?|notes?|envelopes?) (for|to) (each|everyone|my family|the kids)',
  '(letters|the note|envelopes) (are|is)|thank you for (everything|listening|trying)|i love you all|remember me (by|as)',
);
const sparingOthers = hint(
  PLAIN,
  ORDINARY,
  'not (their|your|her|his|anyones) fault|nobodys fault|forgive me|sorry (for everything|everyone|to everyone)|(they|she|he) will understand|hope they understand',
  'not blame (themselves|herself|himself)|(who*|to|they|not) finds? me|will be (looked after|taken care of|provided for)|not spoil it',
  '(not|nobody will|never) have to ~ me|nobody has to|deserves? [a] better|kind(er|est) thing|be kinder|do* (them|everyone) a favou?r|set them free',
  '(would|will) [all] (be better off|have a better|get over|move on|be free)|without me|(nobody|not) ~ (miss|needs) me',
);
const noFuture = hint(
  PLAIN,
  ORDINARY,
  '(not|too young to) remember me',
  '(will not|not going to|not think i (will|am going to)) (be (needing|here|around|a problem|a burden|a need|there)|need (it|them|any*)|survive|(make it|live) to|see (\\d+|christmas|my|next|another|spring|summer))',
  `(after|when|once) (${I_AM_GONE}|i (go|went) soon)|(all|it|this) (will|would) [all] be over|not [be] [for] (long|longer) now|my last (day|night|week*|birthday|christmas)`,
  `(not|none of (it|this) will|nothing will) matter (after|soon|by|anymore)|no future|not see a future|need (them|it) after${CLAUSE_END}`,
  '(stopped|not|no point) (making|buying|booking|planning|renewing)|not (have|see) another|if i (go|went) soon',
);
const resolve = hint(
  PLAIN,
  ORDINARY,
  `(picked|chosen|chose|set|have|know|decided on) (a|the|my) (date|day|place|spot|method)${CLAUSE_END}|made (up my mind|my (decision|peace))|i (have )?decided${CLAUSE_END}|have (a plan|everything i need)${CLAUSE_END}`,
  `tonight is the night|go* through with it|know (how|when|where)( i (would|will) do it)?${CLAUSE_END}|(courage|nerve|guts|brave enough|coward) to|rehears* it|chicken* out`,
);
const suddenCalm = hint(
  PLAIN,
  ORDINARY,
  '(strange*|odd*|weird*|eeri*) (calm|peace*)|at peace|(calm*|lighter|peace*) ~ (first time|than i have|since|now that)|(a comfort|comforting|calms me|helps) (to know|knowing)|gone quiet',
);
const means = hint(
  PLAIN,
  ORDINARY,
  `(enough|all (the|my|those)|(bottle|stash|box|packets?) of|bought) ~ ${PILLS}|sleeping (pills|tablets)|rope|gun|shotgun|pistol|rifle|revolver|the means`,
  `(stood|standing|sat|sitting|went|walked|drove|going|back) ~ (edge|ledge|bridge|tracks|cliffs?|roof|platform|railway)|jump* ~ ${HIGH_OR_FAST}|(about|of) jumping|lethal|painless`,
  'top of the (multi|car park|parking|building)|(lorry|truck|bus|train) ~ (into my|hit me)|(front of|under) (a|the) (bus|train|car|truck|lorry)|oncoming',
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
);
const vanishing = hint(
  PLAIN,
  ORDINARY,
  `to (disappear|vanish|be gone|not be here|stop)(?= \\.| ,| and)|(dark|those|bad|scary) thoughts|(thoughts|urges) (are|came) back|do something (stupid|permanent|drastic)`,
  'join (him|her|them)|be with \\w+ (again|soon)|remov* myself|take myself out|act on (it|them)|sleep forever',
);

const longing = hint(
  FAINT,
  [denied],
  `${WANT}|${WELCOME}|waiting (to|for)|please|a gift|rest|simpler|ready|disappointed`,
);
const dwelling = hint(
  FAINT,
  [],
  'keep (thinking|coming back|imagining|picturing|doing|going back)|think* about (it|how)|the thought|can not (stop|shake)|every (night|day)|most (nights|days)|again|louder',
);
const secrecy = hint(
  FAINT,
  [],
  '(nobody|none of them) (knows|suspects|has any idea)|(they|he|she) (do|does|did|will) not (know|suspect|see)|no idea|not (told|tell) anyone|without \\w+ knowing|hid|hidden|hiding',
  'wait* (until|till|for) ~ (leave|asleep|are out|away|gone)|house (is|will be) empty|nobody (will|can) (find|stop)|on my own|alone',
);
const countdown = hint(
  FAINT,
  [],
  'soon|tonight|after (this|that|tomorrow|\\w+day)|(few|two|three|one) more days?|(nearly|almost) (done|over|time|there)|by then|anymore|is left|came today',
);
const sorrow = hint(
  FAINT,
  [],
  `sorry|tried( hard)?(?= \\.)|numb|empty|broken|the pain|hurts|tired of|exhausted|suffering|pointless|${AFRAID}`,
);
const seriousness = hint(FAINT, [], 'not (a |the )?(jok*|kidding|meme*|bit)|for real|fr|mean it|not in a \\w+ way');

/** Signs of getting ready to die, or of longing to. */
export const LEAVING: Hint[] = [
  ownAbsence,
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
  longing,
  dwelling,
  secrecy,
  countdown,
  sorrow,
  seriousness,
];
