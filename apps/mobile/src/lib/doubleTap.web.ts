import type { GestureResponderEvent } from 'react-native';

/** A browser counts quick clicks in one place itself. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  return (nativeEvent as unknown as UIEvent).detail > 1;
}
