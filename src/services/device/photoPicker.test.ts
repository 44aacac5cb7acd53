import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const nativePicker = jest.requireMock<Record<keyof typeof ImagePicker, jest.Mock>>('expo-image-picker');
const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///a.heic' }, { uri: 'file:///b.png' }] };

beforeEach(() => {
  jest.resetAllMocks();
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

it('reports a denied camera permission without opening the camera', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a device without a camera app as denied', async () => {
  const error = Object.assign(new Error('No activity'), { code: 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' });
  nativePicker.launchCameraAsync.mockRejectedValue(error);

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
});

it('rejects on any other camera error', async () => {
  nativePicker.launchCameraAsync.mockRejectedValue(new Error('Disk full'));

  await expect(photoPicker.takePhoto()).rejects.toThrow('Disk full');
});

it('reports a canceled picker', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickFromGallery(20)).toEqual({ status: 'canceled' });
});

it('returns the photos picked under a selection limit', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  const result = await photoPicker.pickFromGallery(20);

  expect(result).toEqual({ status: 'picked', uris: ['file:///a.heic', 'file:///b.png'] });
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 20 }),
  );
});

it('recovers the photos picked while Android had killed the app', async () => {
  nativePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

  expect(await photoPicker.getPendingPhotoUris()).toEqual(['file:///a.heic', 'file:///b.png']);
});

it.each([null, { code: 'ERR_FAILED_TO_PICK_MEDIA', message: 'Failed' }, { canceled: true, assets: null }])(
  'recovers no photos from the pending result %j',
  async (pendingResult) => {
    nativePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

    expect(await photoPicker.getPendingPhotoUris()).toEqual([]);
  },
);
