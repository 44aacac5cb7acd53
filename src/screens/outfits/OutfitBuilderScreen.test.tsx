import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressCheckbox } from '../../../test/interactions';
import { boots, jeans, OUTFIT_RECORDS, shirt, weekendOutfit } from '../../../test/outfitRecords';
import { createItem, type RecordLists } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';
import type { StackParamList } from '../../types/navigation';

const archivedJeans = { ...jeans, status: 'archived' as const };

function renderBuilder(records: RecordLists, params?: StackParamList['OutfitBuilder']) {
  return renderApp({ records, route: { name: 'OutfitBuilder', params } });
}

describe('Outfit builder', () => {
  it('saves the items, name, seasons and occasions', async () => {
    const { api, syncNow } = await renderBuilder({ item: [shirt, jeans] });

    await pressCheckbox('Café shirt');
    await pressCheckbox('Blue jeans');
    await pressButton('Next');
    fireEvent.changeText(screen.getByLabelText('Name'), ' <b>Market</b> 🧺 ');
    await pressCheckbox('Spring');
    await pressCheckbox('Casual');
    await pressButton('Save outfit');
    await syncNow();

    expect(api.getRecords('outfit')).toMatchObject([
      { name: '<b>Market</b> 🧺', itemIds: [shirt.id, jeans.id], seasons: ['spring'], occasions: ['casual'] },
    ]);
  });

  it('names an unnamed outfit after its items', async () => {
    await renderBuilder({ item: [shirt, jeans] }, { itemIds: [shirt.id, jeans.id] });

    await pressButton('Save outfit');

    expect(await screen.findByRole('heading', { name: 'Café shirt + Blue jeans' })).toBeOnTheScreen();
  });

  it('does not go on with one item', async () => {
    await renderBuilder(OUTFIT_RECORDS, { itemIds: [shirt.id] });

    expect(screen.getByRole('button', { name: 'Pick at least 2 items' })).toBeDisabled();
  });

  it('refuses a thirteenth item', async () => {
    const items = Array.from({ length: 12 }, () => createItem());
    await renderBuilder({ item: [...items, boots] }, { itemIds: items.map(({ id }) => id) });
    await pressButton('Change items');

    await pressCheckbox('Brown boots');

    expect(screen.getByRole('checkbox', { name: 'Brown boots' })).not.toBeChecked();
    expect(screen.getByText(/You can pick up to 12 items/)).toBeOnTheScreen();
  });

  it('finds an accented name without its accent', async () => {
    await renderBuilder(OUTFIT_RECORDS);

    fireEvent.changeText(screen.getByLabelText('Search your items'), 'cafe');

    expect(screen.getByRole('checkbox', { name: 'Café shirt' })).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox', { name: 'Blue jeans' })).toBeNull();
  });

  it('does not offer an archived item', async () => {
    await renderBuilder({ item: [shirt, archivedJeans] });

    expect(screen.queryByRole('checkbox', { name: 'Blue jeans' })).toBeNull();
  });

  it('keeps the archived item of a saved outfit', async () => {
    const records = { ...OUTFIT_RECORDS, item: [shirt, archivedJeans] };
    await renderBuilder(records, { outfitId: weekendOutfit.id });

    await pressButton('Change items');

    expect(screen.getByRole('button', { name: 'Remove Blue jeans, archived' })).toBeOnTheScreen();
  });

  it('extends the stored layout and clears the collage image when an item is added', async () => {
    const placements = weekendOutfit.itemIds.map((itemId) => ({
      itemId,
      x: 0.3,
      y: 0.3,
      width: 0.4,
      rotation: 0,
    }));
    const collageLayout = { backgroundColor: '#FFFFFF', placements };
    const outfit = { ...weekendOutfit, collageLayout, collageImageKey: 'collage' };
    const { api, syncNow } = await renderBuilder(
      { ...OUTFIT_RECORDS, outfit: [outfit] },
      { outfitId: outfit.id },
    );

    await pressButton('Change items');
    await pressCheckbox('Brown boots');
    await pressButton('Next');
    await pressButton('Save outfit');
    await syncNow();

    expect(api.getRecords('outfit')).toMatchObject([
      { collageImageKey: null, collageLayout: { placements: [...placements, { itemId: boots.id }] } },
    ]);
  });

  it('asks before discarding changes', async () => {
    await renderBuilder(OUTFIT_RECORDS);
    await pressCheckbox('Café shirt');

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});
