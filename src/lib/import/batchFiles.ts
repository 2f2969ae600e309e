import { AppError, MAX_DAYS_PER_IMPORT_REQUEST } from '@fernday/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { z } from 'zod';

import { parseRecord, type RecordFormat, serializeRecord } from '@/lib/storage/storedRecord';

import { getImportDirectories, type ImportContext } from './importContext';
import type { ImportReview } from './importTypes';
import type { ImportJob } from './jobFormat';

const plannedDaySchema = z.object({
  localDate: z.string(),
  source: z.enum(['photos', 'day-one', 'bereal', 'fernday']),
  location: z.object({
    fileName: z.string(),
    entryPath: z.string().nullable(),
    byteCount: z.number(),
  }),
  fileType: z.enum(['photo', 'video']),
  mediaType: z.enum(['photo', 'video']),
  capturedAt: z.number(),
  timeZone: z.string(),
  note: z.string().nullable(),
  mood: z.enum(['happy', 'calm', 'loved', 'tired', 'sad', 'stressed']).nullable(),
  coordinates: z.object({ lat: z.number(), lon: z.number() }).nullable(),
  weather: z.object({ tempC: z.number(), symbol: z.string(), fetchedAt: z.number() }).optional(),
  placeName: z.string().optional(),
  isHidden: z.boolean().optional(),
});

/** A date with the candidate that the user chose for it. */
export type PlannedDay = z.infer<typeof plannedDaySchema>;

const BATCH_FORMAT: RecordFormat<PlannedDay[]> = {
  schema: z.array(plannedDaySchema),
  migrations: [],
};

function getBatchPath(context: ImportContext, importId: string, batchIndex: number): string {
  return `${getImportDirectories(context, importId).batches}/${batchIndex}.json`;
}

/** Writes the days of `review` that are not skipped, newest first, and returns their new job. */
export async function writeBatches(
  context: ImportContext,
  importId: string,
  { days, choices }: ImportReview,
): Promise<ImportJob> {
  const includedDays = days.filter(({ localDate }) => choices[localDate] !== null).reverse();
  const batches = chunk(includedDays, MAX_DAYS_PER_IMPORT_REQUEST);
  for (const [batchIndex, batch] of batches.entries()) {
    const plannedDays = batch.map(({ localDate, candidates }) => {
      const candidate = candidates[choices[localDate] ?? 0];
      if (!candidate) {
        throw new RangeError(`${localDate} has no candidate at index ${choices[localDate]}`);
      }
      return { ...candidate, localDate };
    });
    await context.services.fileSystem.writeText(
      getBatchPath(context, importId, batchIndex),
      serializeRecord(BATCH_FORMAT, plannedDays),
    );
  }
  return {
    id: importId,
    isPaused: false,
    undoCount: null,
    permanentAt: 0,
    batchCount: batches.length,
    batchIndex: 0,
    batchProgress: {},
    totalDayCount: includedDays.length,
    lastDate: includedDays[0]?.localDate ?? null,
    savedDayCount: 0,
    refusedDayCount: 0,
    unreadableDates: [],
  };
}

/** Returns the days of the current batch of `job`. */
export async function readBatch(context: ImportContext, job: ImportJob): Promise<PlannedDay[]> {
  const path = getBatchPath(context, job.id, job.batchIndex);
  try {
    return parseRecord(BATCH_FORMAT, await context.services.fileSystem.readText(path));
  } catch (error) {
    throw new AppError('import-file-missing', `The batch at "${path}" is unreadable: ${error}`);
  }
}
