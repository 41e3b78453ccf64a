/** Phones scale text to the person's setting by themselves. */
export const textSize = (points: number): number => points;
