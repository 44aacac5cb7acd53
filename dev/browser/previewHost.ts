import type { LocationResult, PermissionStatus } from '../../src/services/device/deviceServices';

export type PermissionName = 'camera' | 'gallery' | 'location' | 'notifications';

/** Something that a phone would hand to the operating system. */
export type DeviceEvent =
  | { type: 'saveImage'; dataUrl: string }
  | { type: 'shareFile'; dataUrl: string; mimeType: string; title: string }
  | { type: 'shareLink'; url: string; title: string }
  | { type: 'openSystemSettings' };

/** Plays the operating system for the preview. Browser tests install their own as `window.previewHost`. */
export type PreviewHost = {
  apiBaseUrl?: string;
  hasSignInAccessory: boolean;
  getPermissionStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  getLocation(): Promise<LocationResult>;
  getPushToken(): Promise<string>;
  handleEvent(event: DeviceEvent): Promise<void>;
};

/** A `CustomEvent` of this name on `window`, with a deep link as its `detail`, is a tap on a notification. */
export const NOTIFICATION_TAP_EVENT = 'notificationtap';

declare global {
  interface Window {
    previewHost?: PreviewHost;
  }
}
