import type { Page } from '@playwright/test';
import { LIMITS } from '../../src/domain/limits';
import { captureScreen } from '../support/captureScreen';
import { closeSheet, getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

async function captureSheet(page: Page, buttonName: string | RegExp, screenshotName: string) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, screenshotName);
  await closeSheet(page);
}

function createLongText(length: number) {
  return 'Wonderfully warm handwoven Shetland herringbone '.repeat(20).slice(0, length).trim();
}

test('closet', async ({ page, device, server }) => {
  await device.signIn(await server.createDemoAccount());
  await captureScreen(page, 'closet');
  await captureSheet(page, /switch closet/, 'closet-switcher');

  await pressButton(page, 'Color');
  await page.getByRole('checkbox', { name: 'Blue' }).click();
  await page.getByRole('checkbox', { name: 'Navy' }).click();
  await captureScreen(page, 'closet-filter-sheet');
  await pressButton(page, /^Show/);
  await pressButton(page, 'Sort');
  await captureScreen(page, 'closet-sort');
  await page.getByRole('radio', { name: 'Most worn' }).click();
  await captureScreen(page, 'closet-filtered');

  await page.getByRole('searchbox').fill('kimono');
  await captureScreen(page, 'closet-no-matches');
  await page.getByRole('button', { name: 'Clear search' }).click();

  await page.getByRole('button', { name: 'Straight blue jeans' }).click({ delay: 900 });
  await captureScreen(page, 'closet-selection');
  await captureSheet(page, 'Label selected items', 'closet-bulk-edit');
  await pressButton(page, 'Label selected items');
  await pressButton(page, 'New label');
  await captureScreen(page, 'closet-new-label');
  await page.getByLabel('Label name').fill('To mend');
  await pressButton(page, 'Add label');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await closeSheet(page);
  await captureSheet(page, 'Move selected items', 'closet-move');

  await device.setOffline(true);
  await pressButton(page, 'Archive selected items');
  await captureScreen(page, 'closet-offline');
});

test('item', async ({ page, device, server }) => {
  await device.signIn(await server.createDemoAccount());
  await page.getByRole('searchbox').fill('leather jacket');
  await pressButton(page, 'Brown leather jacket');
  await captureScreen(page, 'item-detail');
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'item-detail-scrolled');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'item-menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'item-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'item-editor');
  await page.getByLabel('Price').fill('cheap');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'item-editor-invalid-price');
  await captureSheet(page, 'Close', 'item-editor-discard');
});

test('closets, labels and archive', async ({ page, device, server }) => {
  await device.signIn(await server.createDemoAccount());
  await pressButton(page, /switch closet/);
  await pressButton(page, 'Manage');
  await captureScreen(page, 'closets');
  await captureSheet(page, 'New closet', 'closets-new');
  await pressButton(page, 'Actions for Beach house');
  await captureScreen(page, 'closets-menu');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'closets-delete');

  await page.goto('/labels');
  await captureScreen(page, 'labels');
  await page.goto('/archive');
  await captureScreen(page, 'archive');
  await page
    .getByRole('button', { name: /^Restore/ })
    .first()
    .locator('xpath=preceding-sibling::*')
    .click();
  await captureScreen(page, 'item-archived');
});

test('new account', async ({ page, device }) => {
  await device.signIn();
  await captureScreen(page, 'closet-empty');
  await page.goto('/labels');
  await captureScreen(page, 'labels-empty');
  await page.goto('/archive');
  await captureScreen(page, 'archive-empty');
  await page.goto('/items/deleted');
  await captureScreen(page, 'item-deleted');
});

test('longest text', async ({ page, device, server }) => {
  const account = await server.createAccount();
  const [closet] = await account.getRecords('closet');
  await account.saveRecord('closet', { name: createLongText(LIMITS.closetNameLength) }, closet?.id);
  const itemId = await account.createItem({
    name: createLongText(LIMITS.itemNameLength),
    brand: createLongText(LIMITS.brandLength),
    notes: createLongText(LIMITS.itemNotesLength),
    labelIds: [await account.saveRecord('label', { name: createLongText(LIMITS.labelNameLength) })],
    colors: ['burgundy', 'cream', 'olive', 'purple'],
    price: LIMITS.priceCents,
  });
  await device.signIn(account);
  await captureScreen(page, 'closet-longest-text');
  await page.goto(`/items/${itemId}`);
  await pressButton(page, 'Wear today');
  await captureScreen(page, 'item-longest-text');
});

test('error recovery', async ({ page, device, server }) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Oxford shirt' });
  // A purchase date that cannot be formatted makes the item screen throw while it renders.
  await page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('"purchasedOn":null', '"purchasedOn":"invalid"');
    await route.fulfill({ response, body });
  });
  await device.signIn(account);
  await pressButton(page, 'Oxford shirt');
  await expect(getButton(page, 'Reopen Hemline')).toBeVisible();
  await captureScreen(page, 'error-recovery');

  expect(device.errors.splice(0)).not.toHaveLength(0);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
