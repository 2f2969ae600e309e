import { type LocalDate, MIN_IMPORT_DATE } from '@fernday/domain';
import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { flatMapChunks, type ReadContext } from './readContext';
import { applyDayTexts, createSourceDay, getSkipIdentity } from './sourceDay';
import { type DatedCandidate, skipCandidate, type SourceItem } from './sourceItems';
import type { SkippedEntry, SourceContents } from './sourceTypes';

const DAYS_PER_TASK = 100;

function compareCaptureTimes(
  first: { capturedAt: number },
  second: { capturedAt: number },
): number {
  return first.capturedAt - second.capturedAt;
}

function groupDayItems(localDate: LocalDate, items: SourceItem[]): SourceContents {
  const datedCandidates = items.filter((item): item is DatedCandidate => 'candidate' in item);
  const skippedEntries = items.filter((item): item is SkippedEntry => 'reason' in item);
  const [textEntries, failedEntries] = partition(
    uniqBy(skippedEntries, getSkipIdentity),
    entry => entry.reason === 'no-media',
  );
  const candidates = datedCandidates.map(item => item.candidate).sort(compareCaptureTimes);
  const skippedTexts = compact(skippedEntries.map(entry => entry.text));
  const texts = [...candidates, ...skippedTexts].sort(compareCaptureTimes);

  if (candidates.length === 0) {
    // A day without any photo is listed once, whatever its number of entries.
    const dayEntries = failedEntries.length > 0 ? failedEntries : textEntries.slice(0, 1);
    const text = texts[0] && applyDayTexts(texts[0], texts);
    return { days: [], skippedEntries: dayEntries.map(entry => ({ ...entry, text })) };
  }
  if (localDate < MIN_IMPORT_DATE) {
    const earlyEntries = datedCandidates.map(item => skipCandidate(item, 'too-early'));
    return { days: [], skippedEntries: [...failedEntries, ...earlyEntries] };
  }
  return { days: [createSourceDay(localDate, candidates, texts)], skippedEntries: failedEntries };
}

/** Groups what the readers found by date. It is their last step, so it reports complete progress. */
export async function groupItems(
  context: ReadContext,
  items: SourceItem[],
): Promise<SourceContents> {
  const undatedEntries = items.filter((item): item is SkippedEntry => item.localDate === null);
  const itemsByDate = new Map<LocalDate, SourceItem[]>();
  for (const item of items) {
    if (item.localDate !== null) {
      const dayItems = itemsByDate.get(item.localDate) ?? [];
      dayItems.push(item);
      itemsByDate.set(item.localDate, dayItems);
    }
  }
  await context.services.clock.yieldToEventLoop();
  const groups = await flatMapChunks(
    { ...context, onProgress: () => context.onProgress(1) },
    [...itemsByDate.keys()].sort(),
    DAYS_PER_TASK,
    dates => dates.map(localDate => groupDayItems(localDate, itemsByDate.get(localDate) ?? [])),
  );
  return {
    days: groups.flatMap(group => group.days),
    skippedEntries: groups.flatMap(group => group.skippedEntries).concat(undatedEntries),
  };
}
