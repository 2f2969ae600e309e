import { type LocalDate, SECOND_MS } from '@fernday/domain';
import { union } from 'es-toolkit/array/union';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useJournalValue } from '@/hooks/journal/useJournal';
import type { PendingDay } from '@/lib/journal/journalTypes';

const SLOW_REQUEST_THRESHOLD_MS = 2 * SECOND_MS;

function isSending({ syncStatus }: PendingDay): boolean {
  return syncStatus.kind === 'saving' || syncStatus.kind === 'uploading';
}

function hidesContent({ kind, audienceStatus }: PendingDay): boolean {
  return kind === 'deletion' || audienceStatus.kind === 'narrowing';
}

/**
 * Returns the pending days apart from those of an ordinary save, whose notice would only flash. A
 * day is delayed once it has had to wait, or when its deletion or narrowing is slow. It then stays
 * delayed until it is saved, so that its notice does not disappear during each retry.
 */
export function useDelayedDays(): PendingDay[] {
  const { clock } = useServices();
  const pendingDays = useJournalValue(state => state.pendingDays);
  const [delayedDates, setDelayedDates] = useState<LocalDate[]>([]);
  const delayedDays = pendingDays.filter(
    day => !isSending(day) || delayedDates.includes(day.localDate),
  );
  const currentDates = delayedDays.map(day => day.localDate);
  if (!isEqual(currentDates, delayedDates)) {
    setDelayedDates(currentDates);
  }

  useEffect(() => {
    const slowDates = pendingDays
      .filter(day => isSending(day) && hidesContent(day))
      .map(day => day.localDate);
    if (slowDates.length > 0) {
      return clock.setTimer(
        () => setDelayedDates(dates => union(dates, slowDates)),
        SLOW_REQUEST_THRESHOLD_MS,
      );
    }
  }, [clock, pendingDays]);

  return delayedDays;
}

export function useDelayedDay(localDate: LocalDate): PendingDay | undefined {
  return useDelayedDays().find(day => day.localDate === localDate);
}
