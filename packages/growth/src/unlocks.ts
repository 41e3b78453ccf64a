export const UNLOCKS = { coach: 5, scenes: 8, patterns: 10, patternsDays: 7 } as const;

/** Counts need be exact only up to the highest threshold. Moments kept from Endo are not counted. */
export interface JournalProgress {
  moments: number;
  analysed: number;
  /** Days from the first moment to the latest. */
  spanDays: number;
}

/** What each of Endo's modes still lacks; zero means nothing. */
export interface Missing {
  coach: number;
  scenes: number;
  patterns: number;
  patternsDays: number;
}

export function missingToUnlock({ moments, analysed, spanDays }: JournalProgress): Missing {
  return {
    coach: Math.max(0, UNLOCKS.coach - analysed),
    scenes: Math.max(0, UNLOCKS.scenes - moments),
    patterns: Math.max(0, UNLOCKS.patterns - moments),
    patternsDays: Math.max(0, UNLOCKS.patternsDays - spanDays),
  };
}
