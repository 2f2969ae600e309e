import type { View } from 'react-native';

import { createTestServices } from '@/testing/createTestServices';

import { getRecapPeriod } from './recapPeriod';
import { sharePoster } from './sharePoster';

const POSTER_VIEW = {} as View;
const WEEK = getRecapPeriod('week', '2027-03-05', 1);

describe('sharePoster', () => {
  it('removes the temporary file after sharing', async () => {
    const services = createTestServices();

    await sharePoster(services, POSTER_VIEW, WEEK, 'post');

    expect(services.fileSystem.files.size).toBe(0);
  });

  it('removes the temporary file when the share sheet fails', async () => {
    const services = createTestServices();
    services.shareSheet.shareFile.mockRejectedValue(new Error('No app accepts the file'));

    await expect(sharePoster(services, POSTER_VIEW, WEEK, 'post')).rejects.toThrow(
      'No app accepts',
    );

    expect(services.fileSystem.files.size).toBe(0);
  });
});
