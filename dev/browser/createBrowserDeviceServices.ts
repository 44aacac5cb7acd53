import { TextInput } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { DeviceServices, NotificationService } from '../../src/services/device/deviceServices';
import { consoleCrashReporter } from '../consoleCrashReporter';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createBrowserPhotoFiles, readBlob } from './browserPhotoFiles';
import { createBrowserPhotoPicker } from './browserPhotoPicker';
import { NOTIFICATION_TAP_EVENT, type PreviewHost } from './previewHost';

const SECURE_KEY_PREFIX = 'secure:';

// react-native-web has only the older name, and BottomSheetTextInput calls the newer one on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

async function readDataUrl(uri: string): Promise<string> {
  const blob = await readBlob(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

function createBrowserNotifications(host: PreviewHost): NotificationService {
  return {
    getPermissionStatus: () => host.getPermissionStatus('notifications'),
    requestPermission: () => host.requestPermission('notifications'),
    getPushToken: async () => ({ token: await host.getPushToken(), platform: 'ios' }),
    deletePushToken: async () => {},
    addTapListener(listener) {
      const handleTap = (event: Event) => event instanceof CustomEvent && listener(event.detail);
      window.addEventListener(NOTIFICATION_TAP_EVENT, handleTap);
      return () => window.removeEventListener(NOTIFICATION_TAP_EVENT, handleTap);
    },
  };
}

export async function createBrowserDeviceServices(host: PreviewHost): Promise<DeviceServices> {
  return {
    secureStorage: {
      getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
      setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
      deleteItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
    },
    photoPicker: createBrowserPhotoPicker(host),
    photoFiles: await createBrowserPhotoFiles(),
    gallery: {
      async saveImage(uri) {
        if ((await host.requestPermission('gallery')) !== 'granted') {
          return 'denied';
        }
        await host.handleEvent({ type: 'saveImage', dataUrl: await readDataUrl(uri) });
        return 'saved';
      },
    },
    sharing: {
      shareFile: async (uri, options) =>
        host.handleEvent({ type: 'shareFile', dataUrl: await readDataUrl(uri), ...options }),
      shareLink: (url, title) => host.handleEvent({ type: 'shareLink', url, title }),
    },
    viewCapture: {
      captureView: (viewRef, size) => captureRef(viewRef, { format: 'png', result: 'data-uri', ...size }),
    },
    datePicker: { DatePicker: BrowserDatePicker },
    location: {
      getPermissionStatus: () => host.getPermissionStatus('location'),
      getCurrentLocation: async () =>
        (await host.requestPermission('location')) === 'granted' ? host.getLocation() : { status: 'denied' },
    },
    notifications: createBrowserNotifications(host),
    crashReporter: consoleCrashReporter,
    openSystemSettings: () => host.handleEvent({ type: 'openSystemSettings' }),
  };
}
