import { getToday } from '../../src/domain/dates';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

const LONGEST_NAME = 'The outfit for the long weekend away with the entire family!';
const LONGEST_NOTE = 'Dinner with the whole team after the quarterly review. '.repeat(4).slice(0, 200);

test('calendar with history', async ({ page, server, device }) => {
  await device.signIn(await server.createDemoAccount());
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await captureScreen(page, 'calendar-today');

  await pressButton(page, 'Previous month');
  await page
    .getByRole('button', { name: /1 entry$/ })
    .nth(12)
    .click();
  await captureScreen(page, 'calendar-month');
  await pressButton(page, /^Options for/);
  await captureScreen(page, 'calendar-entry-options');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'calendar-editor');
  await pressButton(page, 'Pick items');
  await captureScreen(page, 'calendar-item-picker');
  await pressButton(page, /^Done/);
  await pressButton(page, 'Close');

  await pressButton(page, 'Search calendar');
  await page.getByRole('searchbox', { name: 'Search notes' }).fill('dinner');
  await captureScreen(page, 'calendar-search');
  await page.getByRole('searchbox', { name: 'Search notes' }).fill('tuxedo');
  await captureScreen(page, 'calendar-search-no-matches');
});

test('calendar of a new user', async ({ page, device }) => {
  await device.signIn();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await captureScreen(page, 'calendar-empty');

  await pressButton(page, 'Search calendar');
  await captureScreen(page, 'calendar-search-empty');
  await pressButton(page, 'Back');

  await pressButton(page, 'Next month');
  await pressButton(page, 'Plan');
  await pressButton(page, 'Save plan');
  await captureScreen(page, 'calendar-plan-error');
});

test('calendar offline, with the longest text and a deleted item', async ({ page, server, device }) => {
  const account = await server.createDemoAccount();
  const itemIds = (await account.getRecords('item')).slice(0, 12).map(({ id }) => id);
  await account.saveRecord('wearLog', {
    date: getToday(),
    outfitId: null,
    outfitName: LONGEST_NAME,
    itemIds,
    note: LONGEST_NOTE,
  });
  await account.deleteRecord('item', itemIds[1] ?? '');
  await device.signIn(account);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByText(LONGEST_NAME).click();
  await captureScreen(page, 'calendar-editor-longest-text');

  await pressButton(page, 'Close');
  await device.setOffline(true);
  await expect(page.getByText('deleted item', { exact: true })).toBeVisible();
  await captureScreen(page, 'calendar-offline-longest-text');
});
