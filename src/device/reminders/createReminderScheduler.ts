import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { Reminder } from '@/rules/reminders';

import { createChannel, isChannelBlocked } from './notificationChannel';
import type {
  ReminderPermission,
  ReminderScheduler,
  ReminderTapListener,
} from './ReminderScheduler';

const CHANNEL_ID = 'session-reminders';
const CHANNEL_NAME = 'Session reminders';

async function getPermission(): Promise<ReminderPermission> {
  // On Android, `granted` stays true while the app's notifications are off. `status` does not.
  const { status } = await Notifications.getPermissionsAsync();
  return status === 'granted' && !(await isChannelBlocked(CHANNEL_ID)) ? 'granted' : 'denied';
}

async function requestPermission(): Promise<ReminderPermission> {
  await createChannel(CHANNEL_ID, CHANNEL_NAME);
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) {
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
  return getPermission();
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  await createChannel(CHANNEL_ID, CHANNEL_NAME);
  for (const { fireAt, title, body, sessionTemplateId } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: sessionTemplateId,
      content: { title, body, sound: true, data: { sessionTemplateId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

function subscribeToTaps(listener: ReminderTapListener): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The library keeps the last response, and would hand it to the next subscriber too.
    Notifications.clearLastNotificationResponse();
    const sessionTemplateId = notification.request.content.data?.sessionTemplateId;
    if (typeof sessionTemplateId === 'string') listener(sessionTemplateId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createReminderScheduler(): ReminderScheduler {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission,
    requestPermission,
    openSettings: () => Linking.openSettings(),
    schedule: scheduleReminders,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    subscribeToTaps,
  };
}
