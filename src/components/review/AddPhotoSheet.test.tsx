import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/interactions';
import { createItem } from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';

async function openAddSheet(): Promise<TestApp> {
  const app = await renderApp({ records: { item: [createItem()] } });
  await pressButton('Add items');
  return app;
}

async function waitForProcessingCards(cardCount: number): Promise<void> {
  await waitFor(() => expect(screen.getAllByText('Removing background…')).toHaveLength(cardCount));
}

it('takes another photo without leaving Review', async () => {
  const { services } = await openAddSheet();
  await pressButton('Camera');

  await pressButton('Take another');

  await waitForProcessingCards(2);
  expect(services.photoPicker.takePhoto).toHaveBeenCalledTimes(2);
});

it('falls back to the gallery when the camera is denied', async () => {
  const { services } = await openAddSheet();
  services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });

  await pressButton('Camera');

  await waitForProcessingCards(1);
  expect(screen.getByText('Camera access is off, so we opened your gallery.')).toBeOnTheScreen();
});

it('stays in the closet when the picker is canceled', async () => {
  const { services } = await openAddSheet();
  services.photoPicker.pickFromGallery.mockResolvedValue({ status: 'canceled' });

  await pressButton('Gallery');

  await waitFor(() => expect(services.photoPicker.pickFromGallery).toHaveBeenCalledWith(20));
  expect(screen.queryByRole('heading', { name: 'Review' })).toBeNull();
});

it('shows the scanning state for a full-body photo', async () => {
  await openAddSheet();

  await pressButton('Full-body photo');
  await pressButton('Take a photo');

  expect(await screen.findByText('Finding your garments…')).toBeOnTheScreen();
});

it('shows a banner in the closet for a photo added offline', async () => {
  const app = await openAddSheet();
  app.setOnline(false);
  await pressButton('Gallery');

  await pressButton('Back');

  expect(await screen.findByText('1 photo is waiting for a connection')).toBeOnTheScreen();
});
