import {
  AndroidImportance,
  getNotificationChannelAsync,
  type NotificationChannel,
  setNotificationChannelAsync,
} from 'expo-notifications';

import { createChannel, isChannelBlocked } from './notificationChannel';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, DEFAULT: 5 },
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

describe('createChannel', () => {
  it('creates a channel of default importance', async () => {
    await createChannel('reminders', 'Reminders');

    expect(setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Reminders',
      importance: AndroidImportance.DEFAULT,
    });
  });
});

describe('isChannelBlocked', () => {
  it.each([
    [true, 'turned off', { importance: AndroidImportance.NONE }],
    [false, 'silent', { importance: AndroidImportance.LOW }],
    [false, 'not created yet', null],
  ])('is %s for a channel that is %s', async (expected, _state, channel) => {
    jest
      .mocked(getNotificationChannelAsync)
      .mockResolvedValue(channel as NotificationChannel | null);

    expect(await isChannelBlocked('reminders')).toBe(expected);
  });
});
