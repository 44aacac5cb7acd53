import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/types/records';
import { captureScreen } from '../support/captureScreen';
import { getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createUniquePhotos, createUnreadablePhoto, readPhoto } from '../support/photos';
import { addFullBodyPhoto, addGalleryPhotos, dragCropCorner, openAddSheet } from '../support/review';

test.use({ aiImplementation: 'real' });

const PROCESSING_TIMEOUT = { timeout: 120_000 };

/** Hides the worker's results from the app, which holds new cards in their processing state. */
async function holdProcessing(page: Page): Promise<() => Promise<void>> {
  await page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    const { changes, ...pull }: { changes: Schemas['Change'][] } = await response.json();
    const cursor = Number(new URL(route.request().url()).searchParams.get('since'));
    const heldChanges = changes.filter(({ entity, record }) => entity === 'item' && record?.isProcessing);
    await route.fulfill({ response, json: { ...pull, cursor, changes: heldChanges } });
  });
  return () => page.unrouteAll({ behavior: 'wait' });
}

test('a batch', async ({ page, device }) => {
  const account = await device.signIn();
  await openAddSheet(page);
  await captureScreen(page, 'review-add-sheet');
  await device.pickPhotos(getButton(page, 'Gallery'), [
    readPhoto('jacket'),
    readPhoto('wall'),
    readPhoto('shirt'),
  ]);
  await expect(getButton(page, 'Save all 2')).toBeVisible(PROCESSING_TIMEOUT);
  await expect(getButton(page, 'Keep original photo')).toBeVisible(PROCESSING_TIMEOUT);
  const releaseProcessing = await holdProcessing(page);
  await addGalleryPhotos(device, [readPhoto('dress')]);
  await expect(page.getByText('Removing background…')).toBeVisible();
  await captureScreen(page, 'review-batch');
  await releaseProcessing();
  await expect(getButton(page, 'Save all 3')).toBeVisible(PROCESSING_TIMEOUT);

  await pressButton(page, 'Select items');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'review-selection');
  await pressButton(page, 'Close');

  await page
    .getByRole('button', { name: /^Fix photo of/, exact: true })
    .first()
    .click();
  await captureScreen(page, 'review-repair-sheet');
  await pressButton(page, 'Crop or rotate');
  await pressButton(page, 'Rotate');
  await dragCropCorner(page, 'Top left corner', 40, 30);
  await captureScreen(page, 'review-crop');
  await pressButton(page, 'Close');
  await captureScreen(page, 'review-crop-discard');
  await pressButton(page, 'Discard changes');

  await pressButton(page, /^Edit /);
  await captureScreen(page, 'review-item-editor');
  await pressButton(page, 'Close');

  await pressButton(page, 'Discard photo');
  const [item] = (await account.getRecords('item')).filter(({ status }) => status === 'review');
  await account.saveRecord(
    'item',
    {
      name: 'Hand-stitched Italian lambskin motorcycle jacket with a belt',
      brand: 'Atelier Montgomery-Featherstonehaugh Co.',
      colors: ['brown', 'black', 'white', 'cream', 'olive'],
      occasions: ['work', 'date', 'outing', 'casual', 'formal', 'sport'],
    },
    item?.id,
  );
  await addGalleryPhotos(device, [readPhoto('jacket')]);
  await expect(getButton(page, 'Save all 4')).toBeVisible(PROCESSING_TIMEOUT);
  await captureScreen(page, 'review-longest-text-and-duplicate');
  await pressButton(page, 'Back');
  await captureScreen(page, 'review-banner');
});

test('a saved item’s new photo', async ({ page, device, server }) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Oxford shirt' });
  await device.signIn(account);
  await pressButton(page, 'Oxford shirt');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Fix photo');
  await device.setOffline(true);
  await device.pickPhotos(getButton(page, 'Replace from gallery'), [readPhoto('wall')]);
  await captureScreen(page, 'review-repair-offline');
  await device.setOffline(false);
  await expect(page.getByText('so we kept this one')).toBeVisible(PROCESSING_TIMEOUT);
  await captureScreen(page, 'review-repair-failed');
});

test('waiting and refused photos', async ({ page, device }) => {
  await device.signIn();
  await page.route('**/media', () => {});
  await openAddSheet(page);
  await device.pickPhotos(getButton(page, 'Camera'), [readPhoto('jeans')]);
  await device.pickPhotos(getButton(page, 'Take another'), [readPhoto('boots')]);
  await device.pickPhotos(getButton(page, 'Take another'), [createUnreadablePhoto()]);
  await expect(getButton(page, 'Choose another')).toBeVisible();
  await captureScreen(page, 'review-uploading');

  await device.setOffline(true);
  await captureScreen(page, 'review-offline');

  for (const remainingCount of [2, 1, 0]) {
    await page.getByRole('button', { name: 'Discard photo', exact: true }).first().click();
    await expect(page.getByRole('listitem')).toHaveCount(remainingCount);
  }
  await captureScreen(page, 'review-empty');

  await pressButton(page, 'Go to closet');
  device.permissions.camera = 'denied';
  const photos = await createUniquePhotos(page, 25);
  await openAddSheet(page);
  await device.pickPhotos(getButton(page, 'Camera'), photos);
  await captureScreen(page, 'review-limit-and-denied-camera');
});

test('a full-body photo', async ({ page, device }) => {
  await device.signIn();
  const releaseProcessing = await holdProcessing(page);
  await openAddSheet(page);
  await pressButton(page, 'Full-body photo');
  await captureScreen(page, 'review-full-body-tips');
  await device.pickPhotos(getButton(page, 'Choose from gallery'), [readPhoto('full-body')]);
  await expect(page.getByText('Finding your garments…')).toBeVisible();
  await captureScreen(page, 'review-full-body-scanning');
  await releaseProcessing();
  await expect(getButton(page, 'Add a missed item')).toBeVisible(PROCESSING_TIMEOUT);
  await captureScreen(page, 'review-full-body-group');

  await page.route('**/media/*', (route) => route.abort());
  await pressButton(page, 'Add a missed item');
  await expect(page.getByText('We couldn’t load the photo')).toBeVisible();
  await captureScreen(page, 'review-crop-error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(getButton(page, 'Cut out this piece')).toBeVisible();
  await captureScreen(page, 'review-full-body-missed-item');
  await pressButton(page, 'Close');

  await pressButton(page, /^Save all/);
  await addFullBodyPhoto(device, readPhoto('wall'));
  await expect(getButton(page, 'Crop manually')).toBeVisible(PROCESSING_TIMEOUT);
  await captureScreen(page, 'review-full-body-nothing-found');
});
