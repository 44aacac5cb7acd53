import type { Browser, Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createShareLink, dragItem, openOutfit } from '../support/outfits';

const OUTFIT_NAME = 'Friday at the office';
const LONG_NAME = 'Long weekend in Copenhagen with dinner at the harbor café 🥂';

/** A category pill has a comma before its count, and an item tile has none. */
function pickNextItem(page: Page) {
  return page
    .getByRole('checkbox', { name: /^[^,]+$/, checked: false })
    .first()
    .click();
}

async function pickOneItemPerCategory(page: Page) {
  for (const category of ['Tops', 'Bottoms', 'Shoes', 'Outerwear', 'Bags', 'Accessories']) {
    await page.getByRole('checkbox', { name: new RegExp(`^${category}, `) }).click();
    await pickNextItem(page);
  }
}

async function captureDesktop(browser: Browser, url: string, name: string) {
  const viewport = { width: 1280, height: 800 };
  const page = await browser.newPage({ viewport, isMobile: false, deviceScaleFactor: 1 });
  await page.goto(url);
  await page.screenshot({ path: `screenshots/${viewport.width}x${viewport.height}/${name}.png` });
  await page.close();
}

test('outfits tab', async ({ page, device, server }) => {
  await device.signIn(await server.createDemoAccount());
  await page.getByRole('tab', { name: 'Outfits' }).click();
  await captureScreen(page, 'outfits');

  await pressButton(page, 'Season');
  await page.getByRole('checkbox', { name: 'Winter' }).click();
  await captureScreen(page, 'outfits-filter-sheet');
});

test('no outfits', async ({ page, device }) => {
  const account = await device.signIn();
  await page.getByRole('tab', { name: 'Outfits' }).click();
  await captureScreen(page, 'outfits-no-items');

  const itemIds = [await account.createItem(), await account.createItem()];
  await page.reload();
  await expect(page.getByText('Create your first outfit')).toBeVisible();
  await captureScreen(page, 'outfits-empty');

  await account.saveRecord('outfit', { name: OUTFIT_NAME, itemIds });
  await page.reload();
  await pressButton(page, 'Season');
  await page.getByRole('checkbox', { name: 'Winter' }).click();
  await pressButton(page, /^Show/);
  await captureScreen(page, 'outfits-no-matches');
});

test('builder', async ({ page, device, server }) => {
  await device.signIn(await server.createDemoAccount());
  await openOutfit(page, 'New outfit');
  await captureScreen(page, 'outfit-builder-empty');
  await pickOneItemPerCategory(page);
  await captureScreen(page, 'outfit-builder');
  await page.getByRole('searchbox', { name: 'Search your items' }).fill('velvet cape');
  await captureScreen(page, 'outfit-builder-no-matches');
  await pressButton(page, 'Show all items');

  await pressButton(page, 'Next');
  await page.getByRole('checkbox', { name: 'Autumn' }).click();
  await captureScreen(page, 'outfit-builder-details');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await pressButton(page, 'Change items');
  await pickOneItemPerCategory(page);
  await pickNextItem(page);
  await captureScreen(page, 'outfit-builder-limit');

  await pressButton(page, 'Next');
  await pressButton(page, 'Save outfit');
  await expect(page.getByText('Outfit saved')).toBeHidden();
  await captureScreen(page, 'outfit-detail-long-name');
  await pressButton(page, 'Make collage');
  await captureScreen(page, 'collage-twelve-items');
});

test('detail', async ({ page, device, server }) => {
  const account = await server.createDemoAccount();
  const outfits = await account.getRecords('outfit');
  const [, ...deletedItemIds] = outfits.find(({ name }) => name === 'Gallery opening')?.itemIds ?? [];
  for (const itemId of deletedItemIds) await account.deleteRecord('item', itemId);
  const archivedItemId = outfits.find(({ name }) => name === OUTFIT_NAME)?.itemIds[0];
  await account.saveRecord('item', { status: 'archived' }, archivedItemId);
  await device.signIn(account);

  await openOutfit(page, OUTFIT_NAME);
  await captureScreen(page, 'outfit-detail');
  await getButton(page, /, archived$/).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'outfit-detail-archived-item');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'outfit-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');

  await getButton(page, 'Gallery opening, incomplete').scrollIntoViewIfNeeded();
  await captureScreen(page, 'outfits-incomplete');
  await pressButton(page, 'Gallery opening, incomplete');
  await captureScreen(page, 'outfit-detail-incomplete');
});

test('collage', async ({ page, device, server }) => {
  await device.signIn(await server.createDemoAccount());
  await openOutfit(page, OUTFIT_NAME);
  await pressButton(page, 'Make collage');
  await captureScreen(page, 'collage');
  await page.getByRole('radio', { name: 'Sage background' }).click();
  await dragItem(page, 'Brown leather jacket', { x: 6, y: 24 });
  await captureScreen(page, 'collage-selected');

  device.permissions.gallery = 'denied';
  await pressButton(page, 'Save to device');
  await expect(getButton(page, 'Open settings')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'collage-photos-denied');
});

test('share link', async ({ browser, page, device, server }) => {
  await device.signIn(await server.createDemoAccount());
  await openOutfit(page, OUTFIT_NAME);
  await pressButton(page, 'Share link');
  await captureScreen(page, 'share-link-new');
  await device.setOffline(true);
  await captureScreen(page, 'share-link-offline');
  await device.setOffline(false);
  await page.route('**/share', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Create link');
  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'share-link-error');
  await page.reload();

  const url = await createShareLink(page);
  await captureScreen(page, 'share-link-active');
  await pressButton(page, 'Revoke link');
  await captureScreen(page, 'share-link-revoke');

  await page.goto(url);
  await captureScreen(page, 'shared-page');
  await captureDesktop(browser, url, 'shared-page');
  await page.goto(`${url}x`);
  await captureScreen(page, 'shared-page-expired');
  await captureDesktop(browser, `${url}x`, 'shared-page-expired');
});
