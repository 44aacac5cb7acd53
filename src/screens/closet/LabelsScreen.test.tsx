import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../test/interactions';
import { createLabel } from '../../../test/recordFactories';
import { renderApp } from '../../../test/renderApp';

const options = {
  records: { label: [createLabel({ name: 'Travel' }), createLabel({ name: 'Work' })] },
  route: { name: 'Labels' } as const,
};

it('renames a label', async () => {
  await renderApp(options);

  await pressButton('Rename Travel');
  typeText('Label name', 'Trips');
  await pressButton('Save');

  expect(screen.getByText('Trips')).toBeOnTheScreen();
});

it('refuses the name of another label', async () => {
  await renderApp(options);

  await pressButton('Rename Travel');
  typeText('Label name', 'work ');
  await pressButton('Save');

  expect(screen.getByText('You already have a label with that name.')).toBeOnTheScreen();
});

it('deletes a label', async () => {
  await renderApp(options);

  await pressButton('Delete Travel');

  expect(screen.queryByText('Travel')).toBeNull();
});
