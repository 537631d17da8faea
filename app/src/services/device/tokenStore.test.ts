import { setItemAsync } from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('keeps the session readable while the phone is locked, and out of backups', async () => {
  await tokenStore.write('session');

  expect(setItemAsync).toHaveBeenCalledWith('evenkeep.session', 'session', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
