import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './src/App';
import { createCrashReporter } from './src/services/device/crashReporter';
import { createExpoDeviceServices } from './src/services/device/createExpoDeviceServices';
import { createNotificationService } from './src/services/device/notifications';

const services = createExpoDeviceServices({
  crashReporter: createCrashReporter(),
  notifications: createNotificationService(),
});

const apiBaseUrl = process.env.EXPO_PUBLIC_API_BASE_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_BASE_URL was not set at build time; expected the address of the server');
}

// The app hides the splash screen once it has restored the session.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services, apiBaseUrl }));
