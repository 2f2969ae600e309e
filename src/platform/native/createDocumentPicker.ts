import { AppError, getErrorReason } from '@fernday/domain';
import type { DocumentPickerOptions, DocumentPickerResponse } from '@react-native-documents/picker';
import { sumBy } from 'es-toolkit/math/sumBy';
import pLimit from 'p-limit';
import { v4 as createUuid } from 'uuid';

import type { DocumentPicker } from '@/platform/documentPicker';
import type { FileSystem } from '@/platform/fileSystem';
import type { ImagePicker } from '@/platform/imagePicker';
import type { PickedFile } from '@/platform/pickedFile';

import { toFilePath } from './filePaths';

/** Providers give a ZIP file various MIME types, so a type filter would disable valid files. */
const ARCHIVE_OPTIONS: DocumentPickerOptions = { allowMultiSelection: true };

/** In the default mode Android redirects these types to the photo picker. */
const ANDROID_MEDIA_OPTIONS: DocumentPickerOptions = {
  allowMultiSelection: true,
  mode: 'open',
  type: ['image/*', 'video/*'],
};

/** iOS copies a selection to `tmp/<bundle id>-Inbox`, and returns `file:` URIs. */
const INBOX_SUFFIX = '-Inbox';

export interface DocumentLibraries {
  /** Returns no documents when cancelled. */
  pickDocuments(options: DocumentPickerOptions): Promise<DocumentPickerResponse[]>;
  /** Rejects with the reason `storage-full` when the disk is full. */
  copyContentUri(uri: string, destinationPath: string): Promise<void>;
  listTemporaryPaths(): Promise<string[]>;
  fileSystem: FileSystem;
}

interface NativeDocumentPicker extends DocumentPicker {
  pickAndroidMedia: ImagePicker['pickMedia'];
}

type DocumentCopier = (document: DocumentPickerResponse, path: string) => Promise<void>;

function isInboxCopy({ uri }: DocumentPickerResponse): boolean {
  return uri.startsWith('file:');
}

/** A cloud provider's file name can lack an extension, for which the MIME subtype is used. */
function getDocumentExtension({ name, type }: DocumentPickerResponse): string {
  const match = name?.match(/\.(\w+)$/) ?? type?.match(/\/(\w+)$/);
  return match ? `.${match[1]}` : '';
}

export function createDocumentPicker(libraries: DocumentLibraries): NativeDocumentPicker {
  const { fileSystem } = libraries;
  const outputDirectory = `${fileSystem.cacheDirectory}/picked-documents`;
  // On Android the library rejects a pick while it reads the metadata of the previous selection.
  const enqueuePick = pLimit(1);

  async function assertCopiesFit(documents: DocumentPickerResponse[]): Promise<void> {
    const uncopiedDocuments = documents.filter(document => !isInboxCopy(document));
    const byteCount = sumBy(uncopiedDocuments, ({ size }) => size ?? 0);
    const freeByteCount = await fileSystem.getFreeByteCount();
    if (byteCount > freeByteCount) {
      throw new AppError(
        'storage-full',
        `Cannot copy ${byteCount} bytes, ${freeByteCount} are free`,
      );
    }
  }

  /** The library's `keepLocalCopy` would leave a failed copy at a path that it does not report. */
  async function copyDocument(document: DocumentPickerResponse, path: string): Promise<void> {
    const { uri } = document;
    try {
      await (isInboxCopy(document)
        ? fileSystem.moveFile(toFilePath(uri), path)
        : libraries.copyContentUri(uri, path));
    } catch (error) {
      throw getErrorReason(error) === 'storage-full'
        ? error
        : new AppError('import-file-missing', `Cannot copy "${uri}": ${error}`);
    }
  }

  async function copyMediaDocument(document: DocumentPickerResponse, path: string): Promise<void> {
    try {
      await copyDocument(document, path);
    } catch (error) {
      if (getErrorReason(error) === 'storage-full') {
        throw error;
      }
      await fileSystem.writeText(path, '');
    }
  }

  /** Removes every copy of `documents` when `copyToPath` rejects or `signal` is aborted. */
  async function copyDocuments(
    documents: DocumentPickerResponse[],
    copyToPath: DocumentCopier,
    signal: AbortSignal,
  ): Promise<PickedFile[]> {
    const files: PickedFile[] = [];
    try {
      await assertCopiesFit(documents);
      for (const document of documents) {
        if (signal.aborted) {
          throw new Error(`Copying was aborted after ${files.length} of ${documents.length} files`);
        }
        const path = `${outputDirectory}/${createUuid()}${getDocumentExtension(document)}`;
        files.push({ path, name: document.name ?? '' });
        await copyToPath(document, path);
      }
      return files;
    } catch (error) {
      const inboxPaths = documents.filter(isInboxCopy).map(({ uri }) => toFilePath(uri));
      for (const path of [...inboxPaths, ...files.map(file => file.path)]) {
        await fileSystem.removePath(path);
      }
      throw error;
    }
  }

  function pickDocuments(
    options: DocumentPickerOptions,
    signal: AbortSignal,
  ): Promise<DocumentPickerResponse[]> {
    return enqueuePick(() => (signal.aborted ? [] : libraries.pickDocuments(options)));
  }

  return {
    async pickArchives(signal) {
      const documents = await pickDocuments(ARCHIVE_OPTIONS, signal);
      return copyDocuments(documents, copyDocument, signal);
    },

    async pickAndroidMedia(signal) {
      const documents = await pickDocuments(ANDROID_MEDIA_OPTIONS, signal);
      return copyDocuments(documents, copyMediaDocument, signal);
    },

    async removeTemporaryFiles() {
      const temporaryPaths = await libraries.listTemporaryPaths();
      const inboxDirectories = temporaryPaths.filter(path => path.endsWith(INBOX_SUFFIX));
      for (const directory of [outputDirectory, ...inboxDirectories]) {
        await fileSystem.removePath(directory);
      }
    },
  };
}
