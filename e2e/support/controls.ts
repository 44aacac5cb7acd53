import { expect, type Locator, type Page } from '@playwright/test';

/** The last match is the one on the top screen or in the open sheet. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).last();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Taps the backdrop. */
export async function closeSheet(page: Page): Promise<void> {
  await page.mouse.click(10, 10);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
