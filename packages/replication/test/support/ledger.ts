/** What a person would see of a moment or a card. It takes no notice of stamps, which are what is under test. */
export function visible(record): string {
  if (record.deletedAt) return 'deleted';
  const { type, text, status, newPath, notMeReason } = record;
  return JSON.stringify(type === 'moment' ? { text } : { status, newPath, notMeReason });
}

/** Every save of a moment or a card, in true order. */
export class Ledger {
  readonly saves = new Map<string, { from: string | null; to: string }[]>();
  readonly latestEvidence = new Map<string, string[]>();
  readonly latestKeeping = new Map<string, boolean>();
  /** Cards go with their Quality, whatever was done to them elsewhere. */
  readonly deletedQualityIds = new Set<string>();
  readonly qualityIdOfCard = new Map<string, string>();

  note(before, after, byPerson: boolean) {
    for (const [id, record] of Object.entries<Record<string, never>>(after)) {
      if (record.type === 'quality' && record.deletedAt) this.deletedQualityIds.add(id);
      if (record.type === 'sceneCard' && !record.deletedAt) this.qualityIdOfCard.set(id, record.qualityId);
      if (!['moment', 'sceneCard'].includes(record.type)) continue;
      const old = before[id];
      if (old && record.evidenceAt !== old.evidenceAt) this.latestEvidence.set(id, record.sourceMomentIds);
      if (old && record.keptAt !== old.keptAt) this.latestKeeping.set(id, record.keptFromEndo);
      const save = { from: old ? visible(old) : null, to: visible(record) };
      if (byPerson && save.from !== save.to) this.saves.set(id, [...(this.saves.get(id) ?? []), save]);
    }
  }

  /** With clocks that the server has measured, only the last save may stand. */
  last(id: string): string[] {
    return [this.saves.get(id).at(-1).to];
  }

  /** After a clock was reset offline no one can order two blind saves, but a save still beats the one it changed. */
  notSuperseded(id: string): string[] {
    const saves = this.saves.get(id);
    const count = (key: 'from' | 'to', value: string, list) => list.filter((save) => save[key] === value).length;
    return saves
      .filter(({ to }, index) => count('from', to, saves.slice(index + 1)) < count('to', to, saves))
      .map(({ to }) => to);
  }
}
