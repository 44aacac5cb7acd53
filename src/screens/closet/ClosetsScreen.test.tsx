import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../test/interactions';
import { CLOSET_ID, createCloset, createItem } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';

const route = { name: 'Closets' } as const;
const cabin = createCloset({ name: 'Cabin', sortOrder: 1 });
const studio = createCloset({ name: 'Studio', sortOrder: 2 });
const closets = [createCloset({ id: CLOSET_ID }), cabin, studio];

it('creates a closet', async () => {
  await renderApp({ route });

  await pressButton('New closet');
  typeText('Closet name', 'Cabin');
  await pressButton('Create closet');

  expect(screen.getByText('Cabin')).toBeOnTheScreen();
});

it('refuses a blank name', async () => {
  await renderApp({ route });

  await pressButton('New closet');
  await pressButton('Create closet');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('renames a closet', async () => {
  await renderApp({ route });

  await pressButton('Actions for My Closet');
  await pressButton('Rename');
  typeText('Closet name', 'Home');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Actions for Home' })).toBeOnTheScreen();
});

it('moves a closet up', async () => {
  await renderApp({ records: { closet: closets }, route });

  await pressButton('Move Studio up');

  expect(screen.getAllByText(/^(Cabin|Studio)$/).map((text) => text.props.children)).toEqual([
    'Studio',
    'Cabin',
  ]);
});

it('does not delete the last closet', async () => {
  await renderApp({ route });

  await pressButton('Actions for My Closet');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

it('moves a closet’s items to the chosen closet before deleting it', async () => {
  const item = createItem({ closetId: cabin.id, status: 'archived' });
  const { api, syncNow } = await renderApp({ records: { closet: closets, item: [item] }, route });

  await pressButton('Actions for Cabin');
  await pressButton('Delete');
  await pressButton('Studio');
  await syncNow();

  expect(api.getRecords('item')).toMatchObject([{ closetId: studio.id }]);
});
