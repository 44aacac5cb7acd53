import type { Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { emulatePhone, LARGE_PHONE, SMALL_PHONE } from './phones';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const CAPTURE_INTERVAL_MS = 200;
const MAX_CAPTURE_COUNT = 6;
/**
 * Approximates a system text size of 130%. Icons are text in their own font and keep their size, as on a phone.
 * The browser applies neither `maxFontSizeMultiplier` nor `adjustsFontSizeToFit`.
 */
const LARGE_TEXT_CSS = `[dir='auto']:not([style*='material-community']) { zoom: 1.3 }`;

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

async function saveFrame(page: Page, directory: string, name: string): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, directory, `${name}.png`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await captureStableFrame(page));
}

/** Writes `name`.png to screenshots/390x844, screenshots/360x640 and screenshots/360x640-large-text. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await emulatePhone(page, LARGE_PHONE);
  await saveFrame(page, '390x844', name);

  await emulatePhone(page, SMALL_PHONE);
  await saveFrame(page, '360x640', name);

  const largeTextStyle = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await saveFrame(page, '360x640-large-text', name);

  await largeTextStyle.evaluate((style: Element) => style.remove());
  await emulatePhone(page, LARGE_PHONE);
}
