import type { ArchiveTexts } from '../../runTypes';
import { resolveInTask } from '../eventLoop';
import { createAsyncMethod, createModule } from './createStub';
import { createFile, getFileByteCount } from './storageModules';

let archiveTexts: ArchiveTexts = {};

export function setArchive(texts: ArchiveTexts): void {
  archiveTexts = texts;
}

/** The document picker and the ZIP library. Every archive has the files of `setArchive`. */
export const archiveModules = {
  RNDocumentPicker: createModule({
    pick: createAsyncMethod([{ uri: 'content://export', name: 'export.zip', size: 1 }]),
  }),
  RNZipArchive: createModule({
    listContents: () =>
      resolveInTask(
        Object.entries(archiveTexts).map(([path, text]) => ({
          path,
          size: getFileByteCount(text),
        })),
      ),
    unzip(_archivePath: string, outputDirectory: string, _charset: string, entryPaths: string[]) {
      entryPaths.forEach(path => createFile(`${outputDirectory}/${path}`, archiveTexts[path]));
      return resolveInTask(outputDirectory);
    },
  }),
};
