import { screen } from '@testing-library/react-native';
import { pressButton, pressCheckbox } from '../../../test/interactions';
import {
  CLOSET_ID,
  createCloset,
  createItem,
  createWearLog,
  type RecordLists,
} from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { shiftDate } from '../../domain/calendarDates';
import { getToday } from '../../domain/dates';

const shirt = createItem({ name: 'Linen shirt', price: 6000 });
const shirtWear = createWearLog({ date: getToday(), itemIds: [shirt.id] });

function renderInsights(records: RecordLists): Promise<TestApp> {
  return renderApp({ records, route: { name: 'Tabs', params: { screen: 'Insights' } } });
}

it('tells a new user what will appear, without charts', async () => {
  await renderInsights({});

  expect(screen.getByRole('heading', { name: 'Get to know your closet' })).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

it('does not count a plan as a wear', async () => {
  await renderInsights({ item: [shirt], outfitPlan: [shirtWear] });

  expect(screen.getByRole('button', { name: 'Linen shirt, Never worn' })).toBeOnTheScreen();
});

it('describes the category donut to screen readers', async () => {
  await renderInsights({ item: [shirt, createItem(), createItem({ category: 'shoes' })] });

  expect(screen.getByRole('img', { name: '3 items by category: Tops 2, Shoes 1' })).toBeOnTheScreen();
});

it('switches to all closets', async () => {
  const secondCloset = createCloset({ name: 'Cabin', sortOrder: 1 });
  await renderInsights({
    closet: [createCloset({ id: CLOSET_ID }), secondCloset],
    item: [shirt, createItem({ closetId: secondCloset.id })],
  });

  await pressCheckbox('All closets');

  expect(screen.getByRole('img', { name: /^2 items by category/ })).toBeOnTheScreen();
});

it('opens an item from the most worn list', async () => {
  await renderInsights({ item: [shirt], wearLog: [shirtWear] });

  await pressButton('Linen shirt, 1 wear');

  expect(await screen.findByRole('heading', { name: 'Wear history' })).toBeOnTheScreen();
});

it('shows a dash as the cost-per-wear of an unworn item', async () => {
  await renderApp({
    records: { item: [shirt] },
    route: { name: 'InsightList', params: { listType: 'costPerWear', closetId: null } },
  });

  expect(await screen.findByRole('button', { name: 'Linen shirt, $60.00 · never worn' })).toHaveTextContent(
    /—/,
  );
});

it('archives a forgotten item', async () => {
  const { api, syncNow } = await renderInsights({
    item: [shirt],
    wearLog: [{ ...shirtWear, date: shiftDate(getToday(), -120) }],
  });

  await pressButton('Forgotten: See all 1');
  await pressButton('Archive Linen shirt');
  await syncNow();

  expect(api.getRecords('item')).toMatchObject([{ status: 'archived' }]);
});
