import type { CDPSession, Page } from '@playwright/test';

type Phone = { viewport: { width: number; height: number }; insets: { top: number; bottom: number } };

export const LARGE_PHONE: Phone = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE: Phone = { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 16 } };

/** The preview detects new insets at the end of a 50 ms CSS transition. */
const INSET_DELAY_MS = 200;

// An override lasts as long as the session that set it.
const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function emulatePhone(page: Page, { viewport, insets }: Phone): Promise<void> {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // A sheet reads the top inset only when the viewport changes, so the app has to see the insets first.
  await page.waitForTimeout(INSET_DELAY_MS);
  await page.setViewportSize(viewport);
}
