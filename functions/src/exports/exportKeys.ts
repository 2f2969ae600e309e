import { randomUUID } from 'node:crypto';

export const EXPORT_KEY_PREFIX = 'exports/';

export function createExportKey(userId: string): string {
  return `${EXPORT_KEY_PREFIX}${userId}/${randomUUID()}.zip`;
}

export function getExportOwnerId(key: string): string {
  return key.slice(EXPORT_KEY_PREFIX.length, key.lastIndexOf('/'));
}
