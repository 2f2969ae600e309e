import type { MonthKey } from '@fernday/domain';
import { formatLocalDate } from '@fernday/strings';
import type { ReactNode } from 'react';

import { getMonthStart, getYear } from '@/lib/calendar/calendarDates';

import { PeriodTitle } from './PeriodTitle';

export function MonthTitle({ monthKey }: { monthKey: MonthKey }): ReactNode {
  const monthName = formatLocalDate(getMonthStart(monthKey), 'month');
  return <PeriodTitle title={monthName} subtitle={String(getYear(monthKey))} />;
}
