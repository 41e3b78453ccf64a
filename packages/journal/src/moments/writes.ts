import { instantAt, tidyTags, type CheckIn, type Moment } from '@growth-journal/contract';
import { keepDraft } from '../drafts';
import { createCheckIn } from '../scenes';
import { getRecord, RuleError, type Journal, type Transaction } from '../store';
import { freshAnalysis, requeued } from './analysis';

/** What a person fills in. */
export type MomentFields = Pick<Moment, 'text' | 'dimensionId'> &
  Partial<Pick<Moment, 'momentType' | 'resistance' | 'tags' | 'keptFromEndo'>>;

export interface NewMoment extends MomentFields {
  /** Chosen when the form opens, so that saving twice makes one moment. */
  id?: string;
  kind: Moment['kind'];
  checkIn?: Pick<CheckIn, 'sceneCardId' | 'outcome'> | null;
}

async function checkDimension(tx: Transaction, dimensionId: string): Promise<void> {
  if (!(await getRecord(tx, 'dimension', dimensionId))) throw new RuleError('Choose a Dimension.', 'dimensionId');
}

/** Saves the moment and discards its draft, both or neither. */
export function addMoment(journal: Journal, { checkIn, ...fields }: NewMoment): Promise<Moment> {
  return journal.write(async (tx) => {
    const saved = fields.id && (await getRecord(tx, 'moment', fields.id));
    if (saved) return saved;
    await checkDimension(tx, fields.dimensionId);
    const now = journal.device.now();
    const utcOffset = journal.device.utcOffset(now);
    const moment = await tx.create('moment', {
      ...fields,
      tags: tidyTags(fields.tags ?? []),
      occurredAt: instantAt(now),
      utcOffset,
      ...freshAnalysis({ text: fields.text, keptFromEndo: fields.keptFromEndo ?? false }),
    });
    if (checkIn) await createCheckIn(tx, { ...checkIn, momentId: moment.id, utcOffset });
    await keepDraft(tx, fields.kind === 'quick' ? 'capture' : 'reflect', null);
    return moment;
  });
}

async function change(
  tx: Transaction,
  id: string,
  fields: Partial<MomentFields & Pick<Moment, 'kind'>>,
): Promise<void> {
  const moment = await tx.require('moment', id);
  await tx.edit([moment], { ...fields, ...requeued({ ...moment, ...fields }, tx.nowMs) });
}

/** Saves an edit, which queues the moment's analysis again. */
export function editMoment(
  journal: Journal,
  id: string,
  fields: MomentFields & Partial<Pick<Moment, 'kind'>>,
): Promise<void> {
  return journal.write(async (tx) => {
    await checkDimension(tx, fields.dimensionId);
    await change(tx, id, { ...fields, ...(fields.tags && { tags: tidyTags(fields.tags) }) });
    await keepDraft(tx, `moment:${id}`, null);
  });
}

export function setKeptFromEndo(journal: Journal, id: string, keptFromEndo: boolean): Promise<void> {
  return journal.write((tx) => change(tx, id, { keptFromEndo }));
}

export function deleteMoment(journal: Journal, id: string): Promise<void> {
  return journal.write(async (tx) => {
    await tx.remove([await tx.require('moment', id)]);
    await keepDraft(tx, `moment:${id}`, null);
  });
}
