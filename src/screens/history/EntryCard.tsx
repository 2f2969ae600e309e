import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/device/useClock';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { formatDayLabel } from '@/lib/calendar/dayLabel';
import type { JournalEntry } from '@/lib/journal/journalTypes';

interface EntryCardProps {
  entry: JournalEntry;
  className?: string;
  children: ReactNode;
}

/** A card that opens `entry`. A screen reader reads it as the day followed by the whole note. */
export function EntryCard({ entry, className, children }: EntryCardProps): ReactNode {
  const openMoment = useOpenMoment();
  const dayLabel = formatDayLabel(entry, useToday());
  return (
    <Touchable
      aria-label={entry.note ? `${dayLabel}. ${entry.note}` : dayLabel}
      onPress={() => openMoment(entry)}
      className={clsx('rounded-3xl border border-border bg-card p-2', className)}
    >
      {children}
    </Touchable>
  );
}
