import type { SharedFile, ShareResult } from './shareSheet';

export interface PhotoLibrary {
  /** Adds the photo or video `file`. Resolves with `denied` when the user refuses the permission. */
  saveMedia(file: SharedFile): Promise<ShareResult | 'denied'>;
}
