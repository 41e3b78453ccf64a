import { packSiblings } from 'd3-hierarchy';

export interface Bubble {
  x: number;
  y: number;
  r: number;
}

const SMALLEST_RADIUS = 34;
const GAP = 8;
const SHRINK = 0.96;

/** Circles that never overlap and fit the width. Area follows the count, above a floor that keeps each tappable. */
export function packBubbles(counts: readonly number[], width: number): { bubbles: Bubble[]; height: number } {
  const most = Math.max(1, ...counts);
  for (let largest = width / 3; ; largest *= SHRINK) {
    const floor = Math.min(SMALLEST_RADIUS, largest);
    const circles = counts.map((count) => ({
      x: 0,
      y: 0,
      r: Math.max(floor, largest * Math.sqrt(count / most)) + GAP / 2,
    }));
    // Packed with the largest pair upright, which suits a tall screen.
    packSiblings([...circles].sort((a, b) => b.r - a.r));
    const upright = circles.map(({ x, y, r }) => ({ x: y, y: x, r }));
    const [left, top] = [Math.min(...upright.map(({ x, r }) => x - r)), Math.min(...upright.map(({ y, r }) => y - r))];
    const [right, bottom] = [
      Math.max(...upright.map(({ x, r }) => x + r)),
      Math.max(...upright.map(({ y, r }) => y + r)),
    ];
    if (right - left > width && largest > 1) continue;
    const margin = (width - (right - left)) / 2;
    const bubbles = upright.map(({ x, y, r }) => ({ x: x - left + margin, y: y - top, r: r - GAP / 2 }));
    return { bubbles, height: Math.max(0, bottom - top) };
  }
}
