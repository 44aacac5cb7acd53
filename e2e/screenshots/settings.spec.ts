import { captureScreen } from '../support/captureScreen';
import { closeSheet, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('settings and privacy', async ({ page, server, device }) => {
  await device.signIn(await server.createDemoAccount());
  await pressButton(page, 'Settings');
  await captureScreen(page, 'settings');

  await pressButton(page, /^Currency/);
  await captureScreen(page, 'settings-currency');
  await closeSheet(page);

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete');
  await page.route('**/account', (route) => route.abort());
  await pressButton(page, 'Delete my account');
  await expect(page.getByText(/couldn’t confirm/)).toBeVisible();
  await captureScreen(page, 'settings-delete-error');
  await closeSheet(page);

  await pressButton(page, 'Privacy');
  await captureScreen(page, 'settings-privacy');

  await pressButton(page, 'Back');
  await page.unrouteAll();
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await captureScreen(page, 'settings-deleted');
});

test('export', async ({ page, device }) => {
  await device.signIn();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export your data');
  await captureScreen(page, 'settings-export');

  await page.route('**/account/export', (route) => route.abort());
  await pressButton(page, 'Export');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'settings-export-error');

  await page.route('**/account/export', () => {});
  await pressButton(page, 'Retry');
  await captureScreen(page, 'settings-export-loading');
});

test('offline, with the longest text', async ({ page, server, device }) => {
  const account = await server.createAccount(
    `${'alexandria.montgomery.'.repeat(2)}wardrobe@mail.example.com`,
  );
  const city = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch, Isle of Anglesey';
  await account.saveRecord('user', { locationMode: 'city', city, units: 'F' }, account.user.id);
  await device.signIn(account);
  await pressButton(page, 'Settings');
  await device.setOffline(true);
  await pressButton(page, /^Currency/);
  await page.getByRole('checkbox', { name: 'EUR' }).click();
  await captureScreen(page, 'settings-offline');

  for (const [row, name] of [
    ['Export your data', 'settings-export-offline'],
    ['Sign out', 'settings-sign-out-warning'],
    ['Delete account', 'settings-delete-offline'],
  ] as const) {
    await pressButton(page, row);
    await captureScreen(page, name);
    await closeSheet(page);
  }
});

test('notifications', async ({ page, device }) => {
  await device.signIn();
  await page.goto('/settings/notifications');
  await expect(page.getByText('Push needs your permission')).toBeVisible();
  await captureScreen(page, 'settings-notifications');

  device.permissions.notifications = 'denied';
  await pressButton(page, /Push needs your permission/);
  await expect(page.getByText('Enable in system settings').first()).toBeVisible();
  await captureScreen(page, 'settings-notifications-denied');
});
