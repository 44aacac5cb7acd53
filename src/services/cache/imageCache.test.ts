import { waitFor } from '@testing-library/react-native';
import { createItem, createTryOnJob } from '../../../test/recordFactories';
import { startAppStores } from '../../../test/startAppStores';

const item = createItem({ cutoutImageKey: 'cutout' });

async function startWithDownloadedItem() {
  const app = await startAppStores({ records: { item: [item] } });
  await waitFor(() => expect(app.services.filePaths.size).toBe(2));
  return app;
}

it('downloads the thumbnail and then the full cutout', async () => {
  const { services } = await startWithDownloadedItem();

  expect(services.photoFiles.downloadFile.mock.calls.map(([{ url }]) => url)).toEqual([
    'https://hemline.test/media/cutout?size=thumbnail',
    'https://hemline.test/media/cutout?size=full',
  ]);
});

it('downloads three images at a time', async () => {
  const app = await startAppStores({
    records: { item: Array.from({ length: 10 }, () => createItem()) },
    arrange: ({ services }) =>
      services.photoFiles.downloadFile.mockImplementation(
        ({ signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
      ),
  });

  await app.getUserStores().syncNow();

  expect(app.services.photoFiles.downloadFile).toHaveBeenCalledTimes(3);
});

it('downloads nothing again after a restart', async () => {
  const app = await startWithDownloadedItem();
  app.stores.dispose();

  await (await startAppStores({ fakes: app })).getUserStores().syncNow();

  expect(app.services.photoFiles.downloadFile).toHaveBeenCalledTimes(2);
});

it('deletes the images of a deleted item', async () => {
  const app = await startWithDownloadedItem();
  app.api.deleteRecord('item', item.id);

  await app.getUserStores().syncNow();

  expect(app.services.filePaths.size).toBe(0);
});

it('deletes the downloaded copy of a discarded try-on preview', async () => {
  const job = createTryOnJob({ itemIds: [], resultImageKey: 'preview' });
  const app = await startAppStores({ records: { tryOnJob: [job] } });
  const { imageCache, recordActions, syncNow } = app.getUserStores();
  await syncNow();
  await imageCache.getLocalUri('preview');
  expect(app.services.filePaths.size).toBe(1);

  recordActions.deleteRecords('tryOnJob', [job.id]);
  await syncNow();

  expect(app.services.filePaths.size).toBe(0);
});

it('retries a failed download on reconnect', async () => {
  const app = await startAppStores({
    records: { item: [item] },
    arrange: ({ services }) =>
      services.photoFiles.downloadFile.mockRejectedValueOnce(new Error('Connection lost')),
  });
  await app.getUserStores().syncNow();

  app.setOnline(false);
  app.setOnline(true);

  await waitFor(() => expect(app.services.filePaths.size).toBe(2));
});
