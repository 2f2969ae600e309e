import { getMonthKey, type MonthKey } from '@fernday/domain';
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
import { useJournalMonths, useJournalSummary } from '@/hooks/journal/useJournal';
import { useMonthRange } from '@/hooks/journal/useMonthRange';
import { buildMonthGrid, getMonthStart, isMonthInRange } from '@/lib/calendar/calendarDates';
import { isDateRestored } from '@/lib/calendar/isDateRestored';

import { YearDay, YearSpacer } from './YearDay';

const STAGGER_DELAY_MS = 45;
const LOADING_OPACITY = 0.15;

interface YearMonthProps {
  monthKey: MonthKey;
  /** The month's position in the year, from 0, which delays its fade-in. */
  index: number;
  onOpen(monthKey: MonthKey): void;
}

/** The month's button lies behind its days, so a tap anywhere but on a filled day opens the month. */
export function YearMonth({ monthKey, index, onOpen }: YearMonthProps): ReactNode {
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const monthRange = useMonthRange();
  const { restoreCursor } = useJournalSummary();
  const [entries] = useJournalMonths([monthKey]);
  const cells = buildMonthGrid(monthKey, firstWeekday).flat();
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
        delayMs={index * STAGGER_DELAY_MS}
        style={PASS_THROUGH_STYLE}
      >
        <View className="flex-row flex-wrap px-[7px] pt-[22px]" style={PASS_THROUGH_STYLE}>
          {cells.map((localDate, cellIndex) =>
            localDate === null ? (
              <YearSpacer key={cellIndex} />
            ) : (
              <YearDay
                key={localDate}
                localDate={localDate}
                entry={entries?.find(entry => entry.localDate === localDate)}
                today={today}
                isRestored={isDateRestored(localDate, restoreCursor)}
              />
            ),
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
