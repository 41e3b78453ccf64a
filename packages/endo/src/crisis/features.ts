import { EVERYDAY, GRAMMAR } from './concepts';
import { follows } from './mentions';
import { wordsAround, type Passage } from './passages';

/** In words from the focus: how far word order is looked at. */
const CLOSE = 6;
const MOST_THEMES_COUNTED = 5;

/**
 * What the model sees of a passage. The first letter of a feature is its kind:
 *
 *   u word   b two words   w a concept and the word beside it   x the words of the focus
 *   f the focus   t its theme   n a theme nearby   k how many themes
 *   c a concept nearby   e an everyday one   p one paired with the focus   l, r one just left or right of it   s two in order
 */
export function featuresOf(passage: Passage): Set<string> {
  const { focus, themes, nearbyThemes, nearby, words } = passage;
  const features = new Set([`f:${focus.concept}`, `x:${words.slice(focus.start, focus.end).join(' ')}`]);
  wordsAround(passage).forEach((word, at, all) => {
    features.add(`u:${word}`);
    if (at > 0) features.add(`b:${all[at - 1]} ${word}`);
  });
  for (const theme of themes) features.add(`t:${theme}`);
  for (const theme of nearbyThemes) features.add(`n:${theme}`);
  const themeCount = Math.min(new Set(nearbyThemes).size, MOST_THEMES_COUNTED);
  for (let count = 1; count <= themeCount; count++) features.add(`k:${count}`);

  for (const mention of nearby) {
    const { concept, start, end } = mention;
    const everyday = concept in EVERYDAY;
    const grammar = concept in GRAMMAR;
    if (!grammar) features.add(`${everyday ? 'e' : 'c'}:${concept}`).add(`p:${focus.concept} ${concept}`);
    if (follows(mention, focus)) features.add(`l:${concept}`);
    if (follows(focus, mention)) features.add(`r:${concept}`);
    if (Math.abs(start - focus.start) > CLOSE) continue;
    if (!grammar && !everyday)
      features.add(`w:${words[start - 1] ?? '.'} <${concept}`).add(`w:${concept}> ${words[end]}`);
    for (const next of nearby) if (follows(mention, next)) features.add(`s:${concept} ${next.concept}`);
  }
  return features;
}
