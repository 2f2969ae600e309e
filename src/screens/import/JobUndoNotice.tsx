import { countUndoableDays } from '@fernday/domain';
import { importUndoStrings } from '@fernday/strings';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/device/useClock';
import { useImportRecord } from '@/hooks/import/useImportRecord';
import type { JobState } from '@/lib/import/importTypes';

import { UndoNotice } from './UndoNotice';

/** Offers Undo for the days that the server's record lists, or says why there are none. */
export function JobUndoNotice({ state }: { state: JobState }): ReactNode {
  const { record, error } = useImportRecord();
  const now = useNow();
  const undoableDayCount = countUndoableDays(record ?? null, now);
  const { permanentAt, savedDayCount } = state.progress;
  const isFinished = state.status === 'finished';

  if (undoableDayCount > 0) {
    return (
      <UndoNotice dayCount={undoableDayCount} hasPermanentDays={savedDayCount > undoableDayCount} />
    );
  }
  if (isFinished && savedDayCount === 0) {
    return null;
  }
  if (record === undefined && error && savedDayCount > 0) {
    return <Notice icon={Moon} iconColor="grey" {...importUndoStrings.unknown} />;
  }
  // The server has confirmed the job's days, but the listener has not delivered their record yet.
  if (now.getTime() < permanentAt) {
    return <UndoNotice dayCount={savedDayCount} />;
  }
  const text = isFinished ? importUndoStrings.permanent : importUndoStrings.rule;
  return <Notice icon={Moon} iconColor="purple" {...text} />;
}
