/** In rem, so that text follows the browser's font size setting. */
export function textSize(points: number, maxScale?: number): number {
  const scaled = `${points / 16}rem`;
  return (maxScale ? `min(${scaled}, ${points * maxScale}px)` : scaled) as unknown as number;
}
