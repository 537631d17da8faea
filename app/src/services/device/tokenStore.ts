import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { TokenStore } from '../Services';

const storageKey = 'evenkeep.session';

/** Keeps the session in the iOS Keychain or the Android Keystore. */
export const tokenStore: TokenStore = {
  read: () => getItemAsync(storageKey),
  write: (value) => setItemAsync(storageKey, value),
  remove: () => deleteItemAsync(storageKey),
};
