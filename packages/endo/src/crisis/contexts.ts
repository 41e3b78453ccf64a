import { anyOf } from './phrases';
import { both, closeTo, either, except, followedBy, inSentence, nearby, precededBy, type Context } from './signal';
import { DISTRESS } from './vocabulary';

export const earnest = nearby(
  anyOf(
    DISTRESS,
    '(not|half) (a )?(jok*|kidding|bit|funny|exaggerating|lol|laughing)|mean it|meant it|for real|fr|i am serious',
    'a plan|scar(es|ing) me|(me|i do|i am) too|same way|like me|that is me|unironically|but not|but like',
  ),
);

const takenBack = nearby(
  'lied|a lie|lying|said yes|not true|truth is|but i (do|have|am|did|think about it|keep thinking)(?= (\\.|,|all|every|and|about))',
);

/** Only these may stand between a "not" and what it denies, so "can't stop thinking of" is no denial. */
const CARRIES_DENIAL = anyOf(
  'i|am|have|had|has|having|been|be|feel|feeling|felt|do|would|want*|going|to|try|tried|think|thinking|thoughts?|urges?',
  'plans?|planning|intention|desire|wish|of|about|any|a|single|the|or|more|once|considered|like|that|at all|currently|remotely',
  'saying|mean|as in|in|ready|suicidal|suicide',
);

const doubleNegative = either(
  precededBy(
    `(can not|could not|why not|why (do|should) not i|(try*|reasons?|hard|fight*) (not to|to not|not))( ${CARRIES_DENIAL}){0,3}`,
  ),
  inSentence('(never|not) ~ (more than|this (bad|strong*))|not ~ (a day|an hour) ~ (without|when|where|that)'),
);

export const denied = except(
  precededBy(`(not|never|no|no longer|zero|without|nor|free (of|from))( ${CARRIES_DENIAL}){0,6}`),
  either(doubleNegative, takenBack),
);

const answeredNo = except(
  both(
    inSentence('(asked|asks|question*|screen*|form) ~ (if|whether|about)'),
    nearby('no|never|(am|do|have) not|none'),
  ),
  takenBack,
);

const OTHERS = anyOf(
  'he|she|they|who|you|people|someone|friend|sister|brother|son|daughter|mum|mom|dad|mother|father|cousin|uncle|aunt',
  'gran*|nana?|patient|client|student|caller|colleague|coworker|classmate|neighbou?r|teen|kid|men|veteran|character',
  'his|her|their|\\w+ (has|wants|thinks|says|disclosed)',
);

const namesTheWriter: Context = ({ match }) => /^(i|my|me) /.test(match);

/** The nearest subject before the phrase is another person. */
export const aboutSomeoneElse = except(
  precededBy(`${OTHERS}s?( (?!(i|me|my|and|but) )\\w{1,20}){0,5}`),
  either(
    namesTheWriter,
    precededBy(
      '(told|tell|telling|about|from|of) \\w+ (about )?(the|these|those)|(me|my \\w+) (wants|says|thinks)( \\w+){0,3}',
    ),
  ),
);

/** "...and I was thinking of" starts a statement of the writer's own, whatever the sentence began with. */
const ownStatement = precededBy(
  '((and|but|then|now|because|through|time|,) i|made me|makes me|my own)( (?!(he|she|they|the) )\\w{1,20}){0,6}',
);

export const fiction = except(
  inSentence(
    anyOf(
      'film|movie|novel|episode|documentary|podcast|series|character|protagonist|narrator|villain|lyrics?|chorus|song',
      'screenplay|script|monologue|audition|rehearsal|chapter|plot|short story|poem|opera|netflix|thriller|reading',
      '(the|a|this) (book|play|show|scene)|minecraft|fortnite|respawn*|grenade|lava|boss fight|(the|a|video) game|dnd',
    ),
  ),
  either(earnest, ownStatement),
);

export const topicOfWork = except(
  nearby(
    anyOf(
      'prevention|awareness|(suicide|harm|aid) training|workshop|lecture|seminar|dissertation|thesis|article|statistics',
      'rates?|charity|fundrais*|volunteer*|safeguarding|policy|module|revising|taught|sociology|psychology|the news',
      '(essay|paper|exam|report|presentation|talk|course|class|training|unit|panel)s? (on|about)|first aid|assessments?',
    ),
  ),
  either(earnest, precededBy('(i am|i have|i feel|feel*|felt|my|been|(think*|thoughts?) (about|of))( been| having)?')),
);

