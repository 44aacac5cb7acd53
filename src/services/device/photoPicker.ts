import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PickResult } from './deviceServices';

// Android rejects with these on a device without a camera app, and on Android 9 without storage permission.
const CAMERA_UNAVAILABLE_CODES: unknown[] = [
  'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT',
  'ERR_USER_REJECTED_PERMISSIONS',
];

// At quality 1 the picker copies each file instead of decoding and compressing it.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function toPickResult(result: ImagePicker.ImagePickerResult): PickResult {
  return result.canceled
    ? { status: 'canceled' }
    : { status: 'picked', uris: result.assets.map((asset) => asset.uri) };
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }
    try {
      return toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      if (error instanceof Error && 'code' in error && CAMERA_UNAVAILABLE_CODES.includes(error.code)) {
        return { status: 'denied' };
      }
      throw error;
    }
  },

  async pickFromGallery(selectionLimit) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      selectionLimit,
    });
    return toPickResult(result);
  },

  async getPendingPhotoUris() {
    const result = await ImagePicker.getPendingResultAsync();
    const assets = result && 'assets' in result ? result.assets : null;
    return assets?.map((asset) => asset.uri) ?? [];
  },
};
