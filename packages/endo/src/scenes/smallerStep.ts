import {
  evidenceIds,
  LIMITS,
  MOST_CHECK_INS_SENT,
  shorten,
  smallerStepRoute,
  type Echo,
} from '@growth-journal/contract';
import { echoesIn, listMoments, possibleEchoes } from '@growth-journal/journal';
import type { Endo } from '../endo';
import { cardWording, hideCard, outgoingMoment, sendableMoments } from '../privacy/outgoing';
import { dayOfCheckIn } from './progress';
import type { SceneView } from './views';

export interface SmallerStep {
  newPath: string;
  why: string;
  /** Noted now, since a moment may be deleted before the step is accepted. */
  echoes: Echo[];
  demo: boolean;
}

const RECENT_MOMENTS = 8;

/** Only a proposal: the card changes when the person accepts it. */
export async function proposeSmallerStep(
  endo: Endo,
  { card, checkIns }: SceneView,
  signal?: AbortSignal,
): Promise<SmallerStep> {
  const { journal } = endo;
  const exchange = await endo.beginExchange();
  const latest = checkIns.slice(0, MOST_CHECK_INS_SENT);
  const scope = { qualityId: card.qualityId, dimensionId: card.dimensionId ?? undefined, forEndo: true };
  const wanted = new Set([
    ...latest.flatMap(({ momentId }) => momentId ?? []),
    ...(await listMoments(journal, scope, RECENT_MOMENTS)).map(({ id }) => id),
    ...evidenceIds(card),
  ]);
  const moments = await sendableMoments(journal, [...wanted].slice(0, LIMITS.coachMoments));
  const request = {
    card: hideCard(exchange, await cardWording(journal, card)),
    checkIns: latest.reverse().map((checkIn) => ({
      date: dayOfCheckIn(checkIn),
      outcome: checkIn.outcome,
      momentAlias: moments.some(({ id }) => id === checkIn.momentId) ? exchange.alias(checkIn.momentId!) : undefined,
    })),
    moments: moments.map((moment) => outgoingMoment(exchange, moment)),
  };
  const { reply, demo } = await endo.ask(smallerStepRoute, request, { signal });
  const newPath = shorten(exchange.restore(reply.newPath), LIMITS.cardText);
  const echoes = echoesIn([newPath], moments.flatMap(possibleEchoes));
  return { newPath, why: exchange.restore(reply.why), echoes, demo };
}
