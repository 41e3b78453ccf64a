import * as SecureStore from 'expo-secure-store';

/** A renewed token may arrive just after the phone locks, and a backup must not carry a session to another phone. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key),
  write: (key: string, value: string): Promise<void> => SecureStore.setItemAsync(key, value, KEYCHAIN),
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
