import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { readPhoto } from '../support/photos';

async function openSettingsRow(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

function countStoredData(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const fileRequests = await (await caches.open('document-directory')).keys();
    return localStorage.length + fileRequests.length;
  });
}

test('turning off weekly outfit push reaches the server and leaves its email on', async ({
  page,
  device,
}) => {
  const account = await device.signIn();
  await openSettingsRow(page, 'Notifications');

  await page.getByRole('switch', { name: 'Weekly outfit push' }).click();

  await expect
    .poll(() => account.getRecords('notificationPref'))
    .toContainEqual(expect.objectContaining({ type: 'weekly_outfit', push: false, email: true }));
});

test('a finished try-on sends a push whose tap opens the result', async ({ page, server, device }) => {
  device.permissions.notifications = 'granted';
  const account = await server.createAccount();
  const itemIds = [await account.createItem()];
  const personImageKey = await account.uploadPhoto(readPhoto('full-body'), 'person');
  await account.saveRecord('personPhoto', { imageKey: personImageKey });
  await Promise.all([
    page.waitForResponse((response) => response.status() === 204 && response.request().method() === 'PUT'),
    device.signIn(account),
  ]);

  await account.apiClient.POST('/tryon', { body: { id: randomUUID(), personImageKey, itemIds } });
  const findPush = async () => (await server.getPushes()).find((push) => push.token === device.pushToken);
  await expect.poll(findPush).toBeDefined();
  await device.tapNotification((await findPush())?.url ?? '');

  await expect(page.getByRole('button', { name: 'Save to gallery' })).toBeVisible();
});

test('export hands a ZIP to the share sheet', async ({ page, device }) => {
  await device.signIn();
  await openSettingsRow(page, 'Export your data');

  await page.getByRole('button', { name: 'Export', exact: true }).click();

  const zipDataUrl = expect.stringMatching(`^data:application/zip;base64,${btoa('PK\x03')}`);
  await expect.poll(() => device.events).toMatchObject([{ type: 'shareFile', dataUrl: zipDataUrl }]);
});

test('deleting the account signs out and erases every device', async ({
  page,
  server,
  device,
  secondDevice,
}) => {
  const account = await server.createAccount();
  await account.createItem();
  await device.signIn(account);
  await secondDevice.signIn(account);
  await openSettingsRow(page, 'Delete account');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('button', { name: 'Email me a link' })).toBeVisible();
  await secondDevice.page.reload();

  await expect(secondDevice.page.getByRole('button', { name: 'Email me a link' })).toBeVisible();
  await expect.poll(() => Promise.all([page, secondDevice.page].map(countStoredData))).toEqual([0, 0]);
});
