import type { NotificationService } from './Services';

/** The notifications of a runtime that cannot receive this app's pushes, such as Expo Go. */
export const unavailableNotifications: NotificationService = {
  getPermission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  subscribeToToken: () => () => undefined,
  subscribeToTaps: () => () => undefined,
  unregister: async () => undefined,
};
