import { pressButton } from '../../../test/interactions';
import { createItem, createWearLog, type RecordLists } from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { getToday } from '../../domain/dates';

const item = createItem();
const todayFields = { date: getToday(), itemIds: [item.id] };

async function wearItemToday(records: RecordLists = {}): Promise<TestApp> {
  const app = await renderApp({
    records: { item: [item], ...records },
    route: { name: 'ItemDetail', params: { itemId: item.id } },
  });
  await pressButton('Wear today');
  await app.syncNow();
  return app;
}

it('logs the item under today’s date', async () => {
  const { api } = await wearItemToday();

  expect(api.getRecords('wearLog')).toMatchObject([todayFields]);
});

it('removes the log on Undo', async () => {
  const { api, syncNow } = await wearItemToday();

  await pressButton('Undo');
  await syncNow();

  expect(api.getRecords('wearLog')).toEqual([]);
});

it('does not log the same items twice in a day', async () => {
  const { api } = await wearItemToday({ wearLog: [createWearLog(todayFields)] });

  expect(api.getRecords('wearLog')).toHaveLength(1);
});

it('confirms today’s plan for the same items', async () => {
  const { api } = await wearItemToday({ outfitPlan: [createWearLog({ ...todayFields, note: 'Interview' })] });

  expect([api.getRecords('outfitPlan'), api.getRecords('wearLog')]).toMatchObject([
    [],
    [{ note: 'Interview' }],
  ]);
});
