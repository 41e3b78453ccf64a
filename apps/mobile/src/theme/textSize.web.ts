/** In rem, so that text follows the browser's font size setting. */
export const textSize = (points: number): number => `${points / 16}rem` as unknown as number;
