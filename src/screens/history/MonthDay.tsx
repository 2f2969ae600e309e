import type { LocalDate } from '@fernday/domain';
import { historyStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { SYNC_STATUS_ICONS } from '@/components/moment/momentIcons';
import { VideoBadge } from '@/components/moment/VideoBadges';
import { Gradient } from '@/components/ui/Gradient';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { getDayOfMonth } from '@/lib/calendar/calendarDates';
import { formatDayLabel, formatEmptyDayLabel } from '@/lib/calendar/dayLabel';
import { getEmptyDayStatus, type HistoryBounds } from '@/lib/calendar/emptyDayStatus';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { FIXED_COLORS } from '@/theme/fixedColors';

interface MonthDayProps {
  localDate: LocalDate;
  entry: JournalEntry | undefined;
  bounds: HistoryBounds;
}

export function MonthDay({ localDate, entry, bounds }: MonthDayProps): ReactNode {
  const { today } = bounds;
  if (entry) {
    return (
      <FilledDay entry={entry} label={formatDayLabel(entry, today)} isToday={localDate === today} />
    );
  }
  const status = getEmptyDayStatus(localDate, bounds);
  const label = formatEmptyDayLabel(localDate, bounds);
  if (status === 'unknown') {
    return <UnknownDay localDate={localDate} label={label} />;
  }
  if (status === 'today') {
    return <EmptyToday today={today} label={label} />;
  }
  return (
    <View
      accessible
      aria-label={label}
      className={clsx(
        'm-0.5 flex-1 rounded-cell border',
        status === 'missed' ? 'border-muted bg-muted' : 'border-border',
      )}
    >
      <DayNumber localDate={localDate} tone="muted" />
    </View>
  );
}

interface FilledDayProps {
  entry: JournalEntry;
  label: string;
  isToday: boolean;
}

function FilledDay({ entry, label, isToday }: FilledDayProps): ReactNode {
  const openMoment = useOpenMoment();
  const { localDate, mediaType, syncStatus } = entry;
  return (
    <Touchable aria-label={label} onPress={() => openMoment(entry)} className="flex-1 p-0.5">
      <View className="flex-1 overflow-hidden rounded-cell bg-muted p-px">
        <MediaImage media={entry} />
        <Gradient
          color={FIXED_COLORS.black}
          topOpacity={0.65}
          bottomOpacity={0}
          className="inset-x-0 top-0 h-10"
        />
        <DayNumber localDate={localDate} tone="onMedia" />
        {syncStatus.kind !== 'saved' && (
          <View className="absolute bottom-0.5 left-0.5 h-[18px] w-[18px] items-center justify-center rounded-full bg-black/55">
            <Icon icon={SYNC_STATUS_ICONS[syncStatus.kind]} size={12} tone="onMedia" />
          </View>
        )}
        {mediaType === 'video' && (
          <VideoBadge size={18} className="absolute bottom-0.5 right-0.5" />
        )}
      </View>
      {isToday && <TodayRing />}
    </Touchable>
  );
}

function UnknownDay({ localDate, label }: { localDate: LocalDate; label: string }): ReactNode {
  return (
    <View
      accessible
      aria-label={label}
      className="m-0.5 flex-1 rounded-cell border border-dashed border-muted-foreground/50"
    >
      <DayNumber localDate={localDate} tone="muted" />
      <View className="flex-1 items-center justify-center pb-1.5 opacity-60">
        <Icon icon={CloudDownload} size={16} tone="muted" />
      </View>
    </View>
  );
}

function EmptyToday({ today, label }: { today: LocalDate; label: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={historyStrings.captureToday}
      onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      className="flex-1 p-0.5"
    >
      <View className="flex-1 rounded-cell bg-accent p-px">
        <DayNumber localDate={today} tone="accent" />
        <View className="flex-1 items-center justify-center pb-1.5">
          <Icon icon={Camera} size={18} tone="accent" />
        </View>
      </View>
      <TodayRing />
    </Touchable>
  );
}

function DayNumber({ localDate, tone }: { localDate: LocalDate; tone: Tone }): ReactNode {
  return (
    <Text
      variant="micro"
      weight={tone === 'muted' ? 'medium' : 'bold'}
      tone={tone}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      className="pl-[5px] pt-1"
    >
      {getDayOfMonth(localDate)}
    </Text>
  );
}

function TodayRing(): ReactNode {
  return <View className="absolute -inset-px rounded-input border-2 border-primary" />;
}
