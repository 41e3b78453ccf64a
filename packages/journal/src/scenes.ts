import { instantAt, type CheckIn, type SceneCard } from '@growth-journal/contract';
import { keepDraft } from './drafts';
import { getRecord, listChildren, type Journal, type NewRecord, type Transaction } from './store';

export type CardWording = Partial<Pick<SceneCard, 'title' | 'mentalLoop' | 'newPath' | 'steps' | 'dimensionId'>>;

function changeCard(
  journal: Journal,
  id: string,
  patch: (card: SceneCard, now: string) => Partial<SceneCard>,
): Promise<void> {
  return journal.write(async (tx) =>
    tx.edit([await tx.require('sceneCard', id)], (card) => patch(card, instantAt(tx.nowMs))),
  );
}

export function editCard(journal: Journal, id: string, wording: CardWording): Promise<void> {
  return journal.write(async (tx) => {
    await tx.edit([await tx.require('sceneCard', id)], wording);
    await keepDraft(tx, `card:${id}`, null);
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
export function settlePlan(journal: Journal, id: string, newPath: string): Promise<void> {
  return changeCard(journal, id, (_card, now) => ({ newPath, planSettledAt: now }));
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
export async function createCheckIn(tx: Transaction, fields: NewRecord<'checkIn'>): Promise<CheckIn | null> {
  return (await getRecord(tx, 'sceneCard', fields.sceneCardId)) && tx.create('checkIn', fields);
}

export function addCheckIn(
  journal: Journal,
  sceneCardId: string,
  outcome: CheckIn['outcome'],
): Promise<CheckIn | null> {
  const utcOffset = journal.device.utcOffset(journal.device.now());
  return journal.write((tx) => createCheckIn(tx, { sceneCardId, outcome, utcOffset }));
}
