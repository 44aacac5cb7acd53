import type { Page } from '@playwright/test';
import type { Category } from '../../src/types/records';
import type { Account } from '../support/account';
import { createColorPhoto, measureColors, type Rgb } from '../support/colorImages';
import { getButton, pressButton } from '../support/controls';
import type { DevServer } from '../support/devServer';
import { expect, test } from '../support/fixtures';
import { createShareLink, dragItem, getCanvasItem, getCenter, openOutfit } from '../support/outfits';

const ITEMS = [
  { name: 'Red shirt', category: 'top', color: [220, 20, 20] },
  { name: 'Blue jeans', category: 'bottom', color: [20, 20, 220] },
  { name: 'Green boots', category: 'shoes', color: [20, 180, 20] },
] satisfies { name: string; category: Category; color: Rgb }[];
const ITEM_COLORS = ITEMS.map(({ color }) => color);
const SELECTION_COLOR: Rgb = [242, 193, 78];
const MIN_ITEM_FRACTION = 0.03;

/** Each item shows its single-color photo, so that it can be found in an image. */
async function createAccountWithOutfit(page: Page, server: DevServer, itemCount = ITEMS.length) {
  const account = await server.createAccount();
  const itemIds: string[] = [];
  for (const { name, category, color } of ITEMS.slice(0, itemCount)) {
    const fields = { name, category, garmentType: null, cutoutImageKey: null };
    itemIds.push(await account.createItem(fields, await createColorPhoto(page, color)));
  }
  await account.saveRecord('outfit', { name: 'Weekend', itemIds });
  return account;
}

async function openCollage(page: Page) {
  await openOutfit(page, 'Weekend');
  await pressButton(page, 'Make collage');
}

async function getShirtPlacement(account: Account) {
  const [outfit] = await account.getRecords('outfit');
  return outfit?.collageLayout?.placements.find(({ itemId }) => itemId === outfit.itemIds[0]);
}

async function measureSharedColors(page: Page, url: string, colors: Rgb[]) {
  const image = await (await page.request.get(`${url}/image`)).body();
  return (await measureColors(page, `data:image/jpeg;base64,${image.toString('base64')}`, colors)).fractions;
}

test('a share link shows the collage, and "Link expired" once it is revoked', async ({
  page,
  device,
  server,
  secondDevice: { page: viewerPage },
}) => {
  await device.signIn(await createAccountWithOutfit(page, server));
  await openCollage(page);

  await viewerPage.goto(await createShareLink(page));
  await expect(viewerPage.getByRole('heading', { name: 'Weekend' })).toBeVisible();
  await expect(viewerPage.getByRole('img', { name: 'Collage of Weekend' })).toHaveJSProperty(
    'naturalWidth',
    1080,
  );

  await pressButton(page, 'Revoke link');
  await pressButton(page, 'Revoke');
  await expect(page.getByText('Link revoked')).toBeVisible();
  await viewerPage.reload();
  await expect(viewerPage.getByRole('heading', { name: 'Link expired' })).toBeVisible();
});

test('a link shows the automatic collage, and then a change made offline', async ({
  page,
  device,
  server,
}) => {
  const skyColor: Rgb = [217, 226, 236];
  await device.signIn(await createAccountWithOutfit(page, server));
  await openOutfit(page, 'Weekend');
  const url = await createShareLink(page);
  expect(Math.min(...(await measureSharedColors(page, url, ITEM_COLORS)))).toBeGreaterThan(MIN_ITEM_FRACTION);
  await page.reload();

  await pressButton(page, 'Make collage');
  await device.setOffline(true);
  await page.getByRole('radio', { name: 'Sky background' }).click();
  await device.setOffline(false);

  await expect.poll(async () => (await measureSharedColors(page, url, [skyColor]))[0]).toBeGreaterThan(0.3);
});

test('deleting one of two items flags the outfit as incomplete until another is added', async ({
  page,
  device,
  server,
}) => {
  const account = await createAccountWithOutfit(page, server, 2);
  await account.createItem({ name: 'Spare top' });
  await device.signIn(account);

  await pressButton(page, 'Blue jeans');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete for good');
  await openOutfit(page, 'Weekend, incomplete');

  await pressButton(page, /Add items/);
  await page.getByRole('checkbox', { name: 'Spare top' }).click();
  await pressButton(page, 'Next');
  await pressButton(page, 'Save outfit');
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Weekend')).toBeVisible();
});

test('a dragged item is where it was left after a reload', async ({ page, device, server }) => {
  await device.signIn(await createAccountWithOutfit(page, server));
  await openCollage(page);
  const shirt = getCanvasItem(page, 'Red shirt');
  await shirt.hover();
  const startCenter = await getCenter(shirt);

  await dragItem(page, 'Red shirt', { x: -80, y: 120 });
  await expect(getButton(page, 'Undo')).toBeEnabled();
  const droppedCenter = await getCenter(shirt);
  await page.goto('/outfits');
  await openCollage(page);

  expect(droppedCenter.y - startCenter.y).toBeGreaterThan(100);
  await expect.poll(() => getCenter(shirt)).toEqual(droppedCenter);
});

test('two fingers resize and rotate an item', async ({ page, device, server }) => {
  const account = await device.signIn(await createAccountWithOutfit(page, server));
  await openCollage(page);
  // Any change stores the layout, which gives the starting width.
  await page.getByRole('radio', { name: 'White background' }).click();
  await expect.poll(() => getShirtPlacement(account)).toBeDefined();
  const startWidth = (await getShirtPlacement(account))?.width ?? Infinity;
  const { x, y } = await getCenter(getCanvasItem(page, 'Red shirt'));
  const session = await page.context().newCDPSession(page);

  // The fingers double their distance while they turn 45 degrees clockwise. The recognizers use up the
  // first part of both movements to activate.
  for (let step = 0; step <= 20; step++) {
    const [radius, angle] = [40 + 2 * step, (step / 20) * (Math.PI / 4)];
    const touchPoints = [1, -1].map((sign, id) => ({
      id,
      x: x + sign * radius * Math.cos(angle),
      y: y + sign * radius * Math.sin(angle),
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await getShirtPlacement(account))?.rotation ?? 0).toBeGreaterThan(30);
  expect((await getShirtPlacement(account))?.width).toBeGreaterThan(1.2 * startWidth);
});

test('the exported image contains every item and no selection outline', async ({ page, device, server }) => {
  await device.signIn(await createAccountWithOutfit(page, server));
  await openCollage(page);
  await getCanvasItem(page, 'Red shirt').click();

  await pressButton(page, 'Save to device');
  await expect(page.getByText('Saved to your photos')).toBeVisible();

  const dataUrl = device.events.find((event) => event.type === 'saveImage')?.dataUrl ?? '';
  const { fractions, ...size } = await measureColors(page, dataUrl, [SELECTION_COLOR, ...ITEM_COLORS]);
  const [selectionFraction, ...itemFractions] = fractions;
  expect(size).toEqual({ width: 1080, height: 1440 });
  expect(Math.min(...itemFractions)).toBeGreaterThan(MIN_ITEM_FRACTION);
  expect(selectionFraction).toBe(0);
});
