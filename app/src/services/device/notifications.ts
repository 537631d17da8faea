import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushKind } from '@/api/generated/api.schemas';
import { i18n } from '@/i18n';

import type { NotificationService, PushPermission } from '../Services';

/** The channel that the server names in its Android pushes. */
const androidChannelId = 'default';

/** In the foreground, a live update shows these as a toast. */
const toastKinds: readonly unknown[] = ['create', 'edit', 'delete', 'thanks'] satisfies PushKind[];

function convertPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  // Android reports `denied` before it has ever asked.
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the permission dialog nor a push until a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(androidChannelId, {
    name: i18n.t('sync:push.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Creates the service over expo-notifications, with native APNs and FCM tokens. */
export function createNotifications(): NotificationService {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const isShown = !toastKinds.includes(request.content.data?.kind);
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () => {
      await createAndroidChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    subscribeToToken: (listener) => {
      function reportToken({ data }: Notifications.DevicePushToken): void {
        listener({ token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' });
      }
      // This fails without a connection, or in a build without push credentials.
      createAndroidChannel()
        .then(Notifications.getDevicePushTokenAsync)
        .then(reportToken, console.warn);
      const subscription = Notifications.addPushTokenListener(reportToken);
      return () => subscription.remove();
    },

    subscribeToTaps: (listener) => {
      function reportTap({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(notification.request.content.data);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },

    unregister: async () => {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
  };
}
