import { AppError } from '@fernday/domain';
import type { DocumentPickerResponse, keepLocalCopy } from '@react-native-documents/picker';
import { sumBy } from 'es-toolkit/math/sumBy';
import { v4 as createUuid } from 'uuid';

import type { DocumentPicker } from '@/platform/documentPicker';
import type { FileSystem } from '@/platform/fileSystem';
import type { PickedFile } from '@/platform/pickedFile';

import { getParentDirectory, toFilePath } from './filePaths';

export interface DocumentLibraries {
  /** Returns no documents when cancelled. */
  pickDocuments(): Promise<DocumentPickerResponse[]>;
  keepLocalCopy: typeof keepLocalCopy;
  classifyWriteError(error: unknown): Promise<unknown>;
  fileSystem: FileSystem;
}

export function createDocumentPicker(libraries: DocumentLibraries): DocumentPicker {
  const { fileSystem } = libraries;

  /** On iOS the picker has made the copies already, and returns `file:` URIs. */
  async function assertCopiesFit(documents: DocumentPickerResponse[]): Promise<void> {
    const uncopiedDocuments = documents.filter(({ uri }) => !uri.startsWith('file:'));
    const byteCount = sumBy(uncopiedDocuments, ({ size }) => size ?? 0);
    const freeByteCount = await fileSystem.getFreeByteCount();
    if (byteCount > freeByteCount) {
      throw new AppError(
        'storage-full',
        `Cannot copy ${byteCount} bytes, ${freeByteCount} are free`,
      );
    }
  }

  async function copyDocument({ uri, name, size }: DocumentPickerResponse): Promise<PickedFile> {
    const fileName = `${createUuid()}.zip`;
    const [copy] = await libraries.keepLocalCopy({
      files: [{ uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      const message = `Cannot copy "${uri}": ${copy.copyError}`;
      // Android refuses to copy an empty file.
      throw size === 0
        ? new AppError('archive-truncated', message)
        : await libraries.classifyWriteError(new AppError('import-file-missing', message));
    }
    // The library creates a directory for each copy, which would outlast the file.
    const copyPath = toFilePath(copy.localUri);
    const path = `${fileSystem.cacheDirectory}/${fileName}`;
    await fileSystem.moveFile(copyPath, path);
    await fileSystem.removePath(getParentDirectory(copyPath));
    return { path, name: name ?? fileName };
  }

  return {
    async pickArchives() {
      const documents = await libraries.pickDocuments();
      await assertCopiesFit(documents);
      const files: PickedFile[] = [];
      try {
        for (const document of documents) {
          files.push(await copyDocument(document));
        }
        return files;
      } catch (error) {
        await Promise.all(files.map(({ path }) => fileSystem.removePath(path)));
        throw error;
      }
    },
  };
}
