import { Linking } from 'react-native';
import { datePicker } from './datePicker';
import type { DeviceServices } from './deviceServices';
import { gallery } from './gallery';
import { location } from './location';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { viewCapture } from './viewCapture';

/** Push and crash reporting are parameters because importing their libraries throws in Expo Go. */
export function createExpoDeviceServices(
  remoteServices: Pick<DeviceServices, 'notifications' | 'crashReporter'>,
): DeviceServices {
  return {
    ...remoteServices,
    secureStorage,
    photoPicker,
    photoFiles,
    gallery,
    sharing,
    viewCapture,
    datePicker,
    location,
    openSystemSettings: () => Linking.openSettings(),
  };
}
