import { AppError } from '@fernday/domain';
import { z } from 'zod';

import type { Services } from '@/lib/services';

/** How one kind of record is stored. Its current version is `migrations.length + 1`. */
export interface RecordFormat<Value> {
  /** Parses the current version. It must not derive from a server schema, which changes separately. */
  schema: z.ZodType<Value>;
  /** `migrations[0]` converts a value of version 1 to version 2, and so on. */
  migrations: ((value: unknown) => unknown)[];
}

const envelopeSchema = z.object({ formatVersion: z.int().min(1), value: z.unknown() });

function getCurrentVersion(format: RecordFormat<unknown>): number {
  return format.migrations.length + 1;
}

export function serializeRecord<Value>(format: RecordFormat<Value>, value: Value): string {
  return JSON.stringify({ formatVersion: getCurrentVersion(format), value });
}

/** Migrates `json` to the current version of `format`. Throws when it is corrupt or newer. */
export function parseRecord<Value>(format: RecordFormat<Value>, json: string): Value {
  const { formatVersion, value } = envelopeSchema.parse(JSON.parse(json));
  const currentVersion = getCurrentVersion(format);
  if (formatVersion > currentVersion) {
    throw new RangeError(
      `formatVersion must be at most ${currentVersion}, received ${formatVersion}`,
    );
  }
  const migratedValue = format.migrations
    .slice(formatVersion - 1)
    .reduce((olderValue, migrateValue) => migrateValue(olderValue), value);
  return format.schema.parse(migratedValue);
}

/** Returns null when the record at `key` is missing or corrupt. Rejects when storage fails. */
export async function readRecord<Value>(
  { storage, logger }: Pick<Services, 'storage' | 'logger'>,
  key: string,
  format: RecordFormat<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  try {
    return json === null ? null : parseRecord(format, json);
  } catch (error) {
    logger.warn(`The stored record with key "${key}" is corrupt`, error);
    return null;
  }
}

/** Reads a record that the server or a default can replace, so a storage failure returns null. */
export function readReplaceableRecord<Value>(
  services: Pick<Services, 'storage' | 'logger'>,
  key: string,
  format: RecordFormat<Value>,
): Promise<Value | null> {
  return readRecord(services, key, format).catch(error => {
    services.logger.warn(`The stored record with key "${key}" is unreadable`, error);
    return null;
  });
}

export function writeRecord<Value>(
  { storage }: Pick<Services, 'storage'>,
  key: string,
  format: RecordFormat<Value>,
  value: Value,
): Promise<void> {
  return storage.setItem(key, serializeRecord(format, value)).catch(error => {
    // AsyncStorage has no error code for a full disk, the usual cause of a failed write.
    throw new AppError('storage-full', `Storing the record with key "${key}" failed: ${error}`);
  });
}
