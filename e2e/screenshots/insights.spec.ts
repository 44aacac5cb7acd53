import type { Page } from '@playwright/test';
import { getToday } from '../../src/domain/dates';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LONGEST_NAME = 'Hand-embroidered double-breasted cashmere coat from Florence';

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

test('insights with history', async ({ page, server, device }) => {
  await device.signIn(await server.createDemoAccount());
  await page.getByRole('tab', { name: 'Insights' }).click();
  await captureScreen(page, 'insights');
  await scrollToHeading(page, 'Forgotten');
  await captureScreen(page, 'insights-forgotten');
  await scrollToHeading(page, 'Rotation');
  await captureScreen(page, 'insights-rotation');

  await page.getByRole('button', { name: /^Forgotten: See all/ }).click();
  await captureScreen(page, 'insights-forgotten-list');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Cost per wear: See all' }).click();
  await captureScreen(page, 'insights-cost-per-wear-list');
  await page.getByRole('button', { name: /^Brown leather jacket, .* per wear/ }).click();
  await scrollToHeading(page, 'Wear history');
  await captureScreen(page, 'item-wear-history');
});

test('insights of a new user', async ({ page, device }) => {
  const account = await device.signIn();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await captureScreen(page, 'insights-empty');

  const itemId = await account.createItem({ name: LONGEST_NAME, price: 129_999_999 });
  await page.reload();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('heading', { name: 'There’s more to see' }).waitFor();
  await captureScreen(page, 'insights-no-wears');

  await account.saveRecord('wearLog', {
    date: getToday(),
    outfitId: null,
    outfitName: null,
    itemIds: [itemId],
    note: '',
  });
  await page.reload();
  await page.getByRole('tab', { name: 'Insights' }).click();
  await page.getByRole('heading', { name: 'Rotation' }).waitFor();
  await captureScreen(page, 'insights-longest-text');
});
