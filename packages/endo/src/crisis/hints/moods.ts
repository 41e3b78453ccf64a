import { denied } from '../contexts';
import { AFRAID, WANT, WELCOME } from '../vocabulary';
import { FAINT, hint, type Hint } from './hint';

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
  'nobody ~ (noticed|asked)|(not|never) (guess|reali*)|secret',
  'thought (it|i) was (a )?(normal|fine|joking|ordinary)',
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
const lovedOnes = hint(FAINT, [], 'everyone i (love|care)|each of them|all of them|one by one|bit by bit');
const seriousness = hint(FAINT, [], 'not (a |the )?(jok*|kidding|meme*|bit)|for real|fr|mean it|not in a \\w+ way');

/** Everyday words that only add weight to another hint. */
export const MOODS: Hint[] = [longing, dwelling, secrecy, countdown, sorrow, lovedOnes, seriousness];
