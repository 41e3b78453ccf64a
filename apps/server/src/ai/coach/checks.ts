import {
  citation,
  COACH,
  daySchema,
  findQuote,
  quotesIn,
  splitCitations,
  replaceCitations,
  replaceQuotations,
  type coachRoute,
  type JournalSearch,
  type RequestOf,
} from '@growth-journal/contract';
import type { CoachAnswer } from './prompt';

type Request = RequestOf<typeof coachRoute>;

const personsMessages = ({ messages }: Request): string[] =>
  messages.flatMap(({ role, text }) => (role === 'user' ? text : []));

/** What the person wrote or adopted. Endo's earlier replies are not their words. */
function ownWords(request: Request): string[] {
  const { moments, overview, focus } = request;
  const cards = [...(overview?.pathsBeingTried ?? []), ...(focus ? [focus] : [])];
  return [
    ...moments.flatMap(({ text, tags = [] }) => [text, ...tags]),
    ...personsMessages(request),
    ...cards.flatMap(({ title, mentalLoop, newPath }) => [title, mentalLoop, newPath]),
    ...(overview ? [overview.quality, ...overview.commonTags] : []),
    ...(overview?.dimensions ?? []).flatMap(({ name, description = '' }) => [name, description]),
  ];
}

const withoutCitations = (prose: string): string => replaceCitations(prose, () => '');

export function wrongQuotes(prose: string, request: Request): string[] {
  const texts = ownWords(request);
  return quotesIn(withoutCitations(prose)).filter((quote) => !texts.some((text) => findQuote(text, quote)));
}

const SENTENCE_END = /(?:(?<!\b(?:Dr|Mrs?|Ms|Prof|St))[.!?]+"?(?=\s|\[\[|$)|[。！？]"?|\n)(?:\s*\[\[[^\]]*\]\])*\s*/g;

/** Splits after each sentence and its trailing citations, never inside a quotation. */
function sentencesOf(prose: string): string[] {
  const masked = replaceQuotations(prose, (words) => `"${words.replace(/[.!?。！？](?!$)|\n/g, '_')}"`);
  const cuts = [0, ...[...masked.matchAll(SENTENCE_END)].map((end) => end.index + end[0].length), prose.length];
  return cuts.slice(1).map((cut, index) => prose.slice(cuts[index], cut));
}

/** Citations of moments that were sent, one to a pair of brackets, however the model bracketed them. */
function withTidyCitations(prose: string, sent: ReadonlySet<string>): string {
  const cite = (key: string): string =>
    key
      .split(/[\s,[\]]+/)
      .filter((alias) => sent.has(alias))
      .map(citation)
      .join(' ');
  const loose = (text: string): string =>
    text.replace(/\[{1,2}[\w-]+(?:\]?, ?\[?[\w-]+)*\]{1,2}/g, (list) => cite(list) || list);
  return replaceCitations(prose, cite, loose);
}

/** Each quote from a moment is followed by that moment's citation, before any other. */
function withQuotesCited(prose: string, request: Request): string {
  return replaceQuotations(prose, (words, quotation, end) => {
    const quote = withoutCitations(words);
    const homes = request.moments.filter(({ text }) => findQuote(text, quote));
    const [, next] = splitCitations(prose.slice(end));
    const settled =
      homes.some(({ alias }) => alias === next) || personsMessages(request).some((text) => findQuote(text, quote));
    return settled || !homes[0] ? quotation : `${quotation} ${citation(homes[0].alias)}`;
  });
}

/** The reply without its misquoting sentences and unknown citations. */
export function checkReply(answer: CoachAnswer, request: Request): { text: string; citedAliases: string[] } {
  const sent = new Set(request.moments.map(({ alias }) => alias));
  const sentences = sentencesOf(withTidyCitations(answer.text, sent));
  const sound = sentences.filter((sentence) => wrongQuotes(sentence, request).length === 0);
  const text = withQuotesCited(sound.join('').trim(), request);
  const inPlace = splitCitations(text).filter((_, index) => index % 2 === 1);
  // A listed alias may have backed only a sentence that is now gone.
  const listed = sound.length === sentences.length ? answer.citedAliases.filter((alias) => sent.has(alias)) : [];
  return { text, citedAliases: [...new Set([...inPlace, ...listed])] };
}

export function checkSearch({ search, risk }: CoachAnswer): JournalSearch | null {
  if (!search || risk) return null;
  const terms = search.terms.filter((term) => term.trim()).slice(0, COACH.mostSearchTerms);
  const [from = null, to = null] = [search.from, search.to].map((day) => daySchema.safeParse(day).data);
  return terms.length > 0 || from || to ? { terms, from, to } : null;
}
