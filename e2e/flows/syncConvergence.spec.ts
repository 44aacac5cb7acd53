import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import type { RecordTables } from '../../src/services/sync/recordTables';
import type { Entity, Schemas } from '../../src/types/records';
import type { Account } from '../support/account';
import { expect, test } from '../support/fixtures';
import { createSyncDevice, syncAllDevices, type SyncDevice } from '../support/syncDevice';

const HOUR_MS = 3_600_000;
const CLOCK_SKEWS_MS = [0, -HOUR_MS, 365 * 24 * HOUR_MS];
const TEXT_FIELDS = ['name', 'brand', 'notes'] as const;
const ITEM_COUNT = 4;

type History = {
  createdIds: Set<string>;
  deletedIds: Set<string>;
  /** Values that a device showed when its user replaced them; none of them may come back. */
  replacedValues: Set<unknown>;
};
type Step = (device: SyncDevice, history: History, choice: number) => void | Promise<void>;

function pickValue<Value>(values: Iterable<Value>, choice: number): Value | undefined {
  const list = [...values];
  return list[choice % list.length];
}

function createRecord(device: SyncDevice, entity: Entity, fields: Record<string, unknown>): string {
  const id = randomUUID();
  device.enqueueEdit({ entity, id, operation: 'upsert', isCreation: true, fields });
  return id;
}

function updateItem(device: SyncDevice, choice: number, fields: Record<string, unknown>): void {
  const id = pickValue(device.getRecords().item.keys(), choice);
  if (id) device.enqueueEdit({ entity: 'item', id, operation: 'upsert', fields });
}

function createDeletionStep(entity: Entity): Step {
  return (device, history, choice) => {
    const id = pickValue(device.getRecords()[entity].keys(), choice);
    if (!id || (entity === 'closet' && device.getRecords().closet.size === 1)) return;
    history.deletedIds.add(id);
    device.enqueueEdit({ entity, id, operation: 'delete' });
  };
}

const STEPS = {
  editText(device, history, choice) {
    const field = pickValue(TEXT_FIELDS, choice) ?? 'name';
    history.replacedValues.add(pickValue(device.getRecords().item.values(), choice)?.[field]);
    updateItem(device, choice, { [field]: randomUUID() });
  },
  addLabel(device, _history, choice) {
    const name = pickValue(['Work', 'work ', 'Travel'], choice);
    updateItem(device, choice, { labelIds: [createRecord(device, 'label', { name })] });
  },
  moveToNewCloset(device, _history, choice) {
    updateItem(device, choice, {
      closetId: createRecord(device, 'closet', { name: 'Cabin', sortOrder: choice }),
    });
  },
  createOutfit(device, history) {
    const itemIds = [...device.getRecords().item.keys()];
    if (itemIds.length < 2) return;
    const fields = {
      name: 'Outfit',
      itemIds,
      seasons: [],
      occasions: [],
      collageImageKey: null,
      collageLayout: null,
    };
    history.createdIds.add(createRecord(device, 'outfit', fields));
  },
  deleteItem: createDeletionStep('item'),
  deleteLabel: createDeletionStep('label'),
  deleteCloset: createDeletionStep('closet'),
  deleteOutfit: createDeletionStep('outfit'),
  sync: (device) => device.runSync(),
  syncWithFault: (device, _history, choice) =>
    device.runSync(pickValue(['pushRequest', 'pushResponse', 'finalPull'] as const, choice)),
  restartApp: (device) => device.restartApp(),
} satisfies Record<string, Step>;

const stepNameArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constant('editText') },
  { weight: 6, arbitrary: fc.constantFrom('sync', 'syncWithFault', 'syncWithFault') },
  { weight: 4, arbitrary: fc.constantFrom('addLabel', 'moveToNewCloset', 'createOutfit', 'restartApp') },
  { weight: 2, arbitrary: fc.constantFrom('deleteItem', 'deleteLabel', 'deleteCloset', 'deleteOutfit') },
);
const scenarioArbitrary = fc.array(
  fc.record({ stepName: stepNameArbitrary, deviceIndex: fc.nat(2), choice: fc.nat(59) }),
  { minLength: 60, maxLength: 80 },
);

function expectLatestEditsToWin(records: RecordTables, edits: Schemas['Edit'][], history: History): void {
  for (const item of records.item.values()) {
    for (const field of TEXT_FIELDS) {
      const fieldEdits = edits.filter((edit) => edit.id === item.id && edit.fields?.[field] !== undefined);
      if (fieldEdits.length === 0) continue;
      const latestTime = fieldEdits
        .map((edit) => edit.updatedAt)
        .sort()
        .at(-1);
      const latestValues = fieldEdits
        .filter((edit) => edit.updatedAt === latestTime)
        .map((edit) => edit.fields?.[field]);
      expect(latestValues).toContain(item[field]);
      expect(history.replacedValues.has(item[field])).toBe(false);
    }
  }
}

function expectValidReferences({ item, closet, label, outfit }: RecordTables): void {
  const items = [...item.values()];
  const labelNames = [...label.values()].map(({ name }) => name.toLowerCase());
  expect(items.filter(({ closetId }) => !closet.has(closetId))).toEqual([]);
  expect(items.flatMap(({ labelIds }) => labelIds).filter((id) => !label.has(id))).toEqual([]);
  expect([...outfit.values()].flatMap(({ itemIds }) => itemIds).filter((id) => !item.has(id))).toEqual([]);
  expect(labelNames).toEqual([...new Set(labelNames)]);
}

async function expectConvergence(account: Account, devices: SyncDevice[], history: History): Promise<void> {
  const serverRecords = (await createSyncDevice(account)).getRecords();
  for (const device of devices) {
    await device.restartApp();
    expect(device.getQueueLength()).toBe(0);
    expect(device.getRecords()).toEqual(serverRecords);
    // Two devices can each delete a different one of the last two closets.
    expect(device.rejectionCodes.filter((code) => code !== 'last_closet')).toEqual([]);
  }
  expect(new Set([...serverRecords.item.keys(), ...serverRecords.outfit.keys()])).toEqual(
    new Set([...history.createdIds].filter((id) => !history.deletedIds.has(id))),
  );
  expectLatestEditsToWin(
    serverRecords,
    devices.flatMap((device) => device.deliveredEdits),
    history,
  );
  expectValidReferences(serverRecords);
}

test('three devices with skewed clocks and lost responses converge and lose no edit', async ({ server }) => {
  test.slow();
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const account = await server.createAccount();
    const itemIds = await Promise.all(Array.from({ length: ITEM_COUNT }, () => account.createItem()));
    const devices = await Promise.all(CLOCK_SKEWS_MS.map((skewMs) => createSyncDevice(account, skewMs)));
    const history: History = {
      createdIds: new Set(itemIds),
      deletedIds: new Set(),
      replacedValues: new Set(),
    };

    for (const { stepName, deviceIndex, choice } of scenario) {
      const device = devices[deviceIndex];
      if (device) await STEPS[stepName](device, history, choice);
    }
    await syncAllDevices(devices);

    await expectConvergence(account, devices, history);
  });

  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});
