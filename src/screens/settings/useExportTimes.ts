import { getLocalDate, getLocalTime, type ReadyExportJob } from '@fernday/domain';
import { exportStrings, formatLocalTime } from '@fernday/strings';

import { useTimeContext } from '@/components/notices/useTimeContext';

/** Formats the times of `job` as "13:00 today". */
export function useExportTimes(job: ReadyExportJob): { creationTime: string; expiryTime: string } {
  const { is24Hour, timeZone, today } = useTimeContext();

  function formatTime(timeMs: number): string {
    const instant = new Date(timeMs);
    const time = formatLocalTime(getLocalTime(instant, timeZone), is24Hour);
    return exportStrings.formatTime(time, getLocalDate(instant, timeZone), today);
  }

  return { creationTime: formatTime(job.createdAt), expiryTime: formatTime(job.expiresAt) };
}
