import { NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchive } from '@/platform/zipArchive';

import { replacePath } from './fileSystem';

export const zipArchive: ZipArchive = {
  extractArchive: (archivePath, outputDirectory) =>
    replacePath(outputDirectory, () => unzip(archivePath, outputDirectory)),

  // JPEG and MP4 data does not compress further.
  createArchive: (sourceDirectory, archivePath) =>
    replacePath(archivePath, () => zip(sourceDirectory, archivePath, NO_COMPRESSION)),
};
