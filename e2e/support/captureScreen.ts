import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { emulatePhone, LARGE_PHONE, SMALL_PHONE } from './phones';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const CAPTURE_INTERVAL_MS = 200;
const MAX_CAPTURE_COUNT = 6;

/** Captures until two frames match. A screen with an endless animation yields its last frame. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  let previousFrame: Buffer = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    const frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

/** Writes screenshots/390x844/`name`.png and screenshots/360x640/`name`.png. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
    await emulatePhone(page, phone);
    const filePath = path.join(
      OUTPUT_DIRECTORY,
      `${phone.viewport.width}x${phone.viewport.height}`,
      `${name}.png`,
    );
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, await captureStableFrame(page));
  }
  await emulatePhone(page, LARGE_PHONE);
}
