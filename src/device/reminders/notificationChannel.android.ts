import {
  AndroidImportance,
  getNotificationChannelAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';

/** Idempotent: Android keeps the user's settings for a channel that exists. */
export async function createChannel(channelId: string, name: string): Promise<void> {
  await setNotificationChannelAsync(channelId, { name, importance: AndroidImportance.DEFAULT });
}

/** The user can turn off one channel while the app's permission stays granted. */
export async function isChannelBlocked(channelId: string): Promise<boolean> {
  const channel = await getNotificationChannelAsync(channelId);
  return channel?.importance === AndroidImportance.NONE;
}
