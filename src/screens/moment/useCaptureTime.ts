import { getLocalTime, isValidTimeZone, type Moment } from '@fernday/domain';
import { formatLocalTime } from '@fernday/strings';

import { useTimeZone } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';

/** Returns the time of day at which the moment was captured, on its owner's clock. */
export function useCaptureTime({ capturedAt, timeZone }: Moment): string {
  const { locale } = useServices();
  const phoneTimeZone = useTimeZone();
  // A friend's phone can have a time zone that this phone's zone data lacks.
  const knownTimeZone = isValidTimeZone(timeZone) ? timeZone : phoneTimeZone;
  return formatLocalTime(
    getLocalTime(new Date(capturedAt), knownTimeZone),
    locale.uses24HourClock(),
  );
}
