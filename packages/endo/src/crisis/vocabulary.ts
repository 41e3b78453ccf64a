import { anyOf } from './phrases';

/** The end of a clause, or words that add nothing to it. It tells "end it" from "end it with Tom". */
export const CLAUSE_END =
  '(?= (\\.|,|and|but|or|because|i|it is|if|when|anymore|no more|now|tonight|today|tomorrow|soon|again|anyway|either|tbh|rn|lol|forever|for good|at all|these days|lately|most|every|this week*|this time))';

export const WANT = '(want*|wish*|long*|need*|pray*|hop(e|ed|ing)|crav*|yearn*|would (like|love|rather|prefer))';
export const CONSIDER = anyOf(
  '(think*|thoughts?|fantasi*|daydream*|ideas?|obsess*) ~ (about|of|on)',
  'consider*|contemplat*|imagin*|pictur(e|ing)|research*|feel* like|felt like|close to',
);
export const INTEND =
  '(going|plan*|decid*|ready|about|tried|try*|attempt*|intend*|tempt*|urges?|how|ways?|time|meant) to';

export const HERE = '(here|around|alive|in this world|on this (earth|planet)|on earth)';
export const BEING_ALIVE = `(live|living|exist|existing|(be|being|stay|staying|remain|stick|sticking) ${HERE})`;
export const I_AM_GONE = `i (am|was|were|had|have) ${anyOf(
  `(gone|dead|died|disappeared|(not|no longer) (${HERE}|there)|out of the (way|picture))`,
  'never (been born|born|existed)',
)}`;
export const MY_ABSENCE = anyOf(
  I_AM_GONE,
  'i (died|disappeared|vanished|(did|do) not (exist|wake up)|stopped existing|never (existed|woke up))',
  'me (gone|dead|dying|not (being )?(here|around|alive)|out of the (way|picture))',
  'my (death|absence)',
);

export const PILLS = '(pills|tablets|meds|medication|painkillers|paracetamol|tylenol|antidepressants|insulin)';
export const HIGH_OR_FAST =
  '(bridge|roof|rooftop|ledge|cliff|balcony|building|overpass|tracks|train|traffic|truck|lorry|bus)';
export const BODY = '(arms?|wrists?|thighs?|legs?|skin|stomach|hips?|body|forearms?)';

export const HOUSEHOLD = anyOf(
  'he|she|husband|wife|partner|boyfriend|girlfriend|bf|gf|fiancee?|ex|hubby|spouse|parents|in laws?',
  '(step ?)?(dad|father|mum|mom|mother|brother|son)|mam|da|uncle|carer|caregiver|(room|house|flat)mate',
);
export const AFRAID = '(scared|afraid|terrified|frightened|fear*|petrified|feart)';
export const DISTRESS = anyOf(
  'hopeless|worthless|numb|empty|despair*|unbearable|depress*|ashamed|shame|burden|the pain|hate myself',
  'deserve* (it|to|this)|punish*|feel (something|anything)|on purpose|deliberately|urges?|relaps*|to cope',
  'can not (cope|go on|take|do this|stop|bear)|(nobody) knows|(not) told anyone|hid(e|ing)? (it|them)',
);
