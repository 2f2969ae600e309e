import { getLocalTime, isValidTimeZone, type Moment } from '@fernday/domain';
import { formatLocalTime } from '@fernday/strings';

import { useTimeZone } from '@/hooks/device/useClock';
import { useIs24HourClock } from '@/hooks/device/useLocale';

/** Formats `capturedAt` as a time of day in the moment's `timeZone`. */
export function useCaptureTime({
  capturedAt,
  timeZone,
}: Pick<Moment, 'capturedAt' | 'timeZone'>): string {
  const is24Hour = useIs24HourClock();
  const phoneTimeZone = useTimeZone();
  // The capturing phone can have a time zone that this phone's zone data lacks.
  const knownTimeZone = isValidTimeZone(timeZone) ? timeZone : phoneTimeZone;
  return formatLocalTime(getLocalTime(new Date(capturedAt), knownTimeZone), is24Hour);
}
