import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createReminderScheduler } from './createReminderScheduler';
import { createChannel, isChannelBlocked } from './notificationChannel';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('./notificationChannel');

const library = jest.mocked(Notifications);

const PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  notRequested: { status: 'undetermined', granted: false, canAskAgain: true },
  refusedOnce: { status: 'denied', granted: false, canAskAgain: true },
  refused: { status: 'denied', granted: false, canAskAgain: false },
  disabledInSettings: { status: 'denied', granted: true, canAskAgain: true },
};

const REMINDER = {
  fireAt: new Date('2027-01-11T07:00Z'),
  title: 'Today: Meet the sleds',
  body: 'Week 1',
  sessionTemplateId: 'full-w01-d1',
};

function mockPermission(name: keyof typeof PERMISSIONS) {
  const permission = PERMISSIONS[name] as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(permission);
  return permission;
}

function buildResponse(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => void jest.resetAllMocks());

describe('permission', () => {
  it.each([
    ['granted', 'granted'],
    ['notRequested', 'denied'],
    ['refused', 'denied'],
    ['disabledInSettings', 'denied'],
  ] as const)('reports %s as %s, without prompting', async (name, expected) => {
    mockPermission(name);

    expect(await createReminderScheduler().getPermission()).toBe(expected);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports a blocked channel as denied', async () => {
    mockPermission('granted');
    jest.mocked(isChannelBlocked).mockResolvedValue(true);

    expect(await createReminderScheduler().getPermission()).toBe('denied');
  });

  it.each(['notRequested', 'refusedOnce'] as const)(
    'prompts for alerts and sounds when %s',
    async (name) => {
      mockPermission(name);
      library.requestPermissionsAsync.mockImplementation(async () => mockPermission('granted'));

      expect(await createReminderScheduler().requestPermission()).toBe('granted');
      expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
        ios: { allowAlert: true, allowSound: true },
      });
    },
  );

  it('reports a refused prompt', async () => {
    mockPermission('notRequested');
    library.requestPermissionsAsync.mockImplementation(async () => mockPermission('refused'));

    expect(await createReminderScheduler().requestPermission()).toBe('denied');
  });

  it.each(['granted', 'refused'] as const)('does not prompt when already %s', async (name) => {
    mockPermission(name);

    await createReminderScheduler().requestPermission();

    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('opens the system settings', async () => {
    await createReminderScheduler().openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  it('gives a reminder a date trigger on a channel that it creates', async () => {
    await createReminderScheduler().schedule([REMINDER]);

    expect(createChannel).toHaveBeenCalledWith('session-reminders', 'Session reminders');
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'full-w01-d1',
      content: {
        title: 'Today: Meet the sleds',
        body: 'Week 1',
        sound: true,
        data: { sessionTemplateId: 'full-w01-d1' },
      },
      trigger: { type: 'date', date: REMINDER.fireAt, channelId: 'session-reminders' },
    });
  });

  it('rejects when the system refuses a reminder', async () => {
    library.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));

    await expect(createReminderScheduler().schedule([REMINDER])).rejects.toThrow(
      'Failed to schedule',
    );
  });

  it('cancels every scheduled notification', async () => {
    await createReminderScheduler().cancelAll();

    expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('shows a reminder that fires while the app is open', async () => {
    createReminderScheduler();
    const [handler] = library.setNotificationHandler.mock.lastCall!;

    expect(await handler?.handleNotification(buildResponse({}).notification)).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('taps', () => {
  const listener = jest.fn();

  function emitResponse(data: object) {
    library.addNotificationResponseReceivedListener.mock.lastCall![0](buildResponse(data));
  }

  it('reports the session of a tapped reminder', () => {
    createReminderScheduler().subscribeToTaps(listener);

    emitResponse({ sessionTemplateId: 'full-w01-d2' });

    expect(listener.mock.calls).toEqual([['full-w01-d2']]);
  });

  it('reports and clears the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(
      buildResponse({ sessionTemplateId: 'full-w01-d2' }),
    );

    createReminderScheduler().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['full-w01-d2']]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('ignores a notification that names no session', () => {
    createReminderScheduler().subscribeToTaps(listener);

    emitResponse({});

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes its subscription', () => {
    const remove = jest.fn();
    library.addNotificationResponseReceivedListener.mockReturnValue({ remove });
    const unsubscribe = createReminderScheduler().subscribeToTaps(listener);

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
