import {
  citation,
  COACH,
  daySchema,
  findQuote,
  replaceCitations,
  replaceQuotations,
  type coachRoute,
  type JournalSearch,
  type RequestOf,
} from '@growth-journal/contract';
import type { CoachAnswer } from './prompt';

type Request = RequestOf<typeof coachRoute>;

function holdsQuote(text: string, quote: string): boolean {
  const parts = quote.split(/…|\.{3}/).filter((part) => part.trim());
  return parts.every((part) => findQuote(text, part));
}

/** What the person wrote or adopted. Endo's earlier replies are not their words. */
function ownWords({ moments, messages, overview, focus }: Request): string[] {
  const cards = [...(overview?.pathsBeingTried ?? []), ...(focus ? [focus] : [])];
  return [
    ...moments.flatMap(({ text, tags = [] }) => [text, ...tags]),
    ...messages.filter(({ role }) => role === 'user').map(({ text }) => text),
    ...cards.flatMap(({ title = '', mentalLoop = '', newPath = '' }) => [title, mentalLoop, newPath]),
    ...(overview?.dimensions ?? []).map(({ name, description = '' }) => `${name} ${description}`),
  ];
}

function quotesIn(prose: string): string[] {
  const quotes: string[] = [];
  replaceQuotations(
    replaceCitations(prose, () => ''),
    (words) => String(quotes.push(words)),
  );
  return quotes;
}

export function wrongQuotes(prose: string, request: Request): string[] {
  const texts = ownWords(request);
  return quotesIn(prose).filter((quote) => !texts.some((text) => holdsQuote(text, quote)));
}

/** Splits after each sentence and its trailing citations, never inside a quotation. */
function sentencesOf(prose: string): string[] {
  const masked = replaceQuotations(prose, (words) => `"${words.replace(/[.!?。！？](?!$)/g, '_')}"`);
  const ends = [...masked.matchAll(/(?:[.!?]+"?(?=\s|\[\[|$)|[。！？]"?|\n)(?:\s*\[\[[^\]]*\]\])*\s*/g)];
  const cuts = [0, ...ends.map((end) => end.index + end[0].length), prose.length];
  return cuts.slice(1).map((cut, index) => prose.slice(cuts[index], cut));
}

/** The reply without its misquoting sentences and unknown citations. Every moment it quotes is cited. */
export function checkReply(answer: CoachAnswer, request: Request): { text: string; citedAliases: string[] } {
  const sent = new Set(request.moments.map(({ alias }) => alias));
  const sentences = sentencesOf(answer.text);
  const sound = sentences.filter((sentence) => wrongQuotes(sentence, request).length === 0);
  const cited = new Set<string>();
  const text = replaceCitations(sound.join(''), (key) => {
    const aliases = key.split(/[\s,]+/).filter((alias) => sent.has(alias));
    for (const alias of aliases) cited.add(alias);
    return aliases.map(citation).join(' ');
  }).trim();

  // A listed alias may have backed only a sentence that is now gone.
  if (sound.length === sentences.length) for (const alias of answer.citedAliases) if (sent.has(alias)) cited.add(alias);
  const said = request.messages.filter(({ role }) => role === 'user');
  for (const quote of quotesIn(text)) {
    const homes = request.moments.filter((moment) => holdsQuote(moment.text, quote));
    const accountedFor =
      homes.some(({ alias }) => cited.has(alias)) || said.some(({ text }) => holdsQuote(text, quote));
    if (homes[0] && !accountedFor) cited.add(homes[0].alias);
  }
  return { text, citedAliases: [...cited] };
}

export function checkSearch({ search, risk }: CoachAnswer): JournalSearch | null {
  if (!search || risk) return null;
  const terms = search.terms.filter((term) => term.trim()).slice(0, COACH.mostSearchTerms);
  const [from = null, to = null] = [search.from, search.to].map((day) => daySchema.safeParse(day).data);
  return terms.length > 0 || from || to ? { terms, from, to } : null;
}