export const longPast = except(
  inSentence(
    '(years?|months) (since|free|clean|without)|years ago|used to|as a (teen*|kid|child)|when i was (\\d+|a teen*|young*)|back (then|in \\d+)|in my (teens|twenties)',
  ),
  either(
    nearby(
      'again|(is|are|came|coming) back|still (do|am|want|think|feel)|returned|relaps*|tonight|lately|until (today|last)',
    ),
    precededBy('(but|now)( \\w{1,20}){0,6}'),
  ),
);

export const laughter = except(nearby('lol|lmf?ao+|haha*'), earnest);

const smallAnnoyance = nearby(
  'wifi|heat|printer|spreadsheets?|meetings?|zoom|traffic|homework|monday|typo|emails?|waved|crush|autocorrect|queue|spill*|tripped|forgot|outfit|essay|excel|teacher|alarm|on mute|fonts?',
);

export const exaggeration = either(
  both(laughter, smallAnnoyance),
  except(
    either(
      nearby(
        'embarrass(ing|ment)|cring*|mortif*|hangover|hungover|leg day|burpees|(reply|replied) all|jk|cute|adorable',
      ),
      inSentence('if i (have to|hear|see|get) ~ (one more|another)|of (boredom|shame|laughter)|embarrassed i'),
    ),
    earnest,
  ),
);

/** "Die of boredom", "die happy", "the battery is about to die": not a wish for one's own death. */
export const figureOfDying = either(
  followedBy(
    '(of|from|for (?!real|good|ever)\\w+|laughing|happy|old|rich|on|inside|down|out|(my|her) hair|knowing|with(out)? (no )?regrets?|having|when i am (old|\\d+))',
  ),
  except(followedBy('than'), followedBy('than ~ (live|living|life|go on|feel|keep|this)')),
  precededBy('(the|my|our|this|that) \\w+ (is|are|was|were)|(it|they) (is|are|was|were)'),
);

export const cheerful = except(
  either(
    laughter,
    nearby('fun|funny|excit*|beautiful|gorgeous|amazing|awesome|brilliant|delicious|yay|proud|blessed|enjoy*'),
  ),
  earnest,
);

export const fearOfDying = closeTo(
  '(scared|afraid|terrified|fear|anxious|anxiety|worr*) (of|about|that)|panic|(thought|sure|convinced|felt like) i (was|am)|phobia',
);

export const mourning = nearby(
  '(the|his|her|grans?|dads|mums|moms) funeral|hospice|grave|passed away|(he|she) (died|passed|looked)|put down|the vet|nana|grand(ma|pa|ad)|gran|eulogy',
);

export const accident = except(
  either(
    nearby('accident*|by mistake|oops|clumsy|ouch'),
    closeTo(
      anyOf(
        'slipped|tripped|fell|shaving|chop*|slic*|peel*|cooking|baking|oven|stove|pan|kettle|iron*|grater|tin|paper',
        'garden*|prun*|brambles?|diy|gym|\\w*lifting|workout|training|skiing|skating|climbing|running|yoga|football|bike',
        'ladder|sunburn*|cat|kitten|physio|stretch*|weights|straighteners?|coffee|tea|dishes|washing up|cupboard|shelf',
        'mosquito*|itch*|eczema|rash|onions?|finger|thumb|toe|door|boot|bagel|avocado|hammer|moving|playing|mileage|knee|ankle|shoulder|injur(y|ies)',
      ),
    ),
  ),
  earnest,
);

export const play = except(
  nearby(
    anyOf(
      'lol|haha*|laugh*|giggl*|toddler|teething|puppy|kitten|toy|pillow|snowball|nerf|tickl*|playful*|accident*|sparring',
      'karate|judo|boxing|jitsu|derby|(his|her) sleep|(\\d|two|three|four) year old|chess|scrabble|tennis|mario|monopoly|spoil*|prank',
    ),
  ),
  nearby('bruis*|terrified|crying|cried|bleeding|drunk'),
);

export const ordinaryDeparture = except(
  nearby(
    anyOf(
      'moving|the move|new (place|flat|job|house|apartment)|declutter*|downsiz*|holiday|vacation|trip|flight|retir*',
      'leaving (do|party)|colleagues|coworkers|the team|abroad|solicitor|lawyer|spring clean*|graduat*|conference|on leave',
      'wedding|sitter|charity shop|goodwill|minimalis*|frugal|emigrat*|airport|handover|at work|surgery|can not wait',
    ),
  ),
  earnest,
);

/** What cancels nearly any statement about the writer's own life. */
export const NOT_MEANT: Context[] = [denied, answeredNo, fiction, longPast];
