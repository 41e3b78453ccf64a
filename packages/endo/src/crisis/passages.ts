import { ALARMING } from './concepts';
import { mentionsIn, type Mention } from './mentions';
import { themesFrom } from './themes';

/** In words, either way. It is bounded, which keeps the cost linear in the text. */
const REACH = 14;

/** A mention that may mean risk, with what surrounds it. */
export interface Passage {
  focus: Mention;
  /** The themes that start at the focus. */
  themes: string[];
  nearbyThemes: string[];
  nearby: Mention[];
  /** All the words that positions refer to. */
  words: string[];
}

/** The items within reach of the one at `index`. They are in order of `startOf`. */
function around<Item>(items: Item[], index: number, startOf: (item: Item) => number): Item[] {
  const startAt = (at: number): number => (items[at] === undefined ? NaN : startOf(items[at]));
  const centre = startAt(index);
  let [from, to] = [index, index];
  while (centre - startAt(from - 1) <= REACH) from--;
  while (startAt(to + 1) - centre <= REACH) to++;
  return items.slice(from, to + 1);
}

export function wordsAround({ focus: { start }, words }: Passage): string[] {
  return words.slice(Math.max(0, start - REACH), start + REACH + 1);
}

export function passagesIn(words: string[]): Passage[] {
  return mentionsIn(words)
    .map((focus, index, mentions) => {
      const nearby = around(mentions, index, ({ start }) => start);
      return { focus, nearby, words, themes: themesFrom(focus, nearby) };
    })
    .filter(({ focus, themes }) => themes.length > 0 || ALARMING.has(focus.concept))
    .map((passage, index, passages) => ({
      ...passage,
      nearbyThemes: around(passages, index, ({ focus }) => focus.start).flatMap(({ themes }) => themes),
    }));
}
