import type { LocalDate } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThumbHashImage } from '@/components/moment/MediaImage';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { formatDayLabel } from '@/lib/calendar/dayLabel';
import { getThumbHashColor } from '@/lib/calendar/thumbHashColor';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import type { CalendarDayProps } from './MonthDay';

/** Slightly under one seventh, so that rounding never wraps the last column. */
const CELL_CLASS = 'aspect-square w-[14.28%] p-px';

/** Days differ in shape: filled is a tile, missed a dot, future an outline, unknown a dashed outline. */
export function YearDay({ localDate, entry, today, isRestored }: CalendarDayProps): ReactNode {
  if (entry) {
    return <FilledDay entry={entry} today={today} />;
  }
  if (!isRestored && localDate <= today) {
    return <UnknownDay />;
  }
  if (localDate === today) {
    return <EmptyToday today={today} />;
  }
  return (
    <View className={clsx(CELL_CLASS, 'pointer-events-none')}>
      {localDate < today ? (
        <View
          testID="year-day-missed"
          className="m-auto h-1 w-1 rounded-full bg-muted-foreground/50"
        />
      ) : (
        <View testID="year-day-future" className="flex-1 rounded border border-border" />
      )}
    </View>
  );
}

export function YearSpacer(): ReactNode {
  return <View className={clsx(CELL_CLASS, 'pointer-events-none')} />;
}

function FilledDay({ entry, today }: { entry: JournalEntry; today: LocalDate }): ReactNode {
  const openMoment = useOpenMoment();
  const { localDate, thumbHash } = entry;
  return (
    <Touchable
      testID="year-day-filled"
      aria-label={formatDayLabel(localDate, entry, today)}
      onPress={() => openMoment(entry)}
      className={CELL_CLASS}
    >
      {/* The border keeps a night photo distinct from a missed day in dark mode. */}
      <View
        className="flex-1 overflow-hidden rounded border-white/10 bg-primary dark:border-[0.5px]"
        style={{ backgroundColor: getThumbHashColor(thumbHash) }}
      >
        {thumbHash !== '' && <ThumbHashImage thumbHash={thumbHash} />}
      </View>
      {localDate === today && <TodayRing />}
    </Touchable>
  );
}

function UnknownDay(): ReactNode {
  return (
    <View className={clsx(CELL_CLASS, 'pointer-events-none')}>
      <View
        testID="year-day-unknown"
        className="flex-1 rounded border border-dashed border-muted-foreground/50"
      />
    </View>
  );
}

function EmptyToday({ today }: { today: LocalDate }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      testID="year-day-today"
      aria-label={formatDayLabel(today, undefined, today)}
      accessibilityHint={historyStrings.captureToday}
      onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      className={CELL_CLASS}
    >
      <View className="flex-1 rounded bg-accent" />
      <TodayRing />
    </Touchable>
  );
}

function TodayRing(): ReactNode {
  return <View className="absolute -inset-px rounded-md border-2 border-primary" />;
}
