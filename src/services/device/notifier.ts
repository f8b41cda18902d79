import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier, Permission } from '../Notifier';

const CHANNEL = 'reminders';

function permissionOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission {
  // Not `granted`, which on Android stays true when the app's notifications are switched off.
  if (status === 'granted') return 'granted';
  // Android 13 reports "denied" before it has ever asked.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Android shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Deadlines and overdue payments',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const permission = async (): Promise<Permission> => permissionOf(await Notifications.getPermissionsAsync());

  return {
    permission,
    async requestPermission() {
      await createChannel();
      return permissionOf(await Notifications.requestPermissionsAsync());
    },
    async schedule(id, fireAt, title, body) {
      if ((await permission()) !== 'granted') return;
      await createChannel();
      // iOS throws for a time that has passed.
      if (fireAt.getTime() <= Date.now()) return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? '',
        body: content.body ?? '',
      }));
    },
    openSettings: () =>
      openSettings().then(
        () => true,
        () => false,
      ),
    onTap(listener) {
      const report = (response: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      };
      // The tap that starts the app comes before any listener.
      const starter = Notifications.getLastNotificationResponse();
      if (starter) report(starter);
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
