import { AppError } from '@fernday/domain';
import { z } from 'zod';

import type { Services } from '@/platform/services';

/** Increase this, and add a migration to `parseRecord`, when a released record changes shape. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

export function serializeRecord(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Throws when `json` is not a record of the current format that matches `schema`. */
function parseRecord<Value>(json: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
}

/** Returns null for a missing or corrupt record, so that one bad record affects only itself. */
export async function readRecord<Value>(
  { storage, logger }: Pick<Services, 'storage' | 'logger'>,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  try {
    return json === null ? null : parseRecord(json, schema);
  } catch (error) {
    logger.warn(`The stored record with key "${key}" is corrupt`, error);
    return null;
  }
}

/** For a record that the server or a default can replace: a failed read also returns null. */
export function readReplaceableRecord<Value>(
  services: Pick<Services, 'storage' | 'logger'>,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return readRecord(services, key, schema).catch(error => {
    services.logger.warn(`The stored record with key "${key}" is unreadable`, error);
    return null;
  });
}

export function writeRecord(
  { storage }: Pick<Services, 'storage'>,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, serializeRecord(value)).catch(error => {
    // AsyncStorage has no error code for a full disk, which is why its writes fail in practice.
    throw new AppError('storage-full', `Storing the record with key "${key}" failed: ${error}`);
  });
}
