import * as Notifications from 'expo-notifications';

import type { NotificationService } from '../types';

const ANDROID_CHANNEL_ID = 'needs-action';

function getPath(response: Notifications.NotificationResponse | null): string | null {
  const path = response?.notification.request.content.data?.path;
  return typeof path === 'string' ? path : null;
}

export const notifications: NotificationService = {
  async requestPermission() {
    // Android shows its permission prompt only after a channel exists. On iOS this does nothing.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Needs Action',
      importance: Notifications.AndroidImportance.DEFAULT,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted;
  },
  async show({ id, title, body, path }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: { channelId: ANDROID_CHANNEL_ID },
    });
  },
  dismissAll: Notifications.dismissAllNotificationsAsync,
  takeLaunchPath() {
    const path = getPath(Notifications.getLastNotificationResponse());
    Notifications.clearLastNotificationResponse();
    return path;
  },
  subscribeToTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const path = getPath(response);
      Notifications.clearLastNotificationResponse();
      if (path) {
        listener(path);
      }
    });
    return () => subscription.remove();
  },
};
