import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step inside a screen: Android's back button calls `onBack` in place of leaving the screen. */
export function useBackInterception(onBack: () => unknown): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
