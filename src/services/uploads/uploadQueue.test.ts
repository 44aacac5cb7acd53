import AsyncStorage from '@react-native-async-storage/async-storage';
import { createErrorResponse } from '../../../test/createFakeApi';
import { CLOSET_ID } from '../../../test/recordFactories';
import { startAppStores, type TestStores } from '../../../test/startAppStores';
import { UPLOAD_STALL_TIMEOUT_MS } from './photoUpload';

const BACKOFF_ALLOWANCE_MS = 10_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const runQueue = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getUploads = (app: TestStores) => app.getUserStores().uploadQueue.store.getState().uploads;
const getItemIds = (app: TestStores) => app.api.getRecords('item').map((item) => item.id);

function addPhotos(app: TestStores, photoCount: number, closetId = CLOSET_ID): string[] {
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    step: 'picked' as const,
    uri: `file:///${index}.heic`,
  }));
  return app.getUserStores().uploadQueue.addPhotos(photos, { closetId, processingMode: 'single' });
}

async function startOfflineWithPhoto(): Promise<{ app: TestStores; itemIds: string[] }> {
  const app = await startAppStores();
  await runQueue();
  app.setOnline(false);
  const itemIds = addPhotos(app, 1);
  await runQueue();
  return { app, itemIds };
}

async function restartOnline(app: TestStores): Promise<void> {
  app.stores.dispose();
  app.api.isReachable = true;
  await startAppStores({ fakes: app });
  await runQueue();
}

it('creates an item per photo, in order, and deletes the local files', async () => {
  const app = await startAppStores();

  const itemIds = addPhotos(app, 3);
  await runQueue();

  expect(getItemIds(app)).toEqual(itemIds);
  expect([...app.services.filePaths]).toEqual([]);
});

it('resizes one photo at a time', async () => {
  const app = await startAppStores();
  app.services.photoFiles.preparePhoto.mockReturnValue(new Promise(() => {}));

  addPhotos(app, 20);
  await runQueue();

  expect(app.services.photoFiles.preparePhoto).toHaveBeenCalledTimes(1);
});

it('uploads on reconnect', async () => {
  const { app, itemIds } = await startOfflineWithPhoto();

  app.setOnline(true);
  await runQueue();

  expect(getItemIds(app)).toEqual(itemIds);
});

it('resumes after the app was killed', async () => {
  const { app, itemIds } = await startOfflineWithPhoto();

  await restartOnline(app);

  expect(getItemIds(app)).toEqual(itemIds);
});

it('stores no absolute path for a prepared photo', async () => {
  await startOfflineWithPhoto();

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(storedEntries)).not.toMatch('file://');
});

it('deletes the picker’s copy once the photo is resized', async () => {
  const { app } = await startOfflineWithPhoto();

  expect(app.services.photoFiles.deleteCachedFile).toHaveBeenCalledWith('file:///0.heic');
});

it('keeps the picker’s copy while the stored entry still names it', async () => {
  const app = await startAppStores();
  await runQueue();
  app.setOnline(false);
  app.services.photoFiles.preparePhoto.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 1));
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    return { path: 'resized.jpg', width: 1, height: 1 };
  });

  addPhotos(app, 1);
  await runQueue(1);

  expect(getUploads(app)).toMatchObject([{ photo: { step: 'prepared' } }]);
  expect(app.services.photoFiles.deleteCachedFile).not.toHaveBeenCalled();
});

it('repeats the same request after a 500, without uploading again', async () => {
  const app = await startAppStores();
  const removeHandler = app.api.handle('POST /items/:id/process', () =>
    createErrorResponse(500, 'internal_error'),
  );
  const [itemId] = addPhotos(app, 1);
  await runQueue();

  removeHandler();
  await runQueue(BACKOFF_ALLOWANCE_MS);

  const [first, second] = app.api.requests.filter(({ route }) => route === `POST /items/${itemId}/process`);
  expect(second?.body).toEqual(first?.body);
  expect(app.services.photoFiles.uploadFile).toHaveBeenCalledTimes(1);
});

it('sends the other photos while one keeps getting a 500', async () => {
  const app = await startAppStores();
  const [firstItemId, ...otherItemIds] = addPhotos(app, 3);
  app.api.handle(`POST /items/${firstItemId}/process`, () => createErrorResponse(500, 'internal_error'));

  await runQueue(BACKOFF_ALLOWANCE_MS);

  expect(getItemIds(app)).toEqual(otherItemIds);
});

