import {
  type CallableRequest,
  type CallableResponse,
  type ImportRecord,
  importRecordSchema,
  type SignedUpload,
} from '@fernday/domain';
import { doc } from 'firebase/firestore';

import type { FileSystem } from '@/platform/fileSystem';
import type { FileTransfer } from '@/platform/fileTransfer';
import type { Unsubscribe } from '@/platform/subscription';

import { callFunction } from './callFunction';
import type { FirebaseClients } from './firebaseClients';
import { requireByteCount, sendSignedUpload } from './signedUpload';
import { observeDocument, type Observer } from './snapshotObserver';

/** A batch of days is signed, uploaded and then imported. Each step is safe to repeat. */
export interface ImportRepository {
  /** The URLs are valid for an hour. Signing a day again with its `captureId` keeps its uploads. */
  createUploadUrls(
    request: CallableRequest<'createImportUploadUrls'>,
  ): Promise<CallableResponse<'createImportUploadUrls'>>;
  /** Uploads the file at `path`. Keys are immutable, so an existing key counts as uploaded. */
  uploadFile(upload: SignedUpload, path: string, signal?: AbortSignal): Promise<void>;
  /**
   * Rejects with `media-missing`, and saves nothing, when a new day lacks a file. The server removes
   * the uploads of a day that is not imported within two hours of its last signing.
   */
  importDays(request: CallableRequest<'importDays'>): Promise<CallableResponse<'importDays'>>;
  undoImport(): Promise<CallableResponse<'undoImport'>>;
  /** Reports null until the account's first imported day or undo. */
  subscribeToRecord(userId: string, observer: Observer<ImportRecord | null>): Unsubscribe;
}

export function createImportRepository(
  { firestore, functions }: FirebaseClients,
  { fileSystem, fileTransfer }: { fileSystem: FileSystem; fileTransfer: FileTransfer },
): ImportRepository {
  return {
    createUploadUrls: request => callFunction(functions, 'createImportUploadUrls', request),

    async uploadFile(upload, path, signal) {
      await requireByteCount(fileSystem, path);
      await sendSignedUpload(fileTransfer, upload, path, signal);
    },

    importDays: request => callFunction(functions, 'importDays', request),

    undoImport: () => callFunction(functions, 'undoImport', {}),

    subscribeToRecord: (userId, observer) =>
      observeDocument(doc(firestore, 'imports', userId), importRecordSchema, observer),
  };
}
