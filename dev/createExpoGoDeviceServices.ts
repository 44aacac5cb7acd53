import { Platform } from 'react-native';
import { createExpoDeviceServices } from '../src/services/device/createExpoDeviceServices';
import type { DeviceServices, NotificationService } from '../src/services/device/deviceServices';
import { consoleCrashReporter } from './consoleCrashReporter';

/** Expo Go receives no remote push. What the server sends to this token appears in /dev/push.json. */
const fakeNotifications: NotificationService = {
  getPermissionStatus: async () => 'granted',
  requestPermission: async () => 'granted',
  getPushToken: async () => ({
    token: `expo-go-${Platform.OS}`,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  }),
  deletePushToken: async () => {},
  addTapListener: () => () => {},
};

export function createExpoGoDeviceServices(): DeviceServices {
  return createExpoDeviceServices({ notifications: fakeNotifications, crashReporter: consoleCrashReporter });
}
