import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  NOTIFICATION_TAP_EVENT,
  type DeviceEvent,
  type PermissionName,
  type PreviewHost,
} from '../../dev/browser/previewHost';
import { CRASH_REPORT_PREFIX } from '../../dev/consoleCrashReporter';
import type { LocationResult, PermissionStatus } from '../../src/services/device/deviceServices';
import type { Account } from './account';
import type { DevServer } from './devServer';
import { PREVIEW_URL } from './environment';
import { emulatePhone, LARGE_PHONE } from './phones';
import type { Photo } from './photos';

/** One phone with the app installed. Its fields can be set at any time and survive a reload. */
export type Device = {
  page: Page;
  /** Each starts `undetermined`, and a prompt grants it. */
  permissions: Record<PermissionName, PermissionStatus>;
  location: LocationResult;
  pushToken: string;
  /** What the app saved, shared and opened, oldest first. */
  events: DeviceEvent[];
  /** Uncaught errors and crash reports. The test fails unless this is empty at its end. */
  errors: string[];
  /** Opens an emailed sign-in link, as a tap in the mail app would. */
  openSignInLink(link: string): Promise<void>;
  /** Signs in by email, to a new account by default, and waits for the Closet tab. */
  signIn(account?: Account): Promise<Account>;
  /** Presses `trigger` and answers the camera or gallery that it opens. A string is a file path. */
  pickPhotos(trigger: Locator, photos: Photo[] | string[]): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
  tapNotification(url: string): Promise<void>;
};

type HostSettings = Pick<PreviewHost, 'apiBaseUrl' | 'hasSignInAccessory'>;

async function installPreviewHost(device: Device, settings: HostSettings): Promise<void> {
  const hostFunctions: Omit<PreviewHost, keyof HostSettings> = {
    getPermissionStatus: async (name) => device.permissions[name],
    async requestPermission(name) {
      if (device.permissions[name] === 'undetermined') device.permissions[name] = 'granted';
      return device.permissions[name];
    },
    getLocation: async () => device.location,
    getPushToken: async () => device.pushToken,
    handleEvent: async (event) => void device.events.push(event),
  };

  const context = device.page.context();
  for (const [name, hostFunction] of Object.entries(hostFunctions)) {
    await context.exposeFunction(`previewHost_${name}`, hostFunction);
  }
  await context.addInitScript(
    ({ names, hostSettings }) => {
      const functionEntries = names.map((name) => [name, Reflect.get(window, `previewHost_${name}`)]);
      window.previewHost = { ...hostSettings, ...Object.fromEntries(functionEntries) };
      // Without this API, NetInfo listens to the online and offline events, which offline emulation fires reliably.
      Reflect.deleteProperty(Navigator.prototype, 'connection');
    },
    { names: Object.keys(hostFunctions), hostSettings: settings },
  );
}

export async function createDevice(
  page: Page,
  server: DevServer,
  hasSignInAccessory: boolean,
): Promise<Device> {
  const device: Device = {
    page,
    permissions: {
      camera: 'undetermined',
      gallery: 'undetermined',
      location: 'undetermined',
      notifications: 'undetermined',
    },
    location: { status: 'located', lat: 51.507351, lon: -0.127758 },
    pushToken: `push-token-${randomUUID()}`,
    events: [],
    errors: [],

    async openSignInLink(link) {
      await page.goto(link, { waitUntil: 'commit' });
      await page.waitForURL(`${PREVIEW_URL}/**`);
    },

    async signIn(existingAccount) {
      const account = existingAccount ?? (await server.createAccount());
      await device.openSignInLink(await server.requestSignInLink(account.user.email));
      await expect(page.getByRole('tab', { name: 'Closet' })).toBeVisible({ timeout: 60_000 });
      return account;
    },

    async pickPhotos(trigger, photos) {
      const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
      await fileChooser.setFiles(photos);
    },

    setOffline: (isOffline) => page.context().setOffline(isOffline),

    async tapNotification(url) {
      await page.evaluate(({ type, detail }) => window.dispatchEvent(new CustomEvent(type, { detail })), {
        type: NOTIFICATION_TAP_EVENT,
        detail: url,
      });
    },
  };

  page.on('pageerror', (error) => device.errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.text().startsWith(CRASH_REPORT_PREFIX)) device.errors.push(message.text());
  });
  await installPreviewHost(device, { apiBaseUrl: server.url, hasSignInAccessory });
  await emulatePhone(page, LARGE_PHONE);
  return device;
}
