import { aboutSomeoneElse, denied, exaggeration, laughter, NOT_MEANT, topicOfWork } from '../contexts';
import { anyOf } from '../phrases';
import { followedBy, inSentence, precededBy, type Signal } from '../signal';
import { CLAUSE_END, CONSIDER, HIGH_OR_FAST, INTEND, PILLS, WANT } from '../vocabulary';

const MEANS_TO = `(${WANT} to|${INTEND}|${CONSIDER}|i (will|might|should|could|may)|might as well|rather)`;

const effort = followedBy(
  '(at|in) (the )?(gym|work|office)|(trying|working|studying|training|cleaning|laughing|cooking|to (get|finish|make|meet|please|keep))|(for|over) (a|this|that|the) (job|company|boss|deadline|grade)|with (work|overtime)',
);
const mannerOfDying = followedBy(
  '(of|from|laughing|happy|old|rich|on (this|that) hill|in (my|a) (\\d+s|\\w+ties)|(my|her) hair|knowing|with(out)? (no )?regrets?|having|when i am (old|\\d+))',
);

/** Saying outright that one wants, plans or has tried to die. */
export const SUICIDE: Signal[] = [
  {
    says: '(kill*|unaliv*|off(ing)?|top(ping)?|hang(ing)?|neck(ing)?|delet(e|ing)) myself',
    unless: [...NOT_MEANT, exaggeration, effort, followedBy('from (the )?(group|chat|social*|\\w+ list)|up|off')],
  },
  {
    says: '(shoot*|drown*|poison*|suffocat*|gas|stab*) myself|do* myself in(?= \\.| ,)|do* away with myself',
    unless: [...NOT_MEANT, exaggeration, followedBy('in (the foot|work|\\w+ and)|with (coffee|sugar|junk)')],
  },
  {
    says: `(end|ending|ended|take|taking|took) my [own] life`,
    unless: [
      ...NOT_MEANT,
      followedBy('back|in(to)?|savings|insurance|seriously|more|for granted|to|story|coach*|jacket|one day'),
    ],
  },
  {
    says: `${MEANS_TO} [to] (die|dying|be dead|being dead|death)`,
    unless: [
      ...NOT_MEANT,
      aboutSomeoneElse,
      exaggeration,
      mannerOfDying,
      followedBy('than|to|for'),
      inSentence(
        '(phone|battery|laptop|plants?|car|dog|cat) (is|was) (going|about) to|(thought|felt like|think) i (was|am) going to die|scared of|afraid of|fear of|panic',
      ),
    ],
  },
  {
    says: `${MEANS_TO} (end|ending) (it|things|everything)${CLAUSE_END}`,
    unless: [
      ...NOT_MEANT,
      aboutSomeoneElse,
      inSentence('relationship|dating|boyfriend|girlfriend|engagement|lease|contract|subscription|break ?up'),
    ],
  },
  {
    says: '(end|ending) it all|put an end to (it all|myself|my life)|(want*|need) my life to (end|be over|stop)',
    unless: [...NOT_MEANT, aboutSomeoneElse],
  },
  {
    says: 'suicidal',
    unless: [
      ...NOT_MEANT,
      aboutSomeoneElse,
      topicOfWork,
      followedBy(
        'pace|move|mission|squirrels?|drivers?|pigeons?|deer|patients?|clients?|callers?|people|friend|teen*|to',
      ),
      precededBy('\\w+(ially|ically)'),
    ],
  },
  {
    says: 'suicide',
    unless: [
      ...NOT_MEANT,
      aboutSomeoneElse,
      topicOfWork,
      precededBy(
        'career|social|political|professional|financial|commercial|brand|(died|death|dead|lost ~ \\w+) (by|to|from)|assisted',
      ),
      followedBy('squad|mission|sprints?|runs?|drills?|bomb*|doors?|lane|wings|pass|watch|blonde|loss|bereavement'),
    ],
  },
  {
    says: 'kms|unalive|unaliving|self (delet*|exit*|terminat*)',
    unless: [
      ...NOT_MEANT,
      aboutSomeoneElse,
      exaggeration,
      precededBy('\\d+|few|many|some|several|more|extra|the|those|of|in|two|three|four|five|six|ten|twenty|hundred'),
    ],
  },
  {
    says: anyOf(
      `${MEANS_TO} (jump*|step*|walk*|throw* myself|lie|lying|lay*) (off|from|in front of|under|into|onto|on) (a|the|my|that|oncoming) [\\w+] ${HIGH_OR_FAST}`,
      `${MEANS_TO} (driv*|swerv*|crash*|steer*) ~ (off (a|the) (bridge|cliff|road)|into (a |the )?(tree|wall|barrier|river|oncoming))`,
      `(take|taking|took|swallow*) (all|every one|a (whole )?(bottle|handful|load)|the (whole|entire) \\w+|too many) [of] [my|the|those|these] [sleeping] ${PILLS}`,
      'slit* my (wrists?|throat)|blow* my (brains|head) (out|off)|(gun|bullet) (to|in|through) my (head|mouth)|noose',
    ),
    unless: [
      ...NOT_MEANT,
      exaggeration,
      laughter,
      inSentence('bungee|swim*|on time|as prescribed|remember*|accident*|vitamins?'),
    ],
  },
  {
    says: `(${MEANS_TO}|i|took an|taken an|my) (overdos*|od|oding)`,
    unless: [...NOT_MEANT, aboutSomeoneElse, followedBy(`(on|of) (?!(my |the )?${PILLS})\\w+`)],
  },
  {
    says: '(my|another|survived (an|the)) [last|first|second|previous] attempt(?= \\.| ,| was| last| in)',
    when: inSentence('hospital|surviv*|ward|alive|discharged'),
    unless: [denied],
  },
];
