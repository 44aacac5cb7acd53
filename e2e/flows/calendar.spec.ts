import type { Page } from '@playwright/test';
import { shiftDate } from '../../src/domain/calendarDates';
import { getToday } from '../../src/domain/dates';
import { expect, test } from '../support/fixtures';

async function logItem(page: Page, itemName: string, date?: string): Promise<void> {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  if (date) {
    await page.getByRole('button', { name: /^Date: / }).click();
    await page.getByLabel('Date picker').fill(date);
  }
  await page.getByRole('button', { name: 'Pick items' }).click();
  await page.getByRole('checkbox', { name: itemName }).click();
  await page.getByRole('button', { name: /^Done/ }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('an item priced 60.00 and worn on three dates costs 20.00 per wear', async ({
  page,
  server,
  device,
}) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Linen shirt', price: 6000, currency: 'USD' });
  await device.signIn(account);

  await page.getByRole('tab', { name: 'Calendar' }).click();
  for (const daysAgo of [1, 2, 3]) await logItem(page, 'Linen shirt', shiftDate(getToday(), -daysAgo));
  await page.getByRole('tab', { name: 'Insights' }).click();

  const costRow = page.getByRole('button', { name: /^Linen shirt, .* per wear/ });
  await expect(costRow).toContainText('$20.00');
  await costRow.click();
  await expect(page.getByLabel('Wears: 3')).toBeVisible();
});

test('deleting an item flags its outfit incomplete and shows "deleted item" in the calendar', async ({
  page,
  server,
  device,
}) => {
  const account = await server.createAccount();
  const itemIds = [
    await account.createItem({ name: 'Linen shirt' }),
    await account.createItem({ name: 'Blue jeans' }),
  ];
  const outfitId = await account.saveRecord('outfit', {
    name: 'Weekend',
    itemIds,
    seasons: [],
    occasions: [],
    collageImageKey: null,
    collageLayout: null,
  });
  await account.saveRecord('wearLog', {
    date: getToday(),
    outfitId,
    outfitName: 'Weekend',
    itemIds,
    note: '',
  });
  await device.signIn(account);

  await page.getByRole('button', { name: 'Blue jeans' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await page.getByRole('tab', { name: 'Outfits' }).click();
  await expect(page.getByRole('button', { name: 'Weekend, incomplete' })).toBeVisible();
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByText('deleted item', { exact: true })).toBeVisible();
});

test('swiping the grid to the left shows the next month', async ({ page, device }) => {
  await page.clock.setFixedTime('2026-03-15T12:00:00Z');
  await device.signIn();
  await page.getByRole('tab', { name: 'Calendar' }).click();

  const saturday = page.getByRole('button', { name: 'Saturday, March 14' });
  await saturday.dragTo(page.getByRole('button', { name: 'Monday, March 9' }), { steps: 10 });

  await expect(page.getByRole('heading', { name: 'April' })).toBeVisible();
});

test('an entry logged offline counts in Insights at once', async ({ page, server, device }) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Linen shirt' });
  await device.signIn(account);
  await device.setOffline(true);

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await logItem(page, 'Linen shirt');
  await page.getByRole('tab', { name: 'Insights' }).click();

  await expect(page.getByRole('button', { name: 'Linen shirt, 1 wear' })).toBeVisible();
});

test.describe('in UTC−8', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a wear logged at 23:30 is stored under the user’s calendar date', async ({
    page,
    server,
    device,
  }) => {
    const account = await server.createAccount();
    await account.createItem({ name: 'Linen shirt' });
    await page.clock.setFixedTime('2026-01-15T23:30:00-08:00');
    await device.signIn(account);

    await page.getByRole('button', { name: 'Linen shirt' }).click();
    await page.getByRole('button', { name: 'Wear today' }).click();

    await expect.poll(() => account.getRecords('wearLog')).toMatchObject([{ date: '2026-01-15' }]);
  });
});
