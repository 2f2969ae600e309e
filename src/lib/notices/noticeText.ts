import { getLocalDate, getLocalTime, type LocalDate } from '@fernday/domain';
import { formatDeadline, formatLocalTime } from '@fernday/strings';
import { compact } from 'es-toolkit/array/compact';

export interface NoticeText {
  title: string;
  body: string;
}

/** The phone's time and the settings with which it shows times. */
export interface TimeContext {
  now: Date;
  today: LocalDate;
  timeZone: string;
  is24Hour: boolean;
}

export function joinSentences(sentences: (string | false | null)[]): string {
  return compact(sentences).join(' ');
}

/** Formats `deadlineMs` on the phone's clock. After travel, a moment's seal is not at its midnight. */
export function formatLocalDeadline(
  deadlineMs: number,
  { today, timeZone, is24Hour }: TimeContext,
): string {
  const localTime = getLocalTime(new Date(deadlineMs), timeZone);
  const lastDate = getLocalDate(new Date(deadlineMs - 1), timeZone);
  return formatDeadline(
    localTime === '00:00' ? null : formatLocalTime(localTime, is24Hour),
    lastDate,
    today,
  );
}
