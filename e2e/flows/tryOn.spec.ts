import { expect, test } from '../support/fixtures';
import { readPhoto } from '../support/photos';
import { addPersonPhoto, completeTryOns, openTryOn, pickTryOnItem } from '../support/tryOn';

test('a photo and an item become a preview that saves to the gallery', async ({ page, server, device }) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Blue shirt' });
  await device.signIn(account);
  await openTryOn(page);
  await page.getByRole('button', { name: /Your photo/ }).click();
  await device.pickPhotos(page.getByRole('button', { name: 'Choose from gallery' }), [
    readPhoto('full-body'),
  ]);
  await pickTryOnItem(page, 'Blue shirt');

  await page.getByRole('button', { name: 'Generate' }).click();
  await page.getByRole('button', { name: 'Save to gallery' }).click();

  await expect(page.getByText('Saved to your photos')).toBeVisible();
  expect(device.events).toMatchObject([{ type: 'saveImage' }]);
});

test('the sixth try-on of a day is blocked with the limit and its reset time', async ({
  page,
  server,
  device,
}) => {
  const account = await server.createAccount();
  const itemIds = [await account.createItem({ name: 'Blue shirt' })];
  await completeTryOns(account, { personImageKey: await addPersonPhoto(account), itemIds }, 5);
  await device.signIn(account);
  await openTryOn(page);
  await pickTryOnItem(page, 'Blue shirt');

  await page.getByRole('button', { name: 'Generate' }).click();

  await expect(page.getByRole('dialog')).toContainText(/today’s 5 try-ons\. The limit resets at midnight/);
  expect(await account.getRecords('tryOnJob')).toHaveLength(5);
});
