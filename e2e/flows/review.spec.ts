import { getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createUniquePhotos, createUnreadablePhoto, readPhoto } from '../support/photos';
import { addFullBodyPhoto, addGalleryPhotos, dragCropCorner } from '../support/review';

test('a shirt photo becomes a top with a cutout and no wears', async ({ page, device }) => {
  const account = await device.signIn();
  await addGalleryPhotos(device, [readPhoto('shirt')]);

  await pressButton(page, 'Save Navy T-shirt');
  await pressButton(page, 'Go to closet');
  await pressButton(page, 'Navy T-shirt');

  await expect(page.getByLabel('Wears: 0')).toBeVisible();
  await expect
    .poll(() => account.getRecords('item'))
    .toMatchObject([{ status: 'active', category: 'top', cutoutImageKey: expect.any(String) }]);
});

test('of 25 photos, 20 are accepted with a notice, and one tap saves them', async ({ page, device }) => {
  const account = await device.signIn();

  await addGalleryPhotos(device, await createUniquePhotos(page, 25));

  await expect(page.getByText('A batch holds up to 20 photos')).toBeVisible();
  await getButton(page, 'Save all 20').click({ timeout: 90_000 });
  await expect
    .poll(async () => (await account.getRecords('item')).map((item) => item.status))
    .toEqual(Array(20).fill('active'));
});

test('Review scrolls to a photo that is added below a long batch', async ({ page, device }) => {
  await device.signIn();
  await addGalleryPhotos(device, await createUniquePhotos(page, 10));

  await addGalleryPhotos(device, [createUnreadablePhoto()]);

  await expect(getButton(page, 'Choose another')).toBeInViewport();
});

test('an unreadable file fails with its cause and the other photos go on', async ({ page, device }) => {
  await device.signIn();

  await addGalleryPhotos(device, [createUnreadablePhoto(), readPhoto('shirt')]);

  await expect(page.getByText('This file isn’t a photo we can read.')).toBeVisible();
  await expect(getButton(page, 'Save Navy T-shirt')).toBeVisible();
});

test('the same photo added twice is marked as a possible duplicate', async ({ page, device }) => {
  await device.signIn();

  await addGalleryPhotos(device, [readPhoto('shirt'), readPhoto('shirt')]);

  await expect(getButton(page, 'Save all 2')).toBeVisible();
  await expect(page.getByText('Possible duplicate')).toHaveCount(1);
});

test('a photo whose response was lost is not duplicated after a restart', async ({ page, device }) => {
  const account = await device.signIn();
  await page.route('**/process', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await addGalleryPhotos(device, [readPhoto('shirt')]);
  await expect(page.getByText('Can’t upload right now')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  await page.reload();

  await expect(getButton(page, 'Save Navy T-shirt')).toBeVisible();
  expect(await account.getRecords('item')).toHaveLength(1);
});

test('rotating a saved item’s photo changes only its images', async ({ page, device, server }) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Oxford shirt', brand: 'Northfield' });
  await device.signIn(account);
  await pressButton(page, 'Oxford shirt');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Fix photo');
  await pressButton(page, 'Crop or rotate');

  await pressButton(page, 'Rotate');
  await pressButton(page, 'Cut out again');

  await expect
    .poll(() => account.getRecords('item'))
    .toMatchObject([
      { status: 'active', brand: 'Northfield', originalAspectRatio: expect.closeTo(4 / 3, 1) },
    ]);
});

test('a full-body photo gives a review card for each garment', async ({ page, device }) => {
  await device.signIn();

  await addFullBodyPhoto(device, readPhoto('full-body'));

  await expect(page.getByRole('listitem')).toHaveText([/Navy T-shirt/, /Blue jeans/, /Brown boots/]);
});

test('adjusting a garment’s crop moves its box and adds no card', async ({ page, device }) => {
  const account = await device.signIn();
  await addFullBodyPhoto(device, readPhoto('full-body'));
  await pressButton(page, 'Fix photo of Navy T-shirt');
  await pressButton(page, 'Adjust the crop');

  await dragCropCorner(page, 'Top left corner', -150, -150);
  await pressButton(page, 'Cut out this piece');

  const getShirt = async () => (await account.getRecords('item')).find((item) => item.category === 'top');
  await expect.poll(getShirt).toMatchObject({ boundingBox: { x: 0, y: 0 } });
  await expect(getButton(page, 'Save all 3')).toBeVisible();
});

test('a photo with no garments is cropped manually into one item', async ({ page, device }) => {
  const account = await device.signIn();
  await addFullBodyPhoto(device, readPhoto('wall'));
  await expect(page.getByText('No garments found — crop manually')).toBeVisible();

  await pressButton(page, 'Crop manually');
  await pressButton(page, 'Cut out this piece');

  await expect
    .poll(() => account.getRecords('item'))
    .toMatchObject([{ processingMode: 'single', boundingBox: expect.anything(), isProcessing: false }]);
});
