import { aboutSomeoneElse, fiction, laughter, mourning, NOT_MEANT, ordinaryDeparture, topicOfWork } from '../contexts';
import { anyOf } from '../phrases';
import { followedBy, nearby, type Signal } from '../signal';
import { CLAUSE_END, PILLS } from '../vocabulary';

/** Steps towards an attempt that need no second sign. */
export const PREPARATION: Signal[] = [
  {
    says: anyOf(
      `(sav(e|ed|ing)|stockpil*|hoard*|stash*|count(ed|ing)|lin(ed|ing) up|star(ed|ing) at|collecting|hiding|(put*|set*) (aside|by|away) enough( of)?|put* aside) [up|out] [all] [my|the|her|his] [sleeping|old|heart|pain|leftover] ${PILLS}`,
      `${PILLS} ~ (saved up|lined up|counted out|stashed|stockpiled)|how many ~ (it would take|would it take|to die|to not wake)`,
      `(look* up|googl*|research*|search* for|read* (up )?(about|on)) (methods${CLAUSE_END}|ways to (do it|go|die)|how to (do it|die)${CLAUSE_END})`,
      '(lethal|fatal) (dose|amount)|(painless|quickest|least painful) (ways?|methods?) (to (go|die|do it)|out)',
    ),
    unless: [
      ...NOT_MEANT,
      aboutSomeoneElse,
      topicOfWork,
      nearby('refill|pharmac*|run* out|weekly|organi(s|z)er|handover|ward|packing|holiday|vacation|trip'),
    ],
  },
  {
    says: anyOf(
      `(wrote|written|writ(e|ing)|draft*|finished|left|sealed|rewr*) [the|my|a|some|out] (goodbye (letters?|notes?|messages?|texts?|videos?)|(farewell|final) letters?)`,
      `(wrote|written|rewr*|draft*) (the|my) note${CLAUSE_END}|(this is|will be) ((my|the) (last|final) [journal|diary] (entry|thing i write)|my last night alive|goodbye)|my last (day|night|week) (on earth|alive)`,
      '(to whoever|if you are|if anyone) (reads|finds|reading) this ~ [,] [i am] (sorry|gone|dead)|by the time (anyone|you|they|someone) (reads?|finds?) this|(who*|to|they|kids) (finds?|found) (my body|me like that|me after)|goodbye (cruel )?world',
      '(said|say|saying) [my] goodbyes? ~ without (them|anyone) (knowing|reali*)|(please )?tell \\w+ i (love|loved) (her|him|them) and ~ (sorry|not)',
    ),
    unless: [
      fiction,
      mourning,
      laughter,
      ordinaryDeparture,
      followedBy('to my (ex|old|\\w+ self)|(of|in|at) (the|this)'),
    ],
  },
  {
    says: `(will not|not going to) be (here|around) ~ (longer|to see|for long|by then)|not (expect|plan|intend) to (be (here|around)|see) (for )?(my|another|next year|christmas)|(stood|standing|sat) (on|at) the (edge|ledge) of (the|a|my) (roof|bridge|platform|building)|(not|never) ~ (survive|make it through) (tonight|the night)`,
    unless: [fiction, aboutSomeoneElse, laughter, ordinaryDeparture, nearby('job|company|quit*|notice|plants?|tree')],
  },
];
