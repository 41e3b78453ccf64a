import { originalRange } from '@growth-journal/anonymiser';
import {
  evidenceIds,
  fingerprintOf,
  instantAt,
  isSameLoop,
  LIMITS,
  loopStepsSchema,
  SCENES,
  shorten,
  stampAfter,
  type Echo,
  type Evidence,
  type FoundCard,
  type SceneCard,
} from '@growth-journal/contract';
import { echoesIn, listChildren, listDimensions, type Transaction } from '@growth-journal/journal';
import type { ScenesContext } from './context';
import { viewScene, type SceneView } from './views';

type Found = Omit<Evidence, 'evidenceAt'>;

export interface SavedCards {
  added: number;
  /** Known cards that gained a moment. */
  strengthened: number;
}

function evidenceOf(card: FoundCard, { sent }: ScenesContext): Found {
  const idsOf = (aliases: string[]): string[] => [
    ...new Set(aliases.flatMap((alias) => sent.get(alias)?.moment.id ?? [])),
  ];
  const quotes = card.quotes.flatMap(({ alias, start, end }) => {
    const source = sent.get(alias);
    const quote = source?.moment.text.slice(...originalRange(source.hiding, start, end));
    return source && quote
      ? { momentId: source.moment.id, length: quote.length, fingerprint: fingerprintOf(quote) }
      : [];
  });
  return { sourceMomentIds: idsOf(card.sourceAliases), betterMomentIds: idsOf(card.betterAliases), quotes };
}

/** A quote that still stands in its moment is kept; one that was edited away gives way to the new one. */
function combined({ card: known, sources, better: betterSeen }: SceneView, found: Found): Found {
  const standing = known.quotes.filter(({ momentId }) =>
    [...sources, ...betterSeen].some(({ moment }) => moment.id === momentId),
  );
  const latest = (ids: string[]): string[] => [...new Set(ids)].slice(-LIMITS.cardEvidence);
  const sourceMomentIds = latest([...known.sourceMomentIds, ...found.sourceMomentIds]);
  const better = [...known.betterMomentIds, ...found.betterMomentIds];
  const betterMomentIds = latest(better.filter((id) => !sourceMomentIds.includes(id)));
  const quotes = new Map([...known.quotes, ...found.quotes, ...standing].map((quote) => [quote.momentId, quote]));
  return {
    sourceMomentIds,
    betterMomentIds,
    quotes: [...sourceMomentIds, ...betterMomentIds].flatMap((id) => quotes.get(id) ?? []),
  };
}

function wordingOf(
  card: FoundCard,
  { exchange }: ScenesContext,
): Pick<SceneCard, 'title' | 'mentalLoop' | 'newPath' | 'steps'> {
  const restore = (text: string, max: number = LIMITS.cardText): string => shorten(exchange.restore(text), max);
  const steps = Object.entries(card.steps ?? {}).map(([step, text]) => [step, restore(text)]);
  return {
    title: restore(card.title, LIMITS.cardTitle),
    mentalLoop: restore(card.mentalLoop),
    newPath: restore(card.newPath),
    steps: loopStepsSchema.safeParse(Object.fromEntries(steps)).data ?? null,
  };
}

/** A known loop gains the evidence and keeps all else; the rest become new cards. */
export async function saveCards(
  tx: Transaction,
  qualityId: string,
  { cards, demo, echoes }: { cards: FoundCard[]; demo: boolean; echoes: Echo[] },
  context: ScenesContext,
): Promise<SavedCards> {
  await tx.require('quality', qualityId);
  const dimensions = await listDimensions(tx, qualityId);
  const saved = { added: 0, strengthened: 0 };
  for (const [rank, card] of cards.entries()) {
    const [found, wording] = [evidenceOf(card, context), wordingOf(card, context)];
    // Read afresh: another device may have found the same loop while this search ran.
    const existing = await listChildren(tx, 'sceneCard', qualityId);
    const known = card.knownAlias
      ? existing.find(({ id }) => id === context.exchange.idOf(card.knownAlias!))
      : existing.find(({ title, sourceMomentIds }) =>
          isSameLoop({ title, sources: sourceMomentIds }, { title: wording.title, sources: found.sourceMomentIds }),
        );
    if (known) {
      const evidence = combined(await viewScene(tx, known), found);
      await tx.annotate([known], { ...evidence, evidenceAt: stampAfter(known.evidenceAt, tx.nowMs) });
      if (known.status !== 'archived' && evidenceIds(evidence).length > evidenceIds(known).length) saved.strengthened++;
    } else if (!card.knownAlias && found.sourceMomentIds.length > 0 && saved.added < SCENES.mostNewCards) {
      const dimensionId = dimensions.find(({ id }) => id === context.exchange.idOf(card.dimensionAlias ?? ''))?.id;
      // Lists show the newest first, so a weaker card is dated a hair earlier.
      const createdAt = instantAt(tx.nowMs - rank);
      await tx.create('sceneCard', {
        qualityId,
        dimensionId,
        ...wording,
        echoes: echoesIn([wording.title, wording.mentalLoop, wording.newPath], echoes),
        ...found,
        evidenceAt: createdAt,
        createdAt,
        demo,
      });
      saved.added++;
    }
  }
  return saved;
}
