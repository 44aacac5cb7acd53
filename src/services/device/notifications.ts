import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationService } from './deviceServices';
import { toPermissionStatus } from './permissionStatus';

// app.config.ts names this channel as the default for incoming pushes.
const ANDROID_CHANNEL_ID = 'default';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Outfits and try-ons',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

const notificationService: NotificationService = {
  getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows no prompt until the app has a channel.
    await createAndroidChannel();
    const { status } = await Notifications.requestPermissionsAsync();
    return status === 'granted' ? 'granted' : 'denied';
  },

  async getPushToken() {
    // Before Android 13 the permission is granted on install, so `requestPermission` may never have run.
    await createAndroidChannel();
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  deletePushToken: () => Notifications.unregisterForNotificationsAsync(),

  addTapListener(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const url = response?.notification.request.content.data?.url;
      if (typeof url === 'string') {
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener(url);
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

export function createNotificationService(): NotificationService {
  // Without a handler, a push that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return notificationService;
}
