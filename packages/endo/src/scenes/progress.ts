import type { CheckIn, Day, SceneCard } from '@growth-journal/contract';
import { addDays, dayOf, weekOf, weeksBetween } from '@growth-journal/growth';
import { averageResistance, type Journal } from '@growth-journal/journal';
import type { SceneView } from './views';

const OLD_LOOPS_BEFORE_OFFER = 3;
const WEEKS_CHARTED = 8;
const BASELINE_DAYS = 90;

export interface CheckInWeek {
  weekStart: Day;
  newPath: number;
  oldLoop: number;
}

export function dayOfCheckIn({ createdAt, utcOffset }: CheckIn): Day {
  return dayOf(createdAt, utcOffset);
}

export function tally(checkIns: readonly CheckIn[]): Record<CheckIn['outcome'], number> {
  const newPath = checkIns.filter(({ outcome }) => outcome === 'newPath').length;
  return { newPath, oldLoop: checkIns.length - newPath };
}

export function oldLoopsInARow({ card, checkIns }: Pick<SceneView, 'card' | 'checkIns'>): number {
  const onThisPlan = checkIns.filter(({ createdAt }) => createdAt > (card.planSettledAt ?? ''));
  const broken = onThisPlan.findIndex(({ outcome }) => outcome === 'newPath');
  return broken < 0 ? onThisPlan.length : broken;
}

export function needsSmallerStep(scene: SceneView): boolean {
  return scene.card.status === 'trying' && oldLoopsInARow(scene) >= OLD_LOOPS_BEFORE_OFFER;
}

/** The latest weeks since the first check-in, empty ones included. `checkIns` are newest first. */
export function checkInsByWeek(checkIns: readonly CheckIn[], today: Day): CheckInWeek[] {
  const days = [...checkIns.map(dayOfCheckIn), today].sort();
  return weeksBetween(days[0]!, days.at(-1)!)
    .slice(-WEEKS_CHARTED)
    .map((weekStart) => ({ weekStart, ...tally(checkIns.filter((own) => weekOf(dayOfCheckIn(own)) === weekStart)) }));
}

/** Mean resistance in the card's Dimension, in the 90 days before the person started trying it and since. */
export async function resistanceAround(
  journal: Journal,
  { qualityId, dimensionId, tryingSince }: SceneCard,
): Promise<{ before: number | null; since: number | null }> {
  if (!tryingSince) return { before: null, since: null };
  const scope = dimensionId ? { dimensionId } : { qualityId };
  const start = journal.localDayOf(tryingSince);
  return {
    before: await averageResistance(journal, { ...scope, from: addDays(start, -BASELINE_DAYS), before: tryingSince }),
    since: await averageResistance(journal, { ...scope, from: addDays(start, -1), since: tryingSince }),
  };
}
