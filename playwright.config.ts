import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { PREVIEW_PORT, PREVIEW_URL } from './e2e/support/environment';
import { LARGE_PHONE } from './e2e/support/phones';

const exportCommand = 'expo export --platform web --no-minify --output-dir dist dev';
const serveCommand = `sirv dev/dist --single --quiet --port ${PREVIEW_PORT}`;

export default defineConfig({
  // Tests share one dev server and its forecast.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: LARGE_PHONE.viewport,
    locale: 'en-US',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      // Phones do not hint text; hinting would distort its spacing.
      args: ['--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000, use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: process.env.E2E_SKIP_EXPORT ? serveCommand : `${exportCommand} && ${serveCommand}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: PREVIEW_URL,
    timeout: 600_000,
  },
});
