import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from './deviceServices';

export const viewCapture: ViewCapture = {
  async captureView(viewRef, { width, height }) {
    if (Platform.OS === 'android') {
      return captureRef(viewRef, { format: 'png', width, height });
    }
    // iOS takes the size in points and returns a path without a scheme.
    const scale = PixelRatio.get();
    const path = await captureRef(viewRef, { format: 'png', width: width / scale, height: height / scale });
    return `file://${path}`;
  },
};
