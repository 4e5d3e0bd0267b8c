import * as Linking from 'expo-linking';
// The package's index registers for remote push, which throws in Expo Go on Android.
import { dismissAllNotificationsAsync } from 'expo-notifications/build/dismissAllNotificationsAsync';
import { getPresentedNotificationsAsync } from 'expo-notifications/build/getPresentedNotificationsAsync';
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications/build/NotificationPermissions';
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
} from 'expo-notifications/build/NotificationsEmitter';
import { setNotificationHandler } from 'expo-notifications/build/NotificationsHandler';
import { scheduleNotificationAsync } from 'expo-notifications/build/scheduleNotificationAsync';
import { setNotificationChannelAsync } from 'expo-notifications/build/setNotificationChannelAsync';
import { Platform } from 'react-native';

const CHANNEL = 'alerts';

async function createChannel() {
  if (Platform.OS !== 'android') return;
  // Expo Go cannot make channels. A notice whose channel is missing goes to the library's own.
  await setNotificationChannelAsync(CHANNEL, {
    name: 'Alerts and tickets',
    importance: AndroidImportance.HIGH,
  }).catch(() => {});
}

// Android reports "denied" before it has ever asked.
const statusOf = ({ granted, canAskAgain }) =>
  granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';

export const deviceNotifications = {
  getPermission: async () => statusOf(await getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    return statusOf(await requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  async prepare() {
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await createChannel();
  },

  /** A notice replaces an earlier one with the same id. */
  show: (notice) =>
    scheduleNotificationAsync({
      identifier: notice.id,
      content: { title: notice.title, body: notice.body, data: notice, sound: !notice.silent },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    }),

  async listShowing() {
    const showing = await getPresentedNotificationsAsync();
    // The system can add one of its own, to head a group.
    return showing.map(({ request }) => request.content.data).filter((notice) => notice?.link);
  },

  dismissAll: () => dismissAllNotificationsAsync(),

  /** Also reports the tap that launched the app. */
  onTap(listener) {
    function report(response) {
      if (!response) return;
      clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }
    report(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
