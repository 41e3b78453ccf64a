import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const SERVER_ADDRESS = 'serverAddress';
const DEFAULT_PORT = 4000;

/** The browser build talks to the server that served it. */
export const canChooseServer = Platform.OS !== 'web';

export async function readServerAddress(): Promise<string> {
  if (!canChooseServer) return location.origin;
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  const builtIn =
    process.env.EXPO_PUBLIC_API_URL ?? (developmentHost ? `http://${developmentHost}:${DEFAULT_PORT}` : '');
  return (await AsyncStorage.getItem(SERVER_ADDRESS)) ?? builtIn;
}

export function saveServerAddress(address: string): Promise<void> {
  return AsyncStorage.setItem(SERVER_ADDRESS, address);
}

export function readLastDimension(qualityId: string): Promise<string | null> {
  return AsyncStorage.getItem(`lastDimension:${qualityId}`);
}

export function saveLastDimension(qualityId: string, dimensionId: string): Promise<void> {
  return AsyncStorage.setItem(`lastDimension:${qualityId}`, dimensionId);
}
