import { waitFor } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceServices } from './createDeviceServices';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('./cachedFiles', () => ({}));
jest.mock('./DateTimePicker', () => ({}));
jest.mock('./photoPicker', () => ({}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'first-token' })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const native = jest.mocked(Notifications);
const createServices = () => createDeviceServices('https://api.test');

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (nativeStatus, expectedStatus) => {
  native.getPermissionsAsync.mockResolvedValue(nativeStatus);

  expect(await createServices().notifications.getPermission()).toBe(expectedStatus);
});

it('creates a channel for the permission dialog on Android only', async () => {
  await createServices().notifications.requestPermission();

  const channelIds = native.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

it('reports the native token and its rotation', async () => {
  const listener = jest.fn();
  createServices().notifications.subscribeToToken(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());

  native.addPushTokenListener.mock.lastCall[0]({ data: 'second-token' });

  expect(listener.mock.calls.flat()).toEqual([
    { token: 'first-token', platform: Platform.OS },
    { token: 'second-token', platform: Platform.OS },
  ]);
});

it('reports the tap that launched the app, and clears it', () => {
  const data = { kind: 'create' };
  native.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  createServices().notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  ['create', false],
  ['settled', true],
])('decides on a foreground banner for a %s push: %s', async (kind, shouldShowBanner) => {
  createServices();
  const { handleNotification } = native.setNotificationHandler.mock.lastCall[0];

  const behavior = await handleNotification({ request: { content: { data: { kind } } } });

  expect(behavior).toMatchObject({ shouldShowBanner });
});

it('has no push in Expo Go', async () => {
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);

  expect(await createServices().notifications.getPermission()).toBe('unavailable');
});

it("sends the WebSocket's token as a header", () => {
  globalThis.WebSocket = jest.fn();

  createServices().createWebSocket('wss://api.test/events', 'secret');

  expect(WebSocket).toHaveBeenCalledWith('wss://api.test/events', undefined, {
    headers: { Authorization: 'Bearer secret' },
  });
});

it("drops the trailing slash of the API's address", () => {
  expect(createDeviceServices('https://api.test/').api.baseURL).toBe('https://api.test');
});
