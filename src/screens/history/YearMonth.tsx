import { getMonthKey, type LocalDate, type MonthKey } from '@fernday/domain';
import { formatLocalDate, historyStrings } from '@fernday/strings';
import { type ReactNode } from 'react';
import { View } from 'react-native';

import { FadeInView } from '@/components/ui/FadeInView';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/device/useClock';
import { useFirstWeekday } from '@/hooks/device/useLocale';
import { useJournalSummary } from '@/hooks/journal/useJournal';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { buildMonthGrid, getMonthStart, isMonthInRange } from '@/lib/calendar/calendarDates';
import { isDateRestored } from '@/lib/calendar/isDateRestored';
import type { JournalEntry } from '@/lib/journal/journalTypes';

import { YearDay, YearSpacer } from './YearDay';

const COLUMN_COUNT = 7;
const LOADING_OPACITY = 0.5;

interface YearMonthProps {
  monthKey: MonthKey;
  /** Undefined shows a placeholder of the same size as the days. */
  entries: readonly JournalEntry[] | undefined;
  onOpen(monthKey: MonthKey): void;
}

/** The month's button lies behind its days, so a tap anywhere but on a filled day opens the month. */
export function YearMonth({ monthKey, entries, onOpen }: YearMonthProps): ReactNode {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const monthRange = useMonthRange();
  const { restoreCursor } = useJournalSummary();
  const rows = buildMonthGrid(monthKey, firstWeekday);

  function renderCell(localDate: LocalDate | null, cellIndex: number): ReactNode {
    return localDate === null ? (
      <YearSpacer key={cellIndex} />
    ) : (
      <YearDay
        key={localDate}
        localDate={localDate}
        entry={entries?.find(entry => entry.localDate === localDate)}
        today={today}
        isRestored={isDateRestored(localDate, restoreCursor)}
      />
    );
  }

  return (
    <View className="w-[33.33%]">
      <Touchable
        aria-label={
          isDateRestored(getMonthStart(monthKey), restoreCursor)
            ? historyStrings.month.formatMonthLabel(monthKey, entries?.length ?? 0)
            : historyStrings.month.formatUnrestoredLabel(monthKey)
        }
        disabled={!isMonthInRange(monthKey, monthRange)}
        onPress={() => onOpen(monthKey)}
        className="absolute inset-0 px-2"
      >
        <Text
          variant="caption"
          weight="bold"
          tone={getNameTone(monthKey, getMonthKey(today))}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatLocalDate(getMonthStart(monthKey), 'shortMonth')}
        </Text>
      </Touchable>
      <FadeInView
        isVisible={entries !== undefined}
        initialOpacity={LOADING_OPACITY}
        style={PASS_THROUGH_STYLE}
      >
        <View className="flex-row flex-wrap px-[7px] pt-[22px]" style={PASS_THROUGH_STYLE}>
          {entries ? (
            rows.flat().map(renderCell)
          ) : (
            <View
              className="pointer-events-none w-full rounded bg-muted"
              style={{ aspectRatio: COLUMN_COUNT / rows.length }}
            />
          )}
        </View>
      </FadeInView>
    </View>
  );
}

function getNameTone(monthKey: MonthKey, currentMonthKey: MonthKey): Tone {
  if (monthKey === currentMonthKey) {
    return 'accent';
  }
  return monthKey < currentMonthKey ? 'default' : 'muted';
}
