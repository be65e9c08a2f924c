import type { NotificationPermission, Notifier } from '@/services/notifications/Notifier';
import * as Notifications from 'expo-notifications';
import { showPermissionPrompt } from './appState';

const CHANNEL_ID = 'reminders';

/** iOS rejects a trigger date that has passed by the time it is scheduled, and Android drops it. */
const MIN_LEAD_TIME_MS = 2_000;

/** Android 13 and later report the status 'denied' before the first prompt too, while `granted` is false. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.PermissionResponse): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      const ios = { allowAlert: true, allowSound: true, allowBadge: false };
      const { status } = await showPermissionPrompt(() => Notifications.requestPermissionsAsync({ ios }));
      return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
    },
    async setChannelName(name) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    },
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? '',
        body: content.body ?? '',
        fireAt: Number(content.data?.fireAt),
      }));
    },
    async schedule({ id, title, body, fireAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        // iOS returns a date trigger as an interval without its start, so `data` carries fireAt.
        content: { title, body, sound: true, data: { fireAt } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: Math.max(fireAt, Date.now() + MIN_LEAD_TIME_MS),
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    subscribeToTaps(listener) {
      const handleTap = (): void => {
        Notifications.clearLastNotificationResponse();
        listener();
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      // A tap that launched the app precedes every listener.
      if (Notifications.getLastNotificationResponse()) {
        handleTap();
      }
      return () => subscription.remove();
    },
  };
}
