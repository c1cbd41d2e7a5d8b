import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceReminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const fireAt = new Date(2027, 5, 10, 9);
const reminders = createDeviceReminders(() => 'Expiry reminders');

function createTapResponse(data) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  Notifications.getNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.DEFAULT,
  });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
});

describe('schedule', () => {
  test('uses the id and a typed DATE trigger that holds the channelId', async () => {
    await reminders.schedule('reminder-2027-06-10', fireAt, 'Title', 'Body');

    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
      [
        {
          identifier: 'reminder-2027-06-10',
          trigger: { type: 'date', date: fireAt, channelId: 'expiry-reminders' },
        },
      ],
    ]);
  });

  test('schedules nothing without the permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });

    expect(await reminders.schedule('id', fireAt, 'Title', 'Body')).toBeUndefined();
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

test('listPending returns fireAt although the trigger has no date', async () => {
  await reminders.schedule('id', fireAt, 'Title', 'Body');
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...request, trigger: { type: 'timeInterval' } },
  ]);

  expect(await reminders.listPending()).toEqual([
    { id: 'id', fireAt, title: 'Title', body: 'Body' },
  ]);
});

test('cancel cancels each id', async () => {
  await reminders.cancel(['first', 'second']);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    ['first'],
    ['second'],
  ]);
});

test('requestPermission requests no push token', async () => {
  await reminders.requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

describe('on Android', () => {
  let platformReplacement;
  beforeAll(() => {
    platformReplacement = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterAll(() => platformReplacement.restore());

  test('the channel is created before the permission prompt', async () => {
    await reminders.requestPermission();

    const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(promptCallIndex);
  });

  test('a blocked channel is a denial without canAskAgain', async () => {
    Notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await reminders.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
  });

  test('disabled notifications are a denial although granted is true', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ ...GRANTED, status: 'denied' });

    expect(await reminders.getPermission()).toEqual({ isGranted: false, canAskAgain: false });
  });

  test('the denial before the first request has canAskAgain', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    });

    expect(await reminders.getPermission()).toEqual({ isGranted: false, canAskAgain: true });
  });
});

describe('subscribeToTaps', () => {
  test('reports the tap that launched the app, then clears it', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(
      createTapResponse({ fireAt: 1, itemId: 'water' }),
    );
    const listener = jest.fn();

    reminders.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['water']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  test('reports a later tap on a reminder without an itemId', () => {
    const listener = jest.fn();
    reminders.subscribeToTaps(listener);
    const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    handleResponse(createTapResponse({ fireAt: 1 }));

    expect(listener.mock.calls).toEqual([[undefined]]);
  });
});
