import {
  evidenceIds,
  findFingerprint,
  type CheckIn,
  type Day,
  type Dimension,
  type Moment,
  type SceneCard,
} from '@growth-journal/contract';
import { dayOfMoment } from '@growth-journal/growth';
import { getRecord, getRecords, listChildren, type Reader } from '@growth-journal/journal';

export interface Sighting {
  moment: Moment;
  day: Day;
  /** Null where the reply cited the moment without quoting it. */
  quote: string | null;
}

/** A card with its evidence as the journal stands now. */
export interface SceneView {
  card: SceneCard;
  dimension: Dimension | null;
  /** Oldest first. */
  sources: Sighting[];
  better: Sighting[];
  /** Newest first. */
  checkIns: CheckIn[];
}

export async function viewScene(db: Reader, card: SceneCard): Promise<SceneView> {
  const moments = await getRecords(db, 'moment', evidenceIds(card));
  const sightings = moments
    .sort((a, b) => a.occurredAt.localeCompare(b.occurredAt))
    .flatMap((moment) => {
      const pointer = card.quotes.find(({ momentId }) => momentId === moment.id);
      const quote = pointer ? findFingerprint(moment.text, pointer) : null;
      return pointer && !quote ? [] : { moment, day: dayOfMoment(moment), quote };
    });
  const among = (ids: string[]): Sighting[] => sightings.filter(({ moment }) => ids.includes(moment.id));
  return {
    card,
    dimension: card.dimensionId ? await getRecord(db, 'dimension', card.dimensionId) : null,
    sources: among(card.sourceMomentIds),
    better: among(card.betterMomentIds),
    checkIns: await listChildren(db, 'checkIn', card.id),
  };
}

export async function listScenes(db: Reader, qualityId: string, status?: SceneCard['status']): Promise<SceneView[]> {
  const cards = await listChildren(db, 'sceneCard', qualityId);
  return Promise.all(cards.filter((card) => !status || card.status === status).map((card) => viewScene(db, card)));
}
