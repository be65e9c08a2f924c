import { createNotifier } from '@/platform/notifier';

const mockNotifications = {
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
};

jest.mock('react-native', () => ({}));
jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: (id: string) => mockNotifications.setNotificationChannelAsync(id),
  setNotificationHandler: () => undefined,
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  getPermissionsAsync: () => mockNotifications.getPermissionsAsync(),
  scheduleNotificationAsync: (request: unknown) => mockNotifications.scheduleNotificationAsync(request),
  getAllScheduledNotificationsAsync: async () => mockNotifications.scheduleNotificationAsync.mock.lastCall,
  getLastNotificationResponse: () => mockNotifications.getLastNotificationResponse(),
  clearLastNotificationResponse: () => mockNotifications.getLastNotificationResponse.mockReturnValue(null),
}));

const OVERDUE_REMINDER = {
  id: 'reminder.spaJets',
  title: 'Spa jets',
  body: 'They may still be on.',
  fireAt: 1_000,
};

it.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['turned off in the settings', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads the permission: %s', async (_name, response, expectedPermission) => {
  mockNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createNotifier().getPermission()).toBe(expectedPermission);
});

it('gives an overdue notification a trigger in the future', async () => {
  await createNotifier().schedule(OVERDUE_REMINDER);

  const [{ trigger }] = mockNotifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.date).toBeGreaterThan(Date.now());
});

it('schedules on the Android channel that it creates', async () => {
  const notifier = createNotifier();

  await notifier.setChannelName('Reminders');
  await notifier.schedule(OVERDUE_REMINDER);

  const [{ trigger }] = mockNotifications.scheduleNotificationAsync.mock.lastCall;
  expect(mockNotifications.setNotificationChannelAsync).toHaveBeenCalledWith(trigger.channelId);
});

it('lists a notification with the values that it was scheduled with', async () => {
  const notifier = createNotifier();

  await notifier.schedule(OVERDUE_REMINDER);

  expect(await notifier.listScheduled()).toEqual([OVERDUE_REMINDER]);
});

it('reports the tap that launched the app to the first subscriber only', () => {
  mockNotifications.getLastNotificationResponse.mockReturnValue({});
  const notifier = createNotifier();
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);
  notifier.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
