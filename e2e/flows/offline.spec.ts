import { getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { readPhoto } from '../support/photos';
import { addGalleryPhotos } from '../support/review';

test('a brand edited offline shows on a second device after reconnecting', async ({
  page,
  device,
  secondDevice,
  server,
}) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Oxford shirt' });
  await device.signIn(account);
  await secondDevice.signIn(account);
  await device.setOffline(true);
  await pressButton(page, 'Oxford shirt');
  await pressButton(page, 'Edit');
  await page.getByLabel('Brand', { exact: true }).fill('Northfield');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Northfield')).toBeVisible();
  expect(await account.getRecords('item')).toMatchObject([{ brand: null }]);

  await device.setOffline(false);

  await expect.poll(() => account.getRecords('item')).toMatchObject([{ brand: 'Northfield' }]);
  await secondDevice.page.reload();
  await pressButton(secondDevice.page, 'Oxford shirt');
  await expect(secondDevice.page.getByText('Northfield')).toBeVisible();
});

test('a photo added offline is processed after reconnecting', async ({ page, device }) => {
  await device.signIn();
  await device.setOffline(true);
  await addGalleryPhotos(device, [readPhoto('shirt')]);
  await expect(page.getByRole('listitem')).toContainText('Waiting for a connection');

  await device.setOffline(false);

  await expect(getButton(page, 'Save Navy T-shirt')).toBeVisible();
});

test('the closet opens from the cache, with its images, while the server is unreachable', async ({
  page,
  device,
  server,
}) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Oxford shirt' });
  const imageDownload = page.waitForResponse(/size=full/);
  await device.signIn(account);
  await (await imageDownload).finished();
  await page.route(`${server.url}/**`, (route) => route.abort());

  await page.reload();

  const image = getButton(page, 'Oxford shirt').locator('img');
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
});
