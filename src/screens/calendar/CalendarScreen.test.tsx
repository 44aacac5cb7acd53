import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { createItem, createOutfit, createWearLog, type RecordLists } from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';
import { shiftDate } from '../../domain/calendarDates';
import { getToday } from '../../domain/dates';

const today = getToday();
const tomorrow = shiftDate(today, 1);
const shirt = createItem({ name: 'Linen shirt' });
const jeans = createItem({ name: 'Blue jeans', category: 'bottom', garmentType: 'jeans' });
const outfit = createOutfit({ name: 'Weekend', itemIds: [shirt.id, jeans.id] });
const outfitFields = { outfitId: outfit.id, outfitName: outfit.name, itemIds: outfit.itemIds };

function renderCalendar(records: RecordLists = {}, date?: string): Promise<TestApp> {
  return renderApp({
    records: { item: [shirt, jeans], outfit: [outfit], ...records },
    route: { name: 'Tabs', params: { screen: 'Calendar', params: { date } } },
  });
}

describe('month grid', () => {
  it('shows the entries of a tapped date', async () => {
    await renderCalendar({ wearLog: [createWearLog({ date: '2024-03-09', ...outfitFields })] }, '2024-03-01');

    await pressButton('Saturday, March 9, 2024, 1 entry');

    expect(screen.getByText('Weekend')).toBeOnTheScreen();
  });

  it('moves to the previous month', async () => {
    await renderCalendar({}, '2024-03-31');

    await pressButton('Previous month');

    expect(screen.getByRole('heading', { name: 'Feb 2024' })).toBeOnTheScreen();
  });

  it('jumps back to today', async () => {
    await renderCalendar({}, '2024-03-31');

    await pressButton('Go to today');

    expect(screen.getByRole('heading', { name: /^Today, / })).toBeOnTheScreen();
  });
});

describe('entries', () => {
  it('saves an outfit with its items, its name and a note', async () => {
    const { api, syncNow } = await renderCalendar();

    await pressButton('Add');
    await pressButton('Choose an outfit');
    await pressButton(/^Weekend/);
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), ' Dinner with team ');
    await pressButton('Save');
    await syncNow();

    expect(api.getRecords('wearLog')).toMatchObject([
      { date: today, ...outfitFields, note: 'Dinner with team' },
    ]);
  });

  it('asks for an item instead of saving an empty entry', async () => {
    await renderCalendar();

    await pressButton('Add');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose an outfit or at least one item.');
  });

  it('edits an entry in place', async () => {
    const wearLog = createWearLog({ date: today, itemIds: outfit.itemIds });
    const { api, syncNow } = await renderCalendar({ wearLog: [wearLog] });

    await pressButton(/^Options for/);
    await pressButton('Edit');
    await pressButton('Remove Blue jeans');
    await pressButton('Save');
    await syncNow();

    expect(api.getRecords('wearLog')).toMatchObject([{ id: wearLog.id, itemIds: [shirt.id] }]);
  });

  it('restores a removed entry on Undo', async () => {
    await renderCalendar({ wearLog: [createWearLog({ date: today, ...outfitFields })] });
    await pressButton('Options for Weekend');
    await pressButton('Remove');
    expect(screen.getByText('What are you wearing?')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Options for Weekend' })).toBeOnTheScreen();
  });

  it('keeps the outfit’s name after the outfit is deleted', async () => {
    await renderCalendar({ outfit: [], wearLog: [createWearLog({ date: today, ...outfitFields })] });

    expect(screen.getByText('Weekend')).toBeOnTheScreen();
  });

  it('reads "deleted item" for an item that no longer exists', async () => {
    await renderCalendar({ item: [shirt], wearLog: [createWearLog({ date: today, ...outfitFields })] });

    expect(screen.getByText('deleted item')).toBeOnTheScreen();
  });
});

describe('plans', () => {
  it('saves a future date as a plan', async () => {
    const { api, syncNow } = await renderCalendar({}, tomorrow);

    await pressButton('Plan');
    await pressButton('Choose an outfit');
    await pressButton(/^Weekend/);
    await pressButton('Save plan');
    await syncNow();

    expect([api.getRecords('outfitPlan'), api.getRecords('wearLog')]).toMatchObject([
      [{ date: tomorrow }],
      [],
    ]);
  });

  it('does not offer "Wore it" before the plan’s day', async () => {
    await renderCalendar({ outfitPlan: [createWearLog({ date: tomorrow, ...outfitFields })] }, tomorrow);

    expect(screen.getByText('Planned')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Wore it' })).toBeNull();
  });

  it('turns a past plan into a wear log on the plan’s date', async () => {
    const date = shiftDate(today, -3);
    const { api, syncNow } = await renderCalendar(
      { outfitPlan: [createWearLog({ date, ...outfitFields })] },
      date,
    );

    await pressButton('Wore it');
    await syncNow();

    expect([api.getRecords('outfitPlan'), api.getRecords('wearLog')]).toMatchObject([
      [],
      [{ date, ...outfitFields }],
    ]);
  });

  it('restores a confirmed plan on Undo', async () => {
    const { api, syncNow } = await renderCalendar({
      outfitPlan: [createWearLog({ date: today, ...outfitFields })],
    });

    await pressButton('Wore it');
    await pressButton('Undo');
    await syncNow();

    expect([api.getRecords('outfitPlan'), api.getRecords('wearLog')]).toMatchObject([[outfitFields], []]);
  });
});

describe('search', () => {
  const wearLog = [createWearLog({ date: '2024-03-09', ...outfitFields, note: 'Birthday dinner' })];

  async function searchFor(query: string): Promise<void> {
    await pressButton('Search calendar');
    fireEvent.changeText(await screen.findByLabelText('Search notes, outfits and items'), query);
  }

  it('opens the date of a result', async () => {
    await renderCalendar({ wearLog });

    await searchFor('birthday');
    fireEvent.press(await screen.findByText('Sat, Mar 9, 2024'));

    expect(await screen.findByRole('heading', { name: 'Mar 2024' })).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await renderCalendar({ wearLog });

    await searchFor('wedding');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});
