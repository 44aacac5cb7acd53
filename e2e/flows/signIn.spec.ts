import { createUniqueEmail } from '../support/devServer';
import { expect, test } from '../support/fixtures';

test('the emailed link signs in to one empty closet named My Closet', async ({ page, device, server }) => {
  const email = createUniqueEmail();
  await page.goto('/');
  await page.getByLabel('Email address').fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByText('Check your inbox')).toBeVisible();

  await device.openSignInLink(await server.getSignInLink(email));

  await expect(page.getByText('Add your first item')).toBeVisible();
  await page.getByRole('button', { name: 'My Closet, switch closet' }).click();
  await expect(page.getByRole('radio')).toHaveText([/My Closet0 items/]);
});

test('a link that was already used asks for a new one', async ({ device, secondDevice, server }) => {
  const link = await server.requestSignInLink(createUniqueEmail());
  await device.openSignInLink(link);
  await expect(device.page.getByText('Add your first item')).toBeVisible();

  await secondDevice.openSignInLink(link);

  await expect(secondDevice.page.getByText('Link expired, request a new one')).toBeVisible();
});

test('a link opened twice leaves the user signed in', async ({ page, device, server }) => {
  const link = await server.requestSignInLink(createUniqueEmail());
  await device.openSignInLink(link);
  await expect(page.getByText('Add your first item')).toBeVisible();

  await device.openSignInLink(link);

  await expect(page.getByText('Add your first item')).toBeVisible();
});

test.describe('in development', () => {
  test.use({ hasSignInAccessory: true });

  test('the demo button opens a full wardrobe', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: 'Sign in as demo' }).click();

    await expect(page.getByRole('checkbox', { name: 'All, 40' })).toBeVisible({ timeout: 60_000 });
  });
});
