import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/platform/viewCapture';

import { writeTemporaryFile } from './fileSystem';

export const viewCapture: ViewCapture = {
  async captureView(view, { widthPx, heightPx }) {
    // The library takes points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const base64 = await captureRef(view, {
      format: 'png',
      width: widthPx / pixelsPerUnit,
      height: heightPx / pixelsPerUnit,
      // With "tmpfile", Android may write to external storage, which other apps can read.
      result: 'base64',
    });
    return writeTemporaryFile(base64, 'png');
  },
};
