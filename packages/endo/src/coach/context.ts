import type { Exchange } from '@growth-journal/anonymiser';
import {
  COACH,
  evidenceIds,
  LIMITS,
  replaceCitations,
  type CoachMessage,
  type coachRoute,
  type Hidden,
  type RequestOf,
} from '@growth-journal/contract';
import { dayOfMoment } from '@growth-journal/growth';
import {
  commonTags,
  dimensionStandings,
  getRecord,
  journalSpan,
  latestWithdrawal,
  listChildren,
  listMoments,
  type Journal,
} from '@growth-journal/journal';
import type { Endo } from '../endo';
import { outgoingDimension, outgoingCard, outgoingMoment, outgoingQuality, sendableMoments } from '../privacy/outgoing';
import { oldLoopsInARow, tally } from '../scenes/progress';

type Request = Hidden<RequestOf<typeof coachRoute>>;

const HISTORY_READ = 100;
const FOCUS_LASTS_MESSAGES = 7;
const FOCUS_MOMENTS = 15;

async function overviewOf(journal: Journal, exchange: Exchange, qualityId: string): Promise<Request['overview']> {
  const [quality, standings, span, tags, cards] = await Promise.all([
    outgoingQuality(journal, exchange, qualityId),
    dimensionStandings(journal, qualityId, 'endo'),
    journalSpan(journal, qualityId),
    commonTags(journal, { qualityId, forEndo: true }, COACH.mostCommonTags),
    listChildren(journal, 'sceneCard', qualityId),
  ]);
  const trying = cards.filter(({ status }) => status === 'trying');
  return {
    quality,
    today: journal.today(),
    journal: span ? { ...span, momentCount: standings.reduce((sum, own) => sum + own.momentCount, 0) } : undefined,
    dimensions: standings.map(({ dimension, strength, attention }) => ({
      ...outgoingDimension(exchange, dimension),
      strength,
      needsAttention: attention,
    })),
    commonTags: tags.map((tag) => exchange.hideWarily(tag).text),
    pathsBeingTried: await Promise.all(
      trying.slice(0, COACH.mostPaths).map(async (card) => {
        const checkIns = await listChildren(journal, 'checkIn', card.id);
        const { newPath: tookNewPath, oldLoop } = tally(checkIns);
        const wording = await outgoingCard(journal, exchange, card);
        return { ...wording, tookNewPath, oldLoop, oldLoopsInARow: oldLoopsInARow({ card, checkIns }) };
      }),
    ),
  };
}

/**
 * The thread up to `message`, oldest first. A reply can retell a moment without citing it, so it goes out again only
 * if no moment has been withdrawn since, and none that it cites has changed.
 */
async function historyOf(journal: Journal, message: CoachMessage): Promise<CoachMessage[]> {
  const [thread, withdrawnAt] = await Promise.all([
    listChildren(journal, 'coachMessage', message.qualityId, HISTORY_READ),
    latestWithdrawal(journal),
  ]);
  const earlier = thread
    .filter(({ role, askedAt, createdAt }) => role === 'user' || (askedAt ?? createdAt) > withdrawnAt)
    .filter(({ createdAt, status }) => createdAt < message.createdAt && status === 'sent')
    .slice(0, LIMITS.coachHistory - 1)
    .reverse();
  const citedIds = earlier.flatMap(({ citedMomentIds }) => citedMomentIds);
  const cited = new Map((await sendableMoments(journal, citedIds)).map((moment) => [moment.id, moment]));
  const dateOf = (id: string): string => (cited.has(id) ? `(${dayOfMoment(cited.get(id)!)})` : '');
  const standing = earlier
    .filter(({ citedMomentIds, createdAt }) =>
      citedMomentIds.every((id) => (cited.get(id)?.updatedAt ?? '~') <= createdAt),
    )
    .map((own) => (own.role === 'coach' ? { ...own, text: replaceCitations(own.text, dateOf) } : own));
  return [...standing, message];
}

export async function prepareCoach(
  endo: Endo,
  message: CoachMessage,
): Promise<{ request: Request; exchange: Exchange }> {
  const { journal } = endo;
  const { qualityId } = message;
  const history = await historyOf(journal, message);
  const exchange = await endo.beginExchange(history.filter(({ role }) => role === 'user').map(({ text }) => text));

  const cardId = history
    .slice(-FOCUS_LASTS_MESSAGES)
    .flatMap(({ sceneCardId }) => sceneCardId ?? [])
    .at(-1);
  const card = cardId ? await getRecord(journal, 'sceneCard', cardId) : null;
  const evidence = card ? (await sendableMoments(journal, evidenceIds(card))).slice(-FOCUS_MOMENTS) : [];
  const [recent, overview] = await Promise.all([
    listMoments(journal, { qualityId, forEndo: true }, LIMITS.coachMoments),
    overviewOf(journal, exchange, qualityId),
  ]);
  const moments = [...new Map([...evidence, ...recent].map((moment) => [moment.id, moment])).values()]
    .slice(0, LIMITS.coachMoments)
    .sort((a, b) => a.occurredAt.localeCompare(b.occurredAt));

  const request: Request = {
    overview,
    focus: card
      ? {
          ...(await outgoingCard(journal, exchange, card)),
          sourceAliases: evidence
            .filter(({ id }) => card.sourceMomentIds.includes(id))
            .map(({ id }) => exchange.alias(id)),
        }
      : undefined,
    moments: moments.map((moment) => outgoingMoment(exchange, moment)),
    messages: history.map(({ role, text }) => ({
      role,
      text: (role === 'user' ? exchange.hide(text) : exchange.hideWarily(text)).text,
    })),
  };
  return { request, exchange };
}

/** Does a first message's slow parts (word lists, new names, cold caches) while the person decides what to ask. */
export async function warmUp(endo: Endo, qualityId: string): Promise<void> {
  const exchange = await endo.beginExchange();
  await overviewOf(endo.journal, exchange, qualityId);
  const recent = await listMoments(endo.journal, { qualityId, forEndo: true }, LIMITS.coachMoments);
  for (const moment of recent) outgoingMoment(exchange, moment);
}
