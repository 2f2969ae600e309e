import type { View } from 'react-native';

import type { Services } from '@/lib/services';

import { getPosterFileSize, type PosterShape } from './posterLayout';
import { getPeriodKey, type RecapPeriod } from './recapPeriod';

/** Renders `posterView` to a temporary PNG, opens the share sheet with it and removes the file. */
export async function sharePoster(
  {
    fileSystem,
    shareSheet,
    viewCapture,
  }: Pick<Services, 'fileSystem' | 'shareSheet' | 'viewCapture'>,
  posterView: View,
  period: RecapPeriod,
  shape: PosterShape,
): Promise<void> {
  const path = await viewCapture.captureView(posterView, getPosterFileSize(shape));
  try {
    const fileName = `fernday-${getPeriodKey(period)}.png`;
    await shareSheet.shareFile({ path, fileName, contentType: 'image/png' });
  } finally {
    await fileSystem.removePath(path);
  }
}
