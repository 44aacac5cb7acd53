import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { jeans, OUTFIT_RECORDS, shirt, weekendOutfit } from '../../../test/outfitRecords';
import { createShareLink, type RecordLists } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';

const outfitId = weekendOutfit.id;

function renderDetail(records: RecordLists = {}) {
  return renderApp({
    records: { ...OUTFIT_RECORDS, ...records },
    route: { name: 'OutfitDetail', params: { outfitId } },
  });
}

describe('Outfit detail', () => {
  it('logs the outfit as worn today while offline', async () => {
    const { setOnline } = await renderDetail();
    setOnline(false);

    await pressButton('Log as worn today');

    expect(screen.getByLabelText('Wears: 1')).toBeOnTheScreen();
  });

  it('duplicates the outfit within the name limit', async () => {
    const { api, syncNow } = await renderDetail({ outfit: [{ ...weekendOutfit, name: '🧥'.repeat(30) }] });

    await pressButton('Duplicate');
    await syncNow();

    expect(api.getRecords('outfit')[1]).toMatchObject({
      name: `${'🧥'.repeat(27)} copy`,
      itemIds: weekendOutfit.itemIds,
    });
  });

  it('deletes the outfit after a confirmation', async () => {
    const { api, syncNow } = await renderDetail();

    await pressButton('Delete');
    await pressButton('Delete outfit');
    await syncNow();

    expect(api.getRecords('outfit')).toEqual([]);
  });

  it('warns that deleting a shared outfit ends its link', async () => {
    await renderDetail({ shareLink: [createShareLink({ outfitId })] });

    await pressButton('Delete');

    expect(screen.getByText(/Its link stops working\./)).toBeOnTheScreen();
  });

  it('marks an archived item', async () => {
    await renderDetail({ item: [shirt, { ...jeans, status: 'archived' }] });

    expect(screen.getByRole('button', { name: 'Blue jeans, archived' })).toBeOnTheScreen();
  });

  it('leads from an incomplete outfit to the item picker', async () => {
    await renderDetail({ outfit: [{ ...weekendOutfit, itemIds: [shirt.id] }] });

    await pressButton(/Add items/);

    expect(await screen.findByRole('checkbox', { name: 'Brown boots' })).toBeOnTheScreen();
  });

  it('is reached from the detail of one of its items', async () => {
    await renderApp({ records: OUTFIT_RECORDS, route: { name: 'ItemDetail', params: { itemId: shirt.id } } });

    await pressButton('Weekend');

    expect(await screen.findByRole('button', { name: 'Make collage' })).toBeOnTheScreen();
  });
});
