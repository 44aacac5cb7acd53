import { test as baseTest, expect } from '@playwright/test';
import { createDevice, type Device } from './device';
import { connectDevServer, type DevServer } from './devServer';
import { startDevServerProcess, type AiImplementation } from './devServerProcess';
import { SERVER_URL } from './environment';

type WorkerFixtures = {
  /** At the top of a spec, `test.use({ aiImplementation: 'real' })` selects the real analyzer, stylist and renderer. */
  aiImplementation: AiImplementation;
  serverUrl: string;
};

type Fixtures = {
  /** Whether the sign-in screen shows the demo button. */
  hasSignInAccessory: boolean;
  server: DevServer;
  /** The phone that shows `page`. */
  device: Device;
  /** Another phone, with its own storage. */
  secondDevice: Device;
};

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  aiImplementation: ['fake', { option: true, scope: 'worker' }],

  serverUrl: [
    async ({ aiImplementation }, provide) => {
      const stopServer = await startDevServerProcess(aiImplementation);
      await provide(SERVER_URL);
      await stopServer();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  hasSignInAccessory: [false, { option: true }],

  server: ({ page, serverUrl }, provide) => provide(connectDevServer(page, serverUrl)),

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
