import { randomUUID } from 'node:crypto';
import type { EditRequest } from '../../src/services/sync/syncEngine';
import type { WritableFields } from '../../src/types/records';
import { expect, test } from '../support/fixtures';
import { createSyncDevice, syncAllDevices } from '../support/syncDevice';

const HOUR_MS = 3_600_000;

function createItemEdit(id: string, fields: Partial<WritableFields['item']>): EditRequest {
  return { entity: 'item', id, operation: 'upsert', fields };
}

for (const { description, earlierSkewMs, laterSkewMs } of [
  { description: 'its device is an hour behind', earlierSkewMs: 0, laterSkewMs: -HOUR_MS },
  { description: 'the other device is a year ahead', earlierSkewMs: 365 * 24 * HOUR_MS, laterSkewMs: 0 },
]) {
  test(`the later edit wins although ${description}`, async ({ server }) => {
    const account = await server.createAccount();
    const itemId = await account.createItem();
    const earlierDevice = await createSyncDevice(account, earlierSkewMs);
    earlierDevice.enqueueEdit(createItemEdit(itemId, { brand: 'Earlier' }));
    const laterDevice = await createSyncDevice(account, laterSkewMs);
    laterDevice.enqueueEdit(createItemEdit(itemId, { brand: 'Later' }));

    await syncAllDevices([laterDevice, earlierDevice]);

    expect(earlierDevice.getRecords().item.get(itemId)?.brand).toBe('Later');
  });
}

test('the labels "Work" and "work " created offline become one, on the items of both', async ({ server }) => {
  const account = await server.createAccount();
  const itemIds = [await account.createItem(), await account.createItem()];
  const devices = [await createSyncDevice(account), await createSyncDevice(account)];
  devices.forEach((device, index) => {
    const id = randomUUID();
    device.enqueueEdit({
      entity: 'label',
      id,
      operation: 'upsert',
      isCreation: true,
      fields: { name: ['Work', 'work '][index] },
    });
    device.enqueueEdit(createItemEdit(itemIds[index] ?? '', { labelIds: [id] }));
  });

  await syncAllDevices(devices);

  for (const { label, item } of devices.map((device) => device.getRecords())) {
    expect([...label.values()]).toMatchObject([{ name: 'Work' }]);
    expect([...item.values()].map(({ labelIds }) => labelIds)).toEqual([
      [...label.keys()],
      [...label.keys()],
    ]);
  }
});
