/** Phones scale text to the person's setting by themselves, up to each text's `maxFontSizeMultiplier`. */
export const textSize = (points: number, _maxScale?: number): number => points;
