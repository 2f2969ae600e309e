import type { LocalDate } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { formatDayLabel, formatEmptyDayLabel } from '@/lib/calendar/dayLabel';
import type { EmptyDayStatus, HistoryBounds } from '@/lib/calendar/emptyDayStatus';
import { getThumbHashColor } from '@/lib/calendar/thumbHashColor';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { MOOD_IMAGES } from '@/theme/artwork';
import { MOOD_COLORS } from '@/theme/fixedColors';

export const YEAR_MODES = ['photos', 'moods'] as const;
export type YearMode = (typeof YEAR_MODES)[number];

/** Slightly under one seventh, so that rounding never wraps the last column. */
const CELL_CLASS = 'aspect-square w-[14.28%]';
const SEPARATOR_CLASS = 'border-b border-r border-background';
const TODAY_CLASS = 'border-2 border-primary';

const EMPTY_DAY_CLASSES = {
  missed: `${SEPARATOR_CLASS} bg-muted-foreground/25`,
  outside: `${SEPARATOR_CLASS} bg-muted/40`,
  unknown: 'scale-75 rounded-sm border border-dashed border-muted-foreground/60',
} as const;

interface FilledYearDayProps {
  entry: JournalEntry;
  today: LocalDate;
  mode: YearMode;
  thumbnailUri: string | undefined;
}

/** Has a colour from its first render, and the thumbnail or the mood's face above it. */
export function FilledYearDay({ entry, today, mode, thumbnailUri }: FilledYearDayProps): ReactNode {
  const openMoment = useOpenMoment();
  const { localDate, mood, thumbHash } = entry;
  const color = mode === 'photos' ? getThumbHashColor(thumbHash) : mood && MOOD_COLORS[mood];
  return (
    <Touchable
      testID="year-day-filled"
      aria-label={formatDayLabel(entry, today)}
      onPress={() => openMoment(entry)}
      className={clsx(
        CELL_CLASS,
        localDate === today ? TODAY_CLASS : SEPARATOR_CLASS,
        !color && 'bg-muted-foreground/60',
      )}
      style={color ? { backgroundColor: color } : undefined}
    >
      {mode === 'photos' && thumbnailUri !== undefined && (
        <Image
          testID="year-thumbnail"
          source={{ uri: thumbnailUri }}
          // Decodes at the size of the view on Android. iOS does so for every file outside the bundle.
          resizeMethod="resize"
          fadeDuration={0}
          style={styles.image}
        />
      )}
      {mode === 'moods' && mood && (
        <Image source={MOOD_IMAGES[mood]} fadeDuration={0} style={styles.image} />
      )}
    </Touchable>
  );
}

export function EmptyYearDay({
  status,
  bounds,
}: {
  status: EmptyDayStatus;
  bounds: HistoryBounds;
}): ReactNode {
  return status === 'today' ? (
    <EmptyToday label={formatEmptyDayLabel(bounds.today, bounds)} />
  ) : (
    <View
      testID={`year-day-${status}`}
      className={clsx(CELL_CLASS, 'pointer-events-none', EMPTY_DAY_CLASSES[status])}
    />
  );
}

function EmptyToday({ label }: { label: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      testID="year-day-today"
      aria-label={label}
      accessibilityHint={historyStrings.captureToday}
      onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      className={clsx(CELL_CLASS, TODAY_CLASS, 'rounded bg-accent')}
    />
  );
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
