import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { Gallery } from './deviceServices';

const IS_WRITE_ONLY = true;

export const gallery: Gallery = {
  async saveImage(uri) {
    const permission = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    if (!permission.granted) {
      return 'denied';
    }
    await Asset.create(uri);
    return 'saved';
  },
};
