import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { COLD_RAIN_FORECAST, moveToColdRain } from '../support/weather';

test.use({ aiImplementation: 'real' });

async function askStylist(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('in 8 °C and rain, the stylist suggests only owned active items and mentions the weather', async ({
  page,
  server,
  device,
}) => {
  const account = await server.createDemoAccount();
  await moveToColdRain(server, account);
  await device.signIn(account);
  await page.getByRole('tab', { name: 'Stylist' }).click();
  await expect(page.getByRole('button', { name: /high 8°C, low 3°C, Rain/ })).toBeVisible();

  await askStylist(page, 'What should I wear today?');

  const cards = page.getByRole('group', { name: 'Suggested outfit' });
  await expect(cards).toHaveCount(2);
  const reply = (await account.getRecords('chatMessage')).find(({ role }) => role === 'assistant');
  expect(reply?.text).toMatch(/cold|rain/);
  await expect(page.getByText(reply?.text ?? '').last()).toBeInViewport();
  const items = (await account.getRecords('item')).filter(({ id }) => reply?.outfitSuggestion?.includes(id));
  expect(items.map(({ status }) => status)).toEqual(reply?.outfitSuggestion?.map(() => 'active'));
  expect(items.map(({ category }) => category)).toEqual(expect.arrayContaining(['outerwear', 'shoes']));
  for (const { name } of items) await expect(cards.last().getByText(name)).toBeVisible();
});

test('a swapped suggestion can be saved as an outfit', async ({ page, server, device }) => {
  const account = await server.createDemoAccount();
  await moveToColdRain(server, account);
  await device.signIn(account);
  await page.getByRole('tab', { name: 'Stylist' }).click();

  const swapButton = page.getByRole('button', { name: /^Swap/ }).first();
  const firstLabel = (await swapButton.getAttribute('aria-label')) ?? '';
  await Promise.all([page.waitForResponse('**/stylist/swap'), swapButton.click()]);
  await expect(page.getByLabel('Finding another')).toBeHidden();
  await expect(swapButton).not.toHaveAccessibleName(firstLabel);
  const outfitCount = (await account.getRecords('outfit')).length;
  await page.getByRole('button', { name: 'Save outfit' }).click();

  await expect.poll(() => account.getRecords('outfit')).toHaveLength(outfitCount + 1);
});

test('the conversation appears on a second device', async ({ page, server, device, secondDevice }) => {
  const account = await device.signIn(await server.createDemoAccount());
  await page.getByRole('tab', { name: 'Stylist' }).click();
  await page.getByRole('button', { name: 'What should I buy?' }).click();
  await expect(page.getByText('These would add the most:')).toBeVisible();

  await secondDevice.signIn(account);
  await secondDevice.page.getByRole('tab', { name: 'Stylist' }).click();

  await expect(secondDevice.page.getByText('These would add the most:')).toBeVisible();
});

test('with location denied, a typed city gives the forecast', async ({ page, server, device }) => {
  await server.setWeather(COLD_RAIN_FORECAST, 'Bergen');
  device.permissions.location = 'denied';
  await device.signIn();
  await page.getByRole('tab', { name: 'Stylist' }).click();

  await page.getByRole('button', { name: /Enter your city/ }).click();
  await page.getByRole('textbox', { name: 'City' }).fill('Bergen');
  await page.getByRole('button', { name: 'Save city' }).click();

  await expect(page.getByText('Rain, 80% · Bergen')).toBeVisible();
});
