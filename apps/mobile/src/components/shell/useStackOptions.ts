import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from '@/theme';

export function useStackOptions(): {
  headerShown: false;
  animation: 'none' | 'default';
  contentStyle: { backgroundColor: string };
} {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: useColors().page },
  };
}
