import { LIMITS, type JournalSearch } from '@growth-journal/contract';
import { searchableTexts, type Reader } from '@growth-journal/journal';
import { scoreTexts } from './bm25';

/** People misremember when things happened, so a match outside the dates is marked down, not thrown out. */
const OUTSIDE_DATES = 0.4;
/** Inside the dates, a moment that matches no word is still worth more than nothing. */
const INSIDE_DATES = 1;

/** The ids of the 30 moments that best fit a search, best first. The terms are in the person's own words. */
export async function lookBack(db: Reader, qualityId: string, { terms, from, to }: JournalSearch): Promise<string[]> {
  const moments = await searchableTexts(db, { qualityId, forEndo: true });
  const matches = scoreTexts(
    moments.map(([, , text]) => text),
    terms,
  );
  const scoreOf = (day: string, match: number): number => {
    if (!from && !to) return match;
    return day >= (from ?? day) && day <= (to ?? day) ? match + INSIDE_DATES : match * OUTSIDE_DATES;
  };
  return moments
    .map(([id, day], index) => ({ id, score: scoreOf(day, matches[index]!) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, LIMITS.coachMoments)
    .map(({ id }) => id);
}
