import { AppError, BYTES_PER_MB } from '@fernday/domain';
import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

import { type Archive, type ArchiveFile, readExtractedFiles } from './archive';
import type { ReadContext, ReaderServices } from './readContext';
import type { SkippedEntry } from './sourceTypes';

/** Ten years of 17 KB a day. A manifest is parsed in one piece, so it must fit in a phone's memory. */
export const MAX_MANIFEST_BYTES = 64 * BYTES_PER_MB;

/** A JSON file of an archive. */
export interface Manifest extends ArchiveFile {
  /** Undefined when the file is corrupt or is not JSON. */
  json: unknown;
}

/** An entry of a manifest, before validation. */
export interface RawEntry {
  manifest: Manifest;
  value: unknown;
}

/** Parses an ISO 8601 instant, also with a space for `T` or an offset such as `+0100`, to epoch ms. */
export const instantSchema = z
  .string()
  .transform(text => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform(Date.parse);

/** Returns a schema that parses a missing or invalid value to null, so that its entry stays valid. */
export function createFallbackSchema<Output>(schema: z.ZodType<Output>): z.ZodType<Output | null> {
  return schema.nullable().default(null).catch(null);
}

/** Returns the field `name` of a JSON `value` of any type. */
export function getField(value: unknown, name: string): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, name) : undefined;
}

/** Returns whether `value` is an array that is empty, or in which an entry has `fieldName`. */
export function isEntryList(value: unknown, fieldName: string): boolean {
  return (
    Array.isArray(value) &&
    (value.length === 0 || value.some(entry => getField(entry, fieldName) !== undefined))
  );
}

export function listRawEntries(manifest: Manifest, values: unknown): RawEntry[] {
  return Array.isArray(values) ? values.map(value => ({ manifest, value })) : [];
}

/** Reports an entry that its schema refused. Schemas require only a date, so an object is `undated`. */
export function skipInvalidEntry({ manifest, value }: RawEntry): SkippedEntry {
  const isObject = typeof value === 'object' && value !== null;
  return { path: manifest.path, localDate: null, reason: isObject ? 'undated' : 'unreadable' };
}

async function readJson(
  { fileSystem }: ReaderServices,
  path: string,
  declaredByteCount: number,
): Promise<unknown> {
  // A corrupt index can understate the size that the limit was applied to.
  if ((await fileSystem.getByteCount(path)) !== declaredByteCount) {
    return undefined;
  }
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse((await fileSystem.readText(path)).trimStart());
  } catch {
    return undefined;
  }
}

export async function readManifests(
  context: ReadContext,
  archive: Archive,
  files: ArchiveFile[],
): Promise<Manifest[]> {
  const { services } = context;
  const locations = files.map(file => file.location);
  const byteCount = sumBy(locations, location => location.byteCount);
  if (byteCount > MAX_MANIFEST_BYTES) {
    throw new AppError('archive-too-large', `"${archive.path}" has ${byteCount} bytes of JSON`);
  }
  return readExtractedFiles(context, archive, locations, async paths => {
    const manifests: Manifest[] = [];
    for (const [index, file] of files.entries()) {
      const path = paths[index];
      const json = path ? await readJson(services, path, file.location.byteCount) : undefined;
      manifests.push({ ...file, json });
    }
    return manifests;
  });
}
