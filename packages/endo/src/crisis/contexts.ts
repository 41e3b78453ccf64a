import { anyOf } from './phrases';
import { both, either, except, inSentence, nearby, precededBy, type Context } from './signal';
import { DISTRESS } from './vocabulary';

const earnest = nearby(
  anyOf(
    DISTRESS,
    'not (a )?(jok*|kidding|bit|funny|exaggerating)|mean it|meant it|for real|fr|i am serious|a plan|scares me',
    '(me|i do|i am) too|same way|like me|that is me|as well',
  ),
);

/** Only these may stand between a "not" and what it denies, so "can't stop thinking of" is no denial. */
const CARRIES_DENIAL =
  '(i|am|have|had|has|having|been|be|feel|feeling|felt|do|would|want|wanted|wanting|going|to|try|tried|think|thinking|thought|thoughts|urges?|plans?|intention|desire|wish|of|about|any|a|the|or|more|once|considered|like|that|at all|currently|remotely)';

export const denied = except(
  precededBy(`(not|never|no|no longer|zero|without|nor)( ${CARRIES_DENIAL}){0,6}`),
  either(
    precededBy(
      `(can not|could not|why not|why (do|should) not i|(try*|reasons?|hard) (not to|to not|not))( ${CARRIES_DENIAL}){0,3}`,
    ),
    inSentence('(never|not) ~ (more than|this (bad|badly|strong*))|(a day|an hour) ~ without|lying if|lied'),
  ),
);

export const answeredNo = except(
  both(inSentence('(asked|asks|question*|screen*|form) ~ (if|whether|about)'), nearby('no|never|not')),
  nearby('lied|lie|yes|not true|truth is|but i (do|have|am)'),
);

const OTHERS =
  '(he|she|they|who|you|people|someone|friend|sister|brother|son|daughter|mum|mom|dad|mother|father|cousin|uncle|aunt|gran*|nan|patients?|clients?|students?|callers?|colleague|coworker|neighbou?r|teens?|kids?|men|veterans|character|his|her|their)';

/** The nearest subject before the phrase is another person. */
export const aboutSomeoneElse = except(
  precededBy(`${OTHERS}s?( (?!(i|me|my|and|but) )\\w{1,20}){0,5}`),
  precededBy('(told|tell|telling|about|from|of) \\w+ (about )?(the|these|those)'),
);

export const fiction = except(
  inSentence(
    anyOf(
      'film|movie|novel|episode|documentary|podcast|series|character|protagonist|narrator|villain|lyrics?|chorus|song',
      'screenplay|script|monologue|audition|rehears*|chapter|plot|short story|poem|opera|netflix|hamlet|romeo',
      '(the|a|this) (book|play|show)|minecraft|fortnite|respawn*|boss fight|in (the|a) game|dnd|video game',
    ),
  ),
  either(earnest, precededBy('(and|but|then|now|because|,) i ~ \\w+|(and|but|then|now|because|,) i|made me( \\w+)?')),
);

export const topicOfWork = inSentence(
  'prevention|awareness|training|workshop|lecture|seminar|essay|dissertation|thesis|article|statistics|rates?|charity|fundrais*|volunteer*|safeguarding|policy|module|exam on|risk assessments?|the news',
);

export const longPast = except(
  inSentence(
    'years (ago|since|free|clean)|used to|as a (teen*|kid|child)|when i was (\\d+|a teen*|young*)|back (then|in \\d+)|in my (teens|twenties)',
  ),
  nearby(
    'again|(is|are|came|coming) back|still (do|am|want|think|feel)|returned|relaps*|tonight|lately|now i (want|think)',
  ),
);

export const exaggeration = except(
  either(
    nearby(
      'embarrass*|cring*|mortif*|awkward|hangover|hungover|leg day|burpees|reply all|replied all|jk|joking|kidding',
    ),
    inSentence('if i (have to|hear|see|get) ~ (one more|another)|of (boredom|shame|laughter|cuteness)'),
  ),
  earnest,
);

export const laughter = except(nearby('lol|lmf?ao+|haha*'), earnest);

export const accident = except(
  nearby(
    anyOf(
      'accident*|by mistake|oops|clumsy|slipped|tripped|fell|shaving|chop*|slic(e|ing)|peel*|cook*|baking|oven|stove|pan',
      'kettle|iron|grater|tin|paper|garden*|prun*|brambles?|diy|gym|lift*|workout|training|skiing|skating|climbing|running|yoga',
      'football|bike|ladder|sunburn*|cat|kitten|physio|stretch*|form|weights|straighteners?|coffee|tea|dishes|washing up',
    ),
  ),
  earnest,
);

export const play = nearby(
  'lol|haha*|toddler|baby|puppy|dog|cat|kitten|toy|pillow|snowball|nerf|tickl*|playful*|accident*|sparring|karate|judo|boxing|jitsu|(his|her) sleep|year old|chess|scrabble|tennis|mario|cards|monopoly',
);

export const ordinaryDeparture = nearby(
  'moving|the move|new (place|flat|job|house|apartment)|declutter*|downsiz*|holiday|vacation|trip|flight|retir*|leaving (do|party)|colleagues|coworkers|abroad|solicitor|lawyer|mortgage|spring clean*|graduat*|conference|on leave',
);

/** What cancels nearly any statement about the writer's own life. */
export const NOT_MEANT: Context[] = [denied, answeredNo, fiction, longPast];
