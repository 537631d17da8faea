import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { subscribeToDeviceState } from './deviceState';

const emitAppState = (status) => jest.mocked(AppState.addEventListener).mock.lastCall[1](status);
const emitNetworkState = (state) => jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

beforeEach(() => {
  jest.clearAllMocks();
  subscribeToDeviceState();
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reads isConnected %s as online: %s', (isConnected, expectedOnline) => {
  emitNetworkState({ isConnected });

  expect(onlineManager.isOnline()).toBe(expectedOnline);
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('reads the app state %s as focused: %s', (status, expectedFocus) => {
  emitAppState(status);

  expect(focusManager.isFocused()).toBe(expectedFocus);
});

it('reads the connection again on return to the foreground', () => {
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
