import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';

const SETTINGS_URL = 'hemline://settings';

it('opens the screen of the notification that launched the app', async () => {
  await renderApp({
    arrange: ({ services }) => {
      jest.mocked(services.notifications.addTapListener).mockImplementationOnce((listener) => {
        listener(SETTINGS_URL);
        return () => {};
      });
    },
  });

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

it('opens the screen of a notification that is tapped while the app runs', async () => {
  const { services } = await renderApp();

  await act(async () => jest.mocked(services.notifications.addTapListener).mock.lastCall?.[0](SETTINGS_URL));

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
