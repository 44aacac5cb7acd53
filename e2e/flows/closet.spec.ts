import { expect, test } from '../support/fixtures';

test('filtering by blue and winter shows exactly one of three items', async ({ page, device, server }) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Item blue winter', colors: ['blue'], seasons: ['winter'] });
  await account.createItem({ name: 'Item blue summer', colors: ['blue'], seasons: ['summer'] });
  await account.createItem({ name: 'Item red winter', colors: ['red'], seasons: ['winter'] });
  await device.signIn(account);

  await page.getByRole('button', { name: 'Color' }).click();
  await page.getByRole('checkbox', { name: 'Blue' }).click();
  await page.getByRole('button', { name: 'Show 2 items' }).click();
  await page.getByRole('button', { name: 'Season' }).click();
  await page.getByRole('checkbox', { name: 'Winter' }).click();
  await page.getByRole('button', { name: 'Show 1 item' }).click();

  const tiles = page.getByRole('button', { name: /^Item / });
  await expect(tiles).toHaveCount(1);
  await expect(tiles).toHaveAccessibleName('Item blue winter');
});

test('every field of the item editor reaches the server', async ({ page, device, server }) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Shirt', colors: [], seasons: [], occasions: [] });
  await device.signIn(account);
  await page.getByRole('button', { name: 'Shirt' }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();

  await page.getByLabel('Name', { exact: true }).fill('Café jacket');
  for (const name of ['Outerwear', 'Blazer', 'Olive', 'Autumn', 'Work']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'New label' }).click();
  await page.getByLabel('Label name').fill('Vintage');
  await page.getByRole('button', { name: 'Add label' }).click();
  await page.getByLabel('Brand', { exact: true }).fill('Northfield');
  await page.getByLabel('Price').fill('€ 60,50');
  await page.getByRole('button', { name: /^Purchase date/ }).click();
  await page.getByLabel('Date picker').fill('2024-02-29');
  await page.getByLabel('Notes').fill('Dry clean');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect
    .poll(() => account.getRecords('item'))
    .toMatchObject([
      {
        name: 'Café jacket',
        category: 'outerwear',
        garmentType: 'blazer',
        colors: ['olive'],
        seasons: ['autumn'],
        occasions: ['work'],
        labelIds: [expect.any(String)],
        brand: 'Northfield',
        price: 6050,
        purchasedOn: '2024-02-29',
        notes: 'Dry clean',
      },
    ]);
});

test('deleting a closet moves its items to the chosen closet', async ({ page, device, server }) => {
  const account = await server.createAccount();
  await account.createItem({ name: 'Shirt' });
  const cabinId = await account.saveRecord('closet', { name: 'Cabin', sortOrder: 1 });
  await device.signIn(account);
  await page.getByRole('button', { name: 'My Closet, switch closet' }).click();
  await page.getByRole('button', { name: 'Manage' }).click();

  await page.getByRole('button', { name: 'Actions for My Closet' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('button', { name: 'Cabin', exact: true }).click();

  await expect.poll(() => account.getRecords('closet')).toMatchObject([{ id: cabinId }]);
  expect(await account.getRecords('item')).toMatchObject([{ closetId: cabinId }]);
});
