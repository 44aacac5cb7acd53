import type { Browser, Page } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { createShareLink, dragItem, getButton, openOutfit } from '../support/outfits';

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

  await getButton(page, 'Season').click();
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
  await getButton(page, 'Season').click();
  await page.getByRole('checkbox', { name: 'Winter' }).click();
  await getButton(page, /^Show/).click();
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
  await getButton(page, 'Show all items').click();

  await getButton(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Autumn' }).click();
  await captureScreen(page, 'outfit-builder-details');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await getButton(page, 'Change items').click();
  await pickOneItemPerCategory(page);
  await pickNextItem(page);
  await captureScreen(page, 'outfit-builder-limit');

  await getButton(page, 'Next').click();
  await getButton(page, 'Save outfit').click();
  await expect(page.getByText('Outfit saved')).toBeHidden();
  await captureScreen(page, 'outfit-detail-long-name');
  await getButton(page, 'Make collage').click();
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
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'outfit-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Gallery opening, incomplete').scrollIntoViewIfNeeded();
  await captureScreen(page, 'outfits-incomplete');
  await getButton(page, 'Gallery opening, incomplete').click();
  await captureScreen(page, 'outfit-detail-incomplete');
});

test('collage', async ({ page, device, server }) => {
  await device.signIn(await server.createDemoAccount());
  await openOutfit(page, OUTFIT_NAME);
  await getButton(page, 'Make collage').click();
  await captureScreen(page, 'collage');
  await page.getByRole('radio', { name: 'Sage background' }).click();
  await dragItem(page, 'Brown leather jacket', { x: 6, y: 24 });
  await captureScreen(page, 'collage-selected');

  device.permissions.gallery = 'denied';
  await getButton(page, 'Save to device').click();
  await expect(getButton(page, 'Open settings')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'collage-photos-denied');
});

test('share link', async ({ browser, page, device, server }) => {
  await device.signIn(await server.createDemoAccount());
  await openOutfit(page, OUTFIT_NAME);
  await getButton(page, 'Share link').click();
  await captureScreen(page, 'share-link-new');
  await device.setOffline(true);
  await captureScreen(page, 'share-link-offline');
  await device.setOffline(false);
  await page.route('**/share', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Create link').click();
  await expect(getButton(page, 'Retry')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'share-link-error');
  await page.reload();

  const url = await createShareLink(page);
  await captureScreen(page, 'share-link-active');
  await getButton(page, 'Revoke link').click();
  await captureScreen(page, 'share-link-revoke');

  await page.goto(url);
  await captureScreen(page, 'shared-page');
  await captureDesktop(browser, url, 'shared-page');
  await page.goto(`${url}x`);
  await captureScreen(page, 'shared-page-expired');
  await captureDesktop(browser, `${url}x`, 'shared-page-expired');
});
