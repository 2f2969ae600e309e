import type { SaveResult, SharedFile } from './shareSheet';

export interface PhotoLibrary {
  /** Adds the photo or video `file`. Resolves with `denied` when the user refuses the permission. */
  saveMedia(file: SharedFile): Promise<SaveResult | 'denied'>;
}
