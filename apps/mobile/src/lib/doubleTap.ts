import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 300, points: 24 };

let last = { timestamp: -Infinity, pageX: 0, pageY: 0 };

/** The second tap of two lands on whatever the first has put under the finger, which nobody meant to press. */
export function isSecondTap({ nativeEvent: { timestamp, pageX, pageY } }: GestureResponderEvent): boolean {
  const before = last;
  last = { timestamp, pageX, pageY };
  const distance = Math.hypot(pageX - before.pageX, pageY - before.pageY);
  return timestamp - before.timestamp < DOUBLE_TAP.ms && distance < DOUBLE_TAP.points;
}
