import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationService } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const nativeModule = jest.requireMock<Record<keyof typeof Notifications, jest.Mock>>('expo-notifications');
const notifications = createNotificationService();

function createTapResponse(data: object | undefined) {
  return { notification: { request: { content: { data } } } };
}

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (permission, expectedStatus) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notifications.getPermissionStatus()).toBe(expectedStatus);
});

it('reports a declined prompt as denied, although Android would ask again', async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await notifications.requestPermission()).toBe('denied');
});

it('creates a notification channel on Android only', async () => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  await notifications.requestPermission();

  expect(nativeModule.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it('returns the device push token with its platform', async () => {
  nativeModule.getDevicePushTokenAsync.mockResolvedValue({ data: 'token-1' });

  expect(await notifications.getPushToken()).toEqual({ token: 'token-1', platform: Platform.OS });
});

it('delivers the tap that launched the app to the first listener only', () => {
  nativeModule.getLastNotificationResponse.mockReturnValue(createTapResponse({ url: 'hemline://stylist' }));
  nativeModule.clearLastNotificationResponse.mockImplementation(() =>
    nativeModule.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  notifications.addTapListener(listener);
  notifications.addTapListener(listener);

  expect(listener.mock.calls).toEqual([['hemline://stylist']]);
});

it('delivers a tap while the app runs', () => {
  const listener = jest.fn();
  notifications.addTapListener(listener);
  const [handleResponse] = nativeModule.addNotificationResponseReceivedListener.mock.lastCall;

  handleResponse(createTapResponse({ url: 'hemline://try-on/1' }));

  expect(listener).toHaveBeenCalledWith('hemline://try-on/1');
});

it('ignores a tap on a notification without a link', () => {
  nativeModule.getLastNotificationResponse.mockReturnValue(createTapResponse(undefined));
  const listener = jest.fn();

  notifications.addTapListener(listener);

  expect(listener).not.toHaveBeenCalled();
});
