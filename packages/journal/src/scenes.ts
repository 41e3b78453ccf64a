import { evidenceIds, instantAt, type CheckIn, type SceneCard } from '@growth-journal/contract';
import { echoesIn } from './echoes';
import { getRecord, keepDraft, listChildren, type Journal, type Transaction } from './store';

export type CardWording = Partial<Pick<SceneCard, 'title' | 'mentalLoop' | 'newPath' | 'steps' | 'dimensionId'>>;

type CardPatch = (card: SceneCard, now: string) => Partial<SceneCard>;

/** `drawnFrom` are moments beyond the card's evidence that its new wording may echo. */
async function patchCard(
  tx: Transaction,
  id: string,
  patch: CardPatch,
  drawnFrom: readonly string[] = [],
): Promise<void> {
  const card = await tx.require('sceneCard', id);
  const changes = patch(card, instantAt(tx.nowMs));
  const echoes = await echoesIn(tx, { ...card, ...changes }, [...evidenceIds(card), ...drawnFrom]);
  await tx.edit([card], { ...changes, echoes });
}

function changeCard(journal: Journal, id: string, patch: CardPatch): Promise<void> {
  return journal.write((tx) => patchCard(tx, id, patch));
}

export function editCard(journal: Journal, id: string, wording: CardWording): Promise<void> {
  return journal.write(async (tx) => {
    await patchCard(tx, id, () => wording);
    await keepDraft(tx, `about:${id}`, null);
  });
}

/** Starts trying a card, with the plan in the person's own words. */
export function tryCard(journal: Journal, id: string, newPath: string): Promise<void> {
  return changeCard(journal, id, (card, now) => ({
    status: 'trying',
    newPath,
    tryingSince: card.tryingSince ?? now,
    notMeReason: null,
  }));
}

/** Settles an offer to make the step smaller, with the new plan or the old. The run of old loops starts afresh. */
export function settlePlan(
  journal: Journal,
  id: string,
  { newPath, drawnFrom }: { newPath: string; drawnFrom?: string[] },
): Promise<void> {
  return journal.write((tx) => patchCard(tx, id, (_card, now) => ({ newPath, planSettledAt: now }), drawnFrom));
}

/** A `notMeReason`, even an empty one, tells later searches that the card was wrong. */
export function archiveCard(journal: Journal, id: string, notMeReason: string | null = null): Promise<void> {
  return changeCard(journal, id, () => ({ status: 'archived', notMeReason }));
}

export function restoreCard(journal: Journal, id: string): Promise<void> {
  return changeCard(journal, id, () => ({ status: 'new', notMeReason: null }));
}

export function deleteCard(journal: Journal, id: string): Promise<void> {
  return journal.write(async (tx) =>
    tx.remove([...(await listChildren(tx, 'checkIn', id)), await tx.require('sceneCard', id)]),
  );
}

/** Null if the card has been deleted meanwhile. */
export function addCheckIn(
  journal: Journal,
  sceneCardId: string,
  outcome: CheckIn['outcome'],
): Promise<CheckIn | null> {
  const utcOffset = journal.device.utcOffset(journal.device.now());
  return journal.write(
    async (tx) =>
      (await getRecord(tx, 'sceneCard', sceneCardId)) && tx.create('checkIn', { sceneCardId, outcome, utcOffset }),
  );
}