it('fails an unreadable photo and sends the others', async () => {
  const app = await startAppStores();
  app.services.photoFiles.preparePhoto.mockRejectedValueOnce(new Error('Not an image'));

  const [firstItemId, ...otherItemIds] = addPhotos(app, 3);
  await runQueue();

  expect(getUploads(app)).toMatchObject([{ itemId: firstItemId, errorCode: 'unreadable_image' }]);
  expect(getItemIds(app)).toEqual(otherItemIds);
});

it('keeps a photo refused by the daily limit until the user retries', async () => {
  const app = await startAppStores();
  const removeHandler = app.api.handle('POST /media', () => createErrorResponse(429, 'upload_limit_reached'));
  const itemIds = addPhotos(app, 1);
  await runQueue();
  removeHandler();
  await runQueue(BACKOFF_ALLOWANCE_MS);
  expect(getItemIds(app)).toEqual([]);

  app.getUserStores().uploadQueue.retryUpload(getUploads(app)[0]?.id ?? '');
  await runQueue();

  expect(getItemIds(app)).toEqual(itemIds);
});

it('uploads the file again on retry when the server no longer has it', async () => {
  const app = await startAppStores();
  app.api.handle('POST /items/:id/process', () => createErrorResponse(404, 'not_found'));
  addPhotos(app, 1);
  await runQueue();

  app.getUserStores().uploadQueue.retryUpload(getUploads(app)[0]?.id ?? '');
  await runQueue();

  expect(app.services.photoFiles.uploadFile).toHaveBeenCalledTimes(2);
});

it('aborts and repeats an upload that makes no progress', async () => {
  const app = await startAppStores();
  app.services.photoFiles.uploadFile.mockImplementationOnce(
    ({ signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );

  const itemIds = addPhotos(app, 1);
  await runQueue(UPLOAD_STALL_TIMEOUT_MS + BACKOFF_ALLOWANCE_MS);

  expect(getItemIds(app)).toEqual(itemIds);
});

it('creates a closet made offline before the items in it', async () => {
  const { app } = await startOfflineWithPhoto();
  const closetId = app.getUserStores().recordActions.createRecord('closet', { name: 'Cabin', sortOrder: 1 });
  const [itemId] = addPhotos(app, 1, closetId);
  const removeHandler = app.api.handle('POST /sync', () => createErrorResponse(500, 'internal_error'));

  app.setOnline(true);
  await runQueue();
  expect(getItemIds(app)).not.toContain(itemId);
  removeHandler();
  await runQueue(BACKOFF_ALLOWANCE_MS);

  expect(getItemIds(app)).toContain(itemId);
});

it('drops the upload and its file when its card is discarded', async () => {
  const { app, itemIds } = await startOfflineWithPhoto();

  app.getUserStores().recordActions.deleteRecords('item', itemIds);
  await runQueue();

  expect(getUploads(app)).toEqual([]);
  expect([...app.services.filePaths]).toEqual([]);
});

it('keeps a photo through a 401 and sends it after the next sign-in', async () => {
  const app = await startAppStores();
  const removeHandler = app.api.handle('POST /media', () => createErrorResponse(401, 'unauthorized'));
  const itemIds = addPhotos(app, 1);
  await runQueue();
  removeHandler();

  await app.stores.sessionStore.actions.verifySignInToken('link');
  await runQueue();

  expect(getItemIds(app)).toEqual(itemIds);
});

it('recovers the batch and the pending photo when Android killed the app behind the camera', async () => {
  const { app } = await startOfflineWithPhoto();
  app.services.photoPicker.takePhoto.mockReturnValue(new Promise(() => {}));
  app.services.photoPicker.getPendingPhotoUris.mockResolvedValueOnce(['file:///pending.jpg']);
  const target = { closetId: CLOSET_ID, processingMode: 'full_body' } as const;
  void app.getUserStores().photoIntakeStore.actions.pickPhotos('camera', target);
  await runQueue();

  await restartOnline(app);

  expect(app.api.getRecords('item').map((item) => item.processingMode)).toEqual(['single', 'full_body']);
});
