import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../Services';

const storageKey = 'evenkeep.session';

/**
 * By default iOS refuses the item while the phone is locked, which a launch or a renewal in the
 * background would take for a missing session, and copies it to another phone through a backup.
 */
const writeOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the session in the iOS Keychain or the Android Keystore. */
export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(storageKey),
  write: (value) => SecureStore.setItemAsync(storageKey, value, writeOptions),
  remove: () => SecureStore.deleteItemAsync(storageKey),
};
