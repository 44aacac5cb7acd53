import { expect, type Locator, type Page } from '@playwright/test';
import { pressButton } from './controls';

export async function openOutfit(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Outfits' }).click();
  await pressButton(page, name);
}

/** Creates the open outfit's link, leaves its sheet open, and returns the URL. */
export async function createShareLink(page: Page): Promise<string> {
  await pressButton(page, 'Share link');
  await pressButton(page, 'Create link');
  const url = page.getByRole('dialog').getByText(/\/s\/[\w-]{22}$/);
  await expect(url).toBeVisible({ timeout: 60_000 });
  return url.innerText();
}

export function getCanvasItem(page: Page, name: string): Locator {
  return page.getByTestId('collage-canvas').getByRole('img', { name });
}

export async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await expect(locator).toBeVisible();
  return locator.evaluate((element) => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: Math.round(left + width / 2), y: Math.round(top + height / 2) };
  });
}

export async function dragItem(page: Page, name: string, offset: { x: number; y: number }): Promise<void> {
  const { x, y } = await getCenter(getCanvasItem(page, name));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offset.x, y + offset.y, { steps: 20 });
  await page.mouse.up();
}
