import type { View } from 'react-native';

import type { Services } from '@/lib/services';

import { POSTER_FILE_SIZE } from './posterLayout';
import type { RecapPeriod } from './recapPeriod';

/** Renders `posterView` to a temporary PNG, opens the share sheet with it and removes the file. */
export async function sharePoster(
  {
    fileSystem,
    shareSheet,
    viewCapture,
  }: Pick<Services, 'fileSystem' | 'shareSheet' | 'viewCapture'>,
  posterView: View,
  { unit, startDate }: RecapPeriod,
): Promise<void> {
  const path = await viewCapture.captureView(posterView, POSTER_FILE_SIZE);
  try {
    const fileName = `fernday-${unit}-${startDate}.png`;
    await shareSheet.shareFile({ path, fileName, contentType: 'image/png' });
  } finally {
    await fileSystem.removePath(path);
  }
}
