import type { FileSystem } from './fileSystem';

/** Holds a copy of the last shared file, which its receiver may read after the sheet has closed. */
export function getShareDirectory({ cacheDirectory }: FileSystem): string {
  return `${cacheDirectory}/share`;
}
