import { Writable } from 'node:stream';
import { parse } from 'csv-parse/sync';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { writeExportArchive } from '../../src/account/exportArchive.ts';
import { RECORD_SCHEMAS } from '../../src/sync/recordSchemas.ts';
import { createDeletion, downloadImage, pullRecords, pushEdit } from '../support/apiCalls.ts';
import { createImage, createItem, createRecord, createWearLog } from '../support/factories.ts';
import { createTestUser, type TestUser } from '../support/testServer.ts';

async function downloadExport(user: TestUser): Promise<Record<string, Uint8Array>> {
  const response = await user.client.get('/account/export').responseType('blob').expect(200);
  return unzipSync(response.body);
}

async function downloadCsv(user: TestUser, name: string): Promise<Record<string, string>[]> {
  return parse(Buffer.from((await downloadExport(user))[name]!), { bom: true, columns: true });
}

async function downloadRecords(user: TestUser, entity: string): Promise<unknown[]> {
  return JSON.parse(strFromU8((await downloadExport(user))[`records/${entity}s.json`]!));
}

describe('GET /account/export', () => {
  it('has a JSON file for every entity', async () => {
    const files = await downloadExport(await createTestUser());

    const expectedNames = [...Object.keys(RECORD_SCHEMAS), 'pushToken'].map(
      (entity) => `records/${entity}s.json`,
    );
    expect(Object.keys(files)).toEqual(['items.csv', 'wear-history.csv', ...expectedNames]);
  });

  it('holds the same records that sync delivers', async () => {
    const user = await createTestUser();
    await createItem(user);

    expect(await downloadRecords(user, 'item')).toEqual(await pullRecords(user, 'item'));
  });

  it('lists the devices that receive push', async () => {
    const user = await createTestUser();
    const pushToken = { token: 'phone', platform: 'ios' };
    await user.client.put('/notifications/push-token').send(pushToken).expect(204);

    expect(await downloadRecords(user, 'pushToken')).toEqual([pushToken]);
  });

  it('holds more records than fit one page', async () => {
    const user = await createTestUser();
    for (let index = 0; index < 201; index += 1)
      await createRecord(user, 'label', { name: `Label ${index}` });

    expect(await downloadRecords(user, 'label')).toHaveLength(201);
  });

  it('holds every image, byte for byte', async () => {
    const user = await createTestUser();
    const item = await createItem(user);
    const keys = [item.originalImageKey, item.cutoutImageKey!, await createImage(user, 'person')];

    const files = Object.entries(await downloadExport(user));

    for (const key of keys) {
      const [, content] = files.find(([name]) => name.includes(key))!;
      expect(Buffer.from(content)).toEqual(await downloadImage(user, key));
    }
  });

  it('holds nothing of another user', async () => {
    const user = await createTestUser();
    await createItem(await user.server.signIn());

    const names = Object.keys(await downloadExport(user));

    expect(names.filter((name) => name.startsWith('images/'))).toEqual([]);
    expect(await downloadRecords(user, 'item')).toEqual([]);
  });

  it('lists an item with its closet, labels and price', async () => {
    const user = await createTestUser();
    const label = await createRecord(user, 'label', { name: 'Vintage' });
    await createItem(user, { labelIds: [label.id], price: 6050 });

    expect(await downloadCsv(user, 'items.csv')).toMatchObject([
      { Name: 'Navy T-shirt', Closet: 'My Closet', Labels: 'Vintage', Price: '60.50', Currency: 'USD' },
    ]);
  });

  it.each(['<b>"Café", 👗</b>', 'שמלה; אדומה', 'two\nlines'])(
    'keeps the text %j in the CSV',
    async (notes) => {
      const user = await createTestUser();
      await createItem(user, { notes });

      expect(await downloadCsv(user, 'items.csv')).toMatchObject([{ Notes: notes }]);
    },
  );

  it.each(['=1+1', '+1', '-1', '@SUM(A1)'])('marks %s as text for spreadsheets', async (name) => {
    const user = await createTestUser();
    await createItem(user, { name });

    expect(await downloadCsv(user, 'items.csv')).toMatchObject([{ Name: `'${name}` }]);
  });

  it('lists the wear history by date, with a placeholder for a deleted item', async () => {
    const user = await createTestUser();
    const [keptItem, deletedItem] = [await createItem(user), await createItem(user)];
    await createWearLog(user, { date: '2027-01-05', itemIds: [keptItem.id, deletedItem.id] });
    await createWearLog(user, { date: '2027-01-02', itemIds: [keptItem.id] });
    await pushEdit(user, createDeletion('item', deletedItem.id));

    expect(await downloadCsv(user, 'wear-history.csv')).toMatchObject([
      { Date: '2027-01-02', Items: 'Navy T-shirt' },
      { Date: '2027-01-05', Items: 'Navy T-shirt; deleted item' },
    ]);
  });

  it('breaks the connection when an image cannot be read', async () => {
    const user = await createTestUser();
    await createItem(user);
    vi.spyOn(user.server.dependencies.mediaStorage, 'get').mockRejectedValue(new Error('Storage is down'));

    await expect(downloadExport(user)).rejects.toThrow(/aborted|socket hang up|ECONNRESET/);
  });

  it('stops reading images when the client disconnects', async () => {
    const user = await createTestUser();
    await createItem(user);
    const readFile = vi.spyOn(user.server.dependencies.mediaStorage, 'get');
    const destination = new Writable({ write: () => destination.destroy() });

    await writeExportArchive(user.server.dependencies, user.id, destination);

    expect(readFile).not.toHaveBeenCalled();
  });
});
