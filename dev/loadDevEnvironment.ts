import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { DeviceServices } from '../src/services/device/deviceServices';

export type DevEnvironment = { services: DeviceServices; apiBaseUrl: string; hasSignInAccessory: boolean };

/** The dev server runs on the computer that serves the bundle. */
function getApiBaseUrl(hostname: string): string {
  return `http://${hostname}:${Constants.expoConfig?.extra?.apiPort}`;
}

/** The imports are dynamic because the phone's libraries throw when a browser evaluates them. */
export async function loadDevEnvironment(): Promise<DevEnvironment> {
  if (Platform.OS === 'web') {
    const { createBrowserDeviceServices } = await import('./browser/createBrowserDeviceServices');
    const { interactivePreviewHost } = await import('./browser/interactivePreviewHost');
    const host = window.previewHost ?? interactivePreviewHost;
    return {
      services: await createBrowserDeviceServices(host),
      apiBaseUrl: host.apiBaseUrl ?? getApiBaseUrl(window.location.hostname),
      hasSignInAccessory: host.hasSignInAccessory,
    };
  } else {
    const { createExpoGoDeviceServices } = await import('./createExpoGoDeviceServices');
    return {
      services: createExpoGoDeviceServices(),
      apiBaseUrl: getApiBaseUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname),
      hasSignInAccessory: true,
    };
  }
}
