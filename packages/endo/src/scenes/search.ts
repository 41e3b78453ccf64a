import { scenesRoute } from '@growth-journal/contract';
import type { Endo } from '../endo';
import { prepareScenes } from './context';
import { saveCards, type SavedCards } from './saveCards';

export interface Reading {
  read: number;
  total: number;
}

export type ScenesOutcome = SavedCards & Reading;

export async function findScenes(
  endo: Endo,
  qualityId: string,
  { signal, onReading }: { signal?: AbortSignal; onReading?: (reading: Reading) => void } = {},
): Promise<ScenesOutcome> {
  const context = await prepareScenes(endo, qualityId);
  const reading = { read: context.sent.size, total: context.total };
  onReading?.(reading);
  const { reply, demo } = await endo.ask(scenesRoute, context.request, { signal });
  const saved = await endo.journal.write((tx) => saveCards(tx, qualityId, { ...reply, demo }, context));
  return { ...saved, ...reading };
}
