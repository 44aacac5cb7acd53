import type { Page } from '@playwright/test';
import { addDays, startOfDay } from 'date-fns';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { moveToColdRain } from '../support/weather';

test.use({ aiImplementation: 'real' });

async function submitQuestion(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

async function askStylist(page: Page, text: string): Promise<void> {
  await Promise.all([page.waitForResponse('**/chat'), submitQuestion(page, text)]);
  await expect(page.getByLabel('The stylist is thinking')).toBeHidden();
}

test('stylist chat', async ({ page, server, device }) => {
  const account = await server.createDemoAccount();
  await moveToColdRain(server, account);
  await device.signIn(account);
  await page.getByRole('tab', { name: 'Stylist' }).click();
  await expect(page.getByRole('group', { name: 'Suggested outfit' })).toBeVisible();
  await captureScreen(page, 'stylist');

  await askStylist(page, 'Job interview tomorrow');
  await page.getByRole('button', { name: 'Save outfit' }).last().click();
  await expect(page.getByText('Saved to Outfits')).toBeHidden();
  await captureScreen(page, 'stylist-outfit-reply');

  await askStylist(page, 'What should I buy?');
  await askStylist(page, 'My trends');
  await captureScreen(page, 'stylist-text-replies');

  await page.route('**/chat', () => {}, { times: 1 });
  await submitQuestion(page, 'Something warmer');
  await captureScreen(page, 'stylist-sending');

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, 'stylist-send-failed');

  await device.setOffline(true);
  await expect(page.getByText('Stylist needs a connection')).toBeVisible();
  await captureScreen(page, 'stylist-offline');

  await device.setOffline(false);
  const error = { code: 'chat_limit_reached', message: '', resetsAt: startOfDay(addDays(new Date(), 1)) };
  await page.route('**/chat', (route) => route.fulfill({ status: 429, json: { error } }));
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/You can ask again/)).toBeVisible();
  await captureScreen(page, 'stylist-limit');
});

test('stylist with the longest text', async ({ page, server, device }) => {
  const account = await server.createDemoAccount();
  await moveToColdRain(
    server,
    account,
    'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, Anglesey',
  );
  const name = 'Grandmother’s double-breasted camel wool coat from Edinburgh';
  const coat = (await account.getRecords('item')).find((item) => item.garmentType === 'coat');
  await account.saveRecord('item', { name }, coat?.id);
  await device.signIn(account);
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: 'Style this' }).click();
  await expect(page.getByText(/goes well with/)).toBeVisible();
  await page.getByRole('textbox', { name: 'Message' }).fill('Something for the office party. '.repeat(31));
  await captureScreen(page, 'stylist-longest-text');
});

test('stylist loading and errors', async ({ page, server, device }) => {
  await device.signIn(await server.createDemoAccount());
  const weatherRoute = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/weather?*', (route) => resolve(() => route.abort()));
  });
  await page.route('**/stylist/suggestion?*', (route) => route.abort());
  await page.getByRole('tab', { name: 'Stylist' }).click();
  await captureScreen(page, 'stylist-loading');

  await (
    await weatherRoute
  )();
  await expect(page.getByRole('button', { name: /Retry/ })).toBeVisible();
  await captureScreen(page, 'stylist-errors');
});

test('stylist without items or location', async ({ page, device }) => {
  device.permissions.location = 'denied';
  await device.signIn();
  await page.getByRole('tab', { name: 'Stylist' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen(page, 'stylist-empty');

  await page.getByRole('button', { name: /^Weather/ }).click();
  await captureScreen(page, 'weather-settings');

  await page.getByRole('radio', { name: 'Use my location' }).click();
  await page.getByRole('textbox', { name: 'City' }).fill('Atlantis');
  await page.getByRole('button', { name: 'Save city' }).click();
  await expect(page.getByText('We couldn’t find that city')).toBeVisible();
  await captureScreen(page, 'weather-settings-errors');
});
