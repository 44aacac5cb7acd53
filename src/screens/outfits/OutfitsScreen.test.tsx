import { screen } from '@testing-library/react-native';
import { pressButton, pressCheckbox } from '../../../test/interactions';
import { jeans, OUTFIT_RECORDS, shirt, weekendOutfit } from '../../../test/outfitRecords';
import { createOutfit, createWearLog, type RecordLists } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';

function renderOutfits(records: RecordLists) {
  return renderApp({ records, route: { name: 'Tabs', params: { screen: 'Outfits' } } });
}

async function selectFilter(facet: string, value: string) {
  await pressButton(facet);
  await pressCheckbox(value);
  await pressButton(/^Show/);
}

describe('Outfits tab', () => {
  it('combines the season and occasion filters', async () => {
    const itemIds = [shirt.id, jeans.id];
    const outfit = [
      createOutfit({ itemIds, name: 'Winter work', seasons: ['winter'], occasions: ['work'] }),
      createOutfit({ itemIds, name: 'Winter date', seasons: ['winter'], occasions: ['date'] }),
      createOutfit({ itemIds, name: 'Summer work', seasons: ['summer'], occasions: ['work'] }),
    ];
    await renderOutfits({ ...OUTFIT_RECORDS, outfit });

    await selectFilter('Season', 'Winter');
    await selectFilter('Occasion', 'Work');

    expect(screen.getAllByRole('button', { name: /^(Winter|Summer) \w+$/ })).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Winter work' })).toBeOnTheScreen();
  });

  it('clears filters that match nothing', async () => {
    await renderOutfits(OUTFIT_RECORDS);
    await selectFilter('Season', 'Winter');

    await pressButton('Clear filters');

    expect(screen.getByRole('button', { name: 'Weekend' })).toBeOnTheScreen();
  });

  it('shows how often an outfit was worn', async () => {
    const wearLog = ['2026-01-01', '2026-01-02'].map((date) =>
      createWearLog({ date, outfitId: weekendOutfit.id, itemIds: weekendOutfit.itemIds }),
    );
    await renderOutfits({ ...OUTFIT_RECORDS, wearLog });

    expect(screen.getByText('2 items · worn twice')).toBeOnTheScreen();
  });

  it('flags an outfit as incomplete once one of its two items is deleted', async () => {
    const { api, syncNow } = await renderOutfits(OUTFIT_RECORDS);

    api.deleteRecord('item', jeans.id);
    await syncNow();

    expect(screen.getByRole('button', { name: 'Weekend, incomplete' })).toBeOnTheScreen();
  });

  it('sends a user with fewer than two items to the closet', async () => {
    await renderOutfits({ item: [shirt] });

    expect(screen.getByRole('button', { name: 'Go to closet' })).toBeOnTheScreen();
  });
});
