import { test as baseTest, expect } from '@playwright/test';
import { createDevice, type Device } from './device';
import { connectDevServer, type DevServer } from './devServer';
import { getServerUrl, type AiImplementation } from './environment';

type Fixtures = {
  /** `test.use({ aiImplementation: 'real' })` selects the server with the real analyzer, stylist and renderer. */
  aiImplementation: AiImplementation;
  /** Whether the sign-in screen shows the demo button. */
  hasSignInAccessory: boolean;
  server: DevServer;
  /** The phone that shows `page`. */
  device: Device;
  /** Another phone, with its own storage. */
  secondDevice: Device;
};

export const test = baseTest.extend<Fixtures>({
  aiImplementation: ['fake', { option: true }],
  hasSignInAccessory: [false, { option: true }],

  server: ({ page, aiImplementation }, provide) =>
    provide(connectDevServer(page, getServerUrl(aiImplementation))),

  device: [
    async ({ page, server, hasSignInAccessory }, provide) => {
      const device = await createDevice(page, server, hasSignInAccessory);
      await provide(device);
      expect(device.errors).toEqual([]);
    },
    { auto: true },
  ],

  secondDevice: async ({ browser, server, hasSignInAccessory }, provide) => {
    const context = await browser.newContext();
    const device = await createDevice(await context.newPage(), server, hasSignInAccessory);
    await provide(device);
    await context.close();
    expect(device.errors).toEqual([]);
  },
});

export { expect };
