import type { View } from 'react-native';

export interface ViewCapture {
  /**
   * Renders `view` to a temporary PNG of the given pixel size and returns its path. The view needs
   * `collapsable={false}` and a background colour.
   */
  captureView(view: View, size: { widthPx: number; heightPx: number }): Promise<string>;
}
