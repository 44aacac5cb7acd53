import { screen, waitFor } from '@testing-library/react-native';
import { startOfTomorrow } from 'date-fns';
import { createErrorResponse, type FakeApi } from '../../../test/createFakeApi';
import { pressButton, pressCheckbox } from '../../../test/interactions';
import {
  createItem,
  createOutfit,
  createPersonPhoto,
  createTryOnJob,
  type RecordLists,
} from '../../../test/recordFactories';
import { renderApp, type TestApp } from '../../../test/renderApp';

type TryOnBody = { id: string; personImageKey: string; itemIds: string[] };

const RESETS_AT = startOfTomorrow().toISOString();
const shirt = createItem({ name: 'Blue shirt', category: 'top' });
const photo = createPersonPhoto();

function acceptTryOns(api: FakeApi): void {
  api.handle('GET /tryon/quota', () => ({ body: { remainingCount: 3, resetsAt: RESETS_AT } }));
  api.handle<TryOnBody>('POST /tryon', ({ body }) => {
    const job = createTryOnJob({ ...body, status: 'queued', resultImageKey: null });
    api.putRecords({ tryOnJob: [job] });
    return { status: 202, body: job };
  });
}

async function openTryOn(records: RecordLists = {}, itemIds = [shirt.id]): Promise<TestApp> {
  const app = await renderApp({
    records: { item: [shirt], personPhoto: [photo], ...records },
    route: { name: 'TryOn', params: { itemIds } },
    arrange: ({ api }) => acceptTryOns(api),
  });
  await screen.findByText(/left today/);
  return app;
}

function getTryOnBodies(api: FakeApi): unknown[] {
  return api.requests.filter(({ route }) => route === 'POST /tryon').map(({ body }) => body);
}

it('shows how many tries are left', async () => {
  await openTryOn();

  expect(await screen.findByText('3 tries left today')).toBeOnTheScreen();
});

it('disables Generate until there is a photo', async () => {
  await openTryOn({ personPhoto: [] });

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

it('disables Generate while offline, and says why', async () => {
  const { setOnline } = await openTryOn();

  await setOnline(false);

  expect(screen.getByText('Try-on needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

it('sends the photo and the picked items, then shows progress', async () => {
  const { api } = await openTryOn({}, []);
  await pressButton(/What to wear/);
  await pressButton('Pick items');
  await pressCheckbox('Blue shirt');
  await pressButton(/^Done/);

  await pressButton('Generate');

  expect(await screen.findByRole('progressbar', { name: 'Preview progress' })).toBeOnTheScreen();
  expect(getTryOnBodies(api)).toMatchObject([{ personImageKey: photo.imageKey, itemIds: [shirt.id] }]);
});

it('takes the four main items of a larger outfit', async () => {
  const categories = ['accessory', 'top', 'bottom', 'outerwear', 'shoes'] as const;
  const items = categories.map((category) => createItem({ category }));
  const outfit = createOutfit({ name: 'Office', itemIds: items.map(({ id }) => id) });
  const { api } = await openTryOn({ item: items, outfit: [outfit] }, []);
  await pressButton(/What to wear/);
  await pressButton('Use an outfit');
  await pressButton('Office');

  await pressButton('Generate');

  await screen.findByRole('progressbar');
  expect(getTryOnBodies(api)).toMatchObject([{ itemIds: outfit.itemIds.slice(1) }]);
});

it('explains the daily limit and when it resets', async () => {
  const { api } = await openTryOn();
  api.handle('POST /tryon', () => createErrorResponse(429, 'try_on_limit_reached', RESETS_AT));

  await pressButton('Generate');

  expect(await screen.findByText(/today’s 5 try-ons\. The limit resets at midnight/)).toBeOnTheScreen();
});

it('retries a failed request under the same id, so that it counts once', async () => {
  const { api } = await openTryOn();
  const removeOutage = api.handle('POST /tryon', () => createErrorResponse(503, 'service_unavailable'));
  await pressButton('Generate');
  await screen.findByRole('button', { name: 'Retry' });
  removeOutage();

  await pressButton('Retry');

  await screen.findByRole('progressbar');
  const [firstBody, secondBody] = getTryOnBodies(api);
  expect(secondBody).toEqual(firstBody);
});

it('shows a job that was started earlier as in progress', async () => {
  const job = createTryOnJob({ itemIds: [shirt.id], status: 'running', resultImageKey: null });

  await openTryOn({ tryOnJob: [job] });

  expect(screen.getByRole('button', { name: 'Your preview is in progress' })).toBeOnTheScreen();
});

it('falls back to the gallery when the camera is denied, and keeps the photo', async () => {
  const { api, services } = await openTryOn({ personPhoto: [] });
  services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });
  await pressButton(/Your photo/);

  await pressButton('Take a photo');

  await waitFor(() => expect(api.getRecords('personPhoto')).toHaveLength(1));
  expect(api.requests.find(({ route }) => route === 'POST /media')?.body).toMatchObject({
    mediaType: 'person',
  });
});

it('deletes a photo together with the previews made from it', async () => {
  const job = createTryOnJob({ itemIds: [shirt.id], personImageKey: photo.imageKey });
  const { api, syncNow } = await openTryOn({ tryOnJob: [job] });
  await pressButton(/Your photo/);
  await pressButton('Delete photo 1');

  await pressButton('Delete photo');
  await syncNow();

  expect([...api.getRecords('personPhoto'), ...api.getRecords('tryOnJob')]).toEqual([]);
});
