import { Image } from 'expo-image';
import { createErrorResponse } from '../../test/createFakeApi';
import { createPersonPhoto, createTryOnJob } from '../../test/recordFactories';
import { startAppStores } from '../../test/startAppStores';

const PICKED_URI = 'file:///cache/picked.jpg';

const photo = createPersonPhoto();
const job = createTryOnJob({ itemIds: [], personImageKey: photo.imageKey });

afterEach(() => jest.restoreAllMocks());

async function startWithPreview() {
  const app = await startAppStores({ records: { personPhoto: [photo], tryOnJob: [job] } });
  await app.getUserStores().syncNow();
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  return { ...app, ...app.getUserStores(), clearDiskCache };
}

it('clears the disk image cache when a preview is discarded', async () => {
  const { recordActions, syncNow, clearDiskCache } = await startWithPreview();

  recordActions.deleteRecords('tryOnJob', [job.id]);
  await syncNow();

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

it('clears the disk image cache when another device deletes a person photo', async () => {
  const { api, syncNow, clearDiskCache } = await startWithPreview();

  api.deleteRecord('personPhoto', photo.id);
  await syncNow();

  expect(clearDiskCache).toHaveBeenCalledTimes(1);
});

it('keeps the disk image cache when a preview is added', async () => {
  const { api, syncNow, clearDiskCache } = await startWithPreview();

  api.putRecords({ tryOnJob: [createTryOnJob({ itemIds: [] })] });
  await syncNow();

  expect(clearDiskCache).not.toHaveBeenCalled();
});

it('deletes the picker’s copy of an uploaded person photo', async () => {
  const { tryOnStore, services } = await startWithPreview();

  await tryOnStore.getState().addPhoto(PICKED_URI);

  expect(services.photoFiles.deleteCachedFile).toHaveBeenCalledWith(PICKED_URI);
});

it('keeps the picker’s copy for Retry when the upload fails', async () => {
  const { api, tryOnStore, services } = await startWithPreview();
  api.handle('POST /media', () => createErrorResponse(503, 'service_unavailable'));

  await expect(tryOnStore.getState().addPhoto(PICKED_URI)).rejects.toMatchObject({ status: 503 });

  expect(services.photoFiles.deleteCachedFile).not.toHaveBeenCalled();
});
