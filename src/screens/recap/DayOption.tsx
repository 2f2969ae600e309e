import type { LocalDate } from '@fernday/domain';
import { formatLocalDate, recapStrings } from '@fernday/strings';
import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaImage } from '@/components/moment/MediaImage';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { Icon } from '@/components/ui/Icon';
import { SelectionTouchable } from '@/components/ui/SelectionTouchable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { FIXED_COLORS } from '@/theme/fixedColors';

const strings = recapStrings.days;

interface DayOptionProps {
  entry: JournalEntry;
  isIncluded: boolean;
  isLead: boolean;
  onToggle(localDate: LocalDate): void;
  onSelectLead(localDate: LocalDate): void;
}

/** The list mounts its visible cells in one task, so each reserves its size and is filled later. */
export function DayOption(props: DayOptionProps): ReactNode {
  return (
    <View className="p-1">
      <View className="aspect-[3/4] rounded-button bg-muted">
        <DeferredMount>
          <DayControls {...props} />
        </DeferredMount>
      </View>
    </View>
  );
}

function DayControls({
  entry,
  isIncluded,
  isLead,
  onToggle,
  onSelectLead,
}: DayOptionProps): ReactNode {
  const { localDate } = entry;
  const isPrivate = entry.visibility === 'private';
  const shortDate = formatLocalDate(localDate, 'dayShortMonth');
  return (
    <>
      <SelectionTouchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={strings.formatDayLabel(shortDate, isPrivate)}
        onPress={() => onToggle(localDate)}
        className="flex-1 justify-between overflow-hidden rounded-button bg-muted p-2"
      >
        <MediaImage media={entry} />
        {!isIncluded && <View className="absolute inset-0 bg-background/70" />}
        <View
          className={clsx(
            'h-7 w-7 items-center justify-center self-end rounded-full border-2',
            isIncluded ? 'border-white bg-primary' : 'border-muted-foreground bg-transparent',
          )}
        >
          {isIncluded && <Icon icon={Check} size={16} tone="onPrimary" />}
        </View>
        <View className="flex-row items-center gap-1 self-start rounded-full bg-black/55 px-1.5 py-0.5">
          {isPrivate && <Icon icon={Lock} size={11} tone="onMedia" />}
          <Text variant="micro" tone="onMedia" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {shortDate}
          </Text>
        </View>
      </SelectionTouchable>
      {isIncluded && (
        <SelectionTouchable
          role="radio"
          aria-checked={isLead}
          aria-label={strings.formatLeadLabel(shortDate)}
          onPress={() => onSelectLead(localDate)}
          className="absolute left-0 top-0 p-2"
        >
          <View className="h-7 w-7 items-center justify-center rounded-full bg-black/55">
            <Icon
              icon={Star}
              size={isLead ? 18 : 15}
              color={isLead ? FIXED_COLORS.cameraHighlight : FIXED_COLORS.white}
              isFilled={isLead}
            />
          </View>
        </SelectionTouchable>
      )}
    </>
  );
}
