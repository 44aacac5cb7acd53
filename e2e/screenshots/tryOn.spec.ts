import type { Page } from '@playwright/test';
import type { TryOnJob } from '../../src/types/records';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { readPhoto } from '../support/photos';
import { addPersonPhoto, completeTryOns, openTryOn, pickTryOnItem } from '../support/tryOn';

test.use({ aiImplementation: 'real' });

/** Shows every try-on job that the device pulls with `fields`, to hold a state that passes quickly. */
async function overrideJobs(page: Page, fields: Partial<TryOnJob>) {
  await page.route('**/sync?*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    for (const { entity, record } of json.changes) {
      if (entity === 'tryOnJob' && record) Object.assign(record, { resultImageKey: null }, fields);
    }
    await route.fulfill({ response, json });
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('try-on', async ({ page, server, device }) => {
  await device.signIn(await server.createDemoAccount());
  await openTryOn(page);
  await expect(page.getByText('5 tries left today')).toBeVisible();
  await captureScreen(page, 'try-on-empty');

  await pressButton(page, /Your photo/);
  await device.pickPhotos(page.getByRole('button', { name: 'Choose from gallery' }), [
    readPhoto('full-body'),
  ]);
  await pressButton(page, /What to wear/);
  await captureScreen(page, 'try-on-source');
  await pressButton(page, 'Use an outfit');
  await captureScreen(page, 'try-on-outfits');
  await pressButton(page, 'Friday at the office');
  await captureScreen(page, 'try-on-ready');
  await pressButton(page, /What to wear/);
  await pressButton(page, 'Pick items');
  await captureScreen(page, 'try-on-items');
  await pressButton(page, /^Done/);

  await pressButton(page, 'Generate');
  await expect(page.getByRole('slider')).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, 'try-on-result');
  device.permissions.gallery = 'denied';
  await pressButton(page, 'Save to gallery');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'try-on-gallery-denied');
  await pressButton(page, 'Open settings');
  await pressButton(page, 'Back');

  await device.setOffline(true);
  await captureScreen(page, 'try-on-offline');
  await device.setOffline(false);
  await pressButton(page, /Your photo/);
  await captureScreen(page, 'try-on-photos');
  await pressButton(page, 'Delete photo 1');
  await captureScreen(page, 'try-on-delete-photo');
});

test('try-on progress, failure and limit', async ({ page, server, device }) => {
  const account = await server.createAccount();
  const name = 'Wonderfully warm handwoven Shetland herringbone wool T-shirt';
  const itemIds = [await account.createItem({ name })];
  await completeTryOns(account, { personImageKey: await addPersonPhoto(account), itemIds }, 3);
  await device.signIn(account);
  await openTryOn(page);
  await pickTryOnItem(page, name);

  await overrideJobs(page, { status: 'failed', error: 'no_person' });
  await pressButton(page, 'Generate');
  await expect(page.getByText('No person found in this photo')).toBeVisible();
  await captureScreen(page, 'try-on-no-person');
  await pressButton(page, 'Back');

  await overrideJobs(page, { status: 'running' });
  await pressButton(page, 'Generate');
  await expect(page.getByRole('progressbar', { name: 'Preview progress' })).toBeVisible();
  await captureScreen(page, 'try-on-progress');
  await pressButton(page, 'Back');
  await captureScreen(page, 'try-on-recent');

  await pressButton(page, 'Generate');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'try-on-limit');
});
