import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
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
