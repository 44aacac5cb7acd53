import { captureScreen } from '../support/captureScreen';
import { createUniqueEmail } from '../support/devServer';
import { expect, test } from '../support/fixtures';

test('sign-in', async ({ page, server, device }) => {
  const email = createUniqueEmail();
  await page.goto('/');
  await expect(page.getByText('Hemline')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Email address').fill('ada');
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-invalid-address');

  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a link' }).click();
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'sign-in-check-inbox');

  await page.setContent((await server.getMails(email))[0]?.html ?? '');
  await captureScreen(page, 'sign-in-email');

  await page.goto('/sign-in?token=expired');
  await expect(page.getByText('Link expired')).toBeVisible();
  await captureScreen(page, 'sign-in-link-expired');

  await page.route('**/auth/verify', () => {}, { times: 1 });
  await page.goto('/sign-in?token=pending');
  await expect(page.getByText('Signing you in')).toBeVisible();
  await captureScreen(page, 'sign-in-verifying');

  await page.route('**/auth/verify', (route) => route.abort(), { times: 1 });
  await device.openSignInLink(await server.getSignInLink(email));
  await expect(page.getByText('We couldn’t sign you in')).toBeVisible();
  await captureScreen(page, 'sign-in-failed');

  await page.route('**/sync*', () => {});
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByLabel('Loading your closet')).toBeVisible();
  await captureScreen(page, 'first-sync-loading');

  await device.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'first-sync-offline');
});
