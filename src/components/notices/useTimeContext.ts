import { useNow, useTimeZone, useToday } from '@/hooks/device/useClock';
import { useIs24HourClock } from '@/hooks/device/useLocale';
import type { TimeContext } from '@/lib/notices/noticeText';

export function useTimeContext(): TimeContext {
  return {
    now: useNow(),
    today: useToday(),
    timeZone: useTimeZone(),
    is24Hour: useIs24HourClock(),
  };
}
