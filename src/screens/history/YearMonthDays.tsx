import { listMonthDates, type MonthKey } from '@fernday/domain';
import type { LimitFunction } from 'p-limit';
import type { ReactNode } from 'react';

import { useHistoryBounds } from '@/hooks/journal/useHistoryBounds';
import { useMediaUris } from '@/hooks/media/useMediaUris';
import { getEmptyDayStatus } from '@/lib/calendar/emptyDayStatus';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { EmptyYearDay, FilledYearDay, type YearMode } from './YearDay';

interface YearMonthDaysProps {
  monthKey: MonthKey;
  entries: readonly JournalEntry[];
  mode: YearMode;
  enqueueLoad: LimitFunction;
}

export function YearMonthDays({
  monthKey,
  entries,
  mode,
  enqueueLoad,
}: YearMonthDaysProps): ReactNode {
  const bounds = useHistoryBounds();
  const thumbKeys = mode === 'photos' ? entries.map(entry => entry.thumbKey) : [];
  const urisByKey = useMediaUris(thumbKeys, enqueueLoad);
  return listMonthDates(monthKey).map(localDate => {
    const entry = entries.find(monthEntry => monthEntry.localDate === localDate);
    return entry ? (
      <FilledYearDay
        key={localDate}
        entry={entry}
        today={bounds.today}
        mode={mode}
        thumbnailUri={urisByKey[entry.thumbKey]}
      />
    ) : (
      <EmptyYearDay key={localDate} status={getEmptyDayStatus(localDate, bounds)} bounds={bounds} />
    );
  });
}
