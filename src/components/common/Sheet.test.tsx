import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../test/interactions';
import { createItem } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';

it('hides the screen behind it from screen readers', async () => {
  await renderApp({ route: { name: 'Settings' } });

  await pressButton('Delete account');

  expect(screen.queryByRole('button', { name: 'Privacy' })).toBeNull();
});

it('returns the screen to screen readers when it closes', async () => {
  await renderApp({ route: { name: 'Settings' } });
  await pressButton('Delete account');

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Privacy' })).toBeOnTheScreen();
});

describe('two stacked sheets', () => {
  async function openLabelSheetOverBulkEdit(): Promise<void> {
    const items = [createItem({ status: 'review' }), createItem({ status: 'review' })];
    await renderApp({ records: { item: items }, route: { name: 'Review' } });
    await pressButton('Select items');
    await pressButton('Select all');
    await pressButton('Edit selected');
    await pressButton('New label');
  }

  it('hides the lower sheet from screen readers', async () => {
    await openLabelSheetOverBulkEdit();

    expect(screen.getByRole('button', { name: 'Add label' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  });

  it('returns only the lower sheet to screen readers when the upper one closes', async () => {
    await openLabelSheetOverBulkEdit();
    typeText('Label name', 'Travel');

    await pressButton('Add label');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save selected' })).toBeNull();
  });
});
