import { instantAt, lengthOf, LIMITS, tidyTags, type CheckIn, type Moment } from '@growth-journal/contract';
import { keepDraft, readDraft } from '../drafts';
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

/** Moves a quick capture that outgrew its line into Reflect's draft, after anything already there. */
export function carryIntoReflect(journal: Journal, capture: Omit<NewMoment, 'kind'>): Promise<void> {
  return journal.write(async (tx) => {
    const waiting = await readDraft<Partial<MomentFields>>(tx, 'reflect');
    const text = [waiting?.text?.trim(), capture.text].filter(Boolean).join('\n\n');
    const keptFromEndo = Boolean(waiting?.keptFromEndo || capture.keptFromEndo);
    await keepDraft(tx, 'reflect', { ...waiting, ...capture, text, keptFromEndo });
    await keepDraft(tx, 'capture', null);
  });
}

async function change(tx: Transaction, id: string, fields: Partial<MomentFields>): Promise<void> {
  const moment = await tx.require('moment', id);
  const edited = { ...moment, ...fields };
  const outgrown = edited.momentType !== null || edited.resistance !== null || lengthOf(edited.text) > LIMITS.quickText;
  await tx.edit([moment], { ...fields, kind: outgrown ? 'reflect' : moment.kind, ...requeued(edited, tx.nowMs) });
}

/** Saves an edit, which queues the moment's analysis again. A quick capture that gains depth becomes a reflection. */
export function editMoment(journal: Journal, id: string, fields: MomentFields): Promise<void> {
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
