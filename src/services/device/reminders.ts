import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import * as z from 'zod';
import type { PendingReminder, ReminderPermission, Reminders } from '../reminders';

const CHANNEL_ID = 'expiry-reminders';

// iOS omits the fire date from pending triggers, so fireAt is stored in content.data.
const reminderDataSchema = z
  .object({ fireAt: z.number(), itemId: z.string().optional() })
  .catch({ fireAt: 0 });

export function createDeviceReminders(getChannelName: () => string): Reminders {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  /** Android 13 shows the permission prompt only after a channel exists. */
  async function createChannel(): Promise<void> {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: getChannelName(),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }

  return {
    async getPermission() {
      await createChannel();
      return readPermission();
    },

    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
      return readPermission();
    },

    async schedule(id, date, title, body, itemId) {
      // expo-notifications schedules regardless of the permission.
      if (!(await readPermission()).isGranted) return undefined;
      const data = { fireAt: date.getTime(), ...(itemId && { itemId }) };
      return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancel(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },

    async listPending() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(toPendingReminder);
    },

    subscribeToTaps(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        listener(reminderDataSchema.parse(notification.request.content.data).itemId);
        Notifications.clearLastNotificationResponse();
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

async function readPermission(): Promise<ReminderPermission> {
  // The permission result ignores a channel that the user has blocked.
  if (await isChannelBlocked()) return { isGranted: false, canAskAgain: false };
  // On Android, `granted` stays true while notifications are off in the settings; `status` does not.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  return {
    isGranted: status === Notifications.PermissionStatus.GRANTED,
    canAskAgain: canAskAgain && !granted,
  };
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function toPendingReminder({
  identifier,
  content,
}: Notifications.NotificationRequest): PendingReminder {
  return {
    id: identifier,
    fireAt: new Date(reminderDataSchema.parse(content.data).fireAt),
    title: content.title ?? '',
    body: content.body ?? '',
  };
}
