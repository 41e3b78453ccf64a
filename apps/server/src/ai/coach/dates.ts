import type { Day } from '@growth-journal/contract';

const MONTHS = 'January February March April May June July August September October November December'.split(' ');
const MONTH = `(?<month>${MONTHS.flatMap((name) => [name, name.slice(0, 3)]).join('|')}|Sept)`;
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th)?';
const YEAR = '(?<year>\\d{4})';
const SPELLINGS = [
  `${DAY} (?:of )?${MONTH}(?:,? ${YEAR})?`,
  `${MONTH} (?:the )?${DAY}(?:,? ${YEAR})?`,
  `${YEAR}-(?<month>\\d\\d)-${DAY}`,
].map((spelling) => new RegExp(`\\b${spelling}\\b`, 'g'));

function names({ year, month = '', day }: Record<string, string | undefined>, real: Day): boolean {
  const [realYear, realMonth, realDay] = real.split('-').map(Number);
  const monthNumber = Number(month) || MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  return Number(year ?? realYear) === realYear && monthNumber === realMonth && Number(day) === realDay;
}

/** The dates that prose spells out, in English or in digits, and that are none of `days`. */
export function otherDates(prose: string, days: readonly Day[]): string[] {
  return SPELLINGS.flatMap((spelling) => [...prose.matchAll(spelling)])
    .filter(({ groups }) => !days.some((day) => names(groups!, day)))
    .map(([written]) => written);
}
