import { formatLocalDate, importReviewStrings, mediaTypeNames } from '@fernday/strings';
import { compact } from 'es-toolkit/array/compact';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeferredMount } from '@/components/ui/DeferredMount';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getDayOfMonth } from '@/lib/calendar/calendarDates';
import type { Candidate, SourceDay } from '@/lib/import/sources/sourceTypes';

import { CandidateImage } from './CandidateImage';
import { COLUMN_COUNT } from './gridRows';

const CAPSULE_CLASS = 'absolute flex-row items-center gap-1 rounded-full bg-black/55 px-1.5 py-0.5';

const strings = importReviewStrings.day;

interface DayCellProps {
  day: SourceDay;
  /** Undefined when the day is skipped. */
  chosenCandidate: Candidate | undefined;
  onOpen(day: SourceDay): void;
}

/** The list mounts its visible cells in one task, so each reserves its size and is filled later. */
export function DayCell(props: DayCellProps): ReactNode {
  return (
    <View style={styles.cell}>
      <View className="aspect-[4/5] overflow-hidden rounded-cell bg-muted">
        <DeferredMount>
          <DayButton {...props} />
        </DeferredMount>
      </View>
    </View>
  );
}

function DayButton({ day, chosenCandidate, onOpen }: DayCellProps): ReactNode {
  const { localDate, candidates } = day;
  const visibleCandidate = chosenCandidate ?? candidates[0];
  const hasAlternatives = candidates.length > 1;
  const label = compact([
    formatLocalDate(localDate, 'dayMonthYear'),
    chosenCandidate?.mediaType === 'video' && mediaTypeNames.video,
    hasAlternatives && strings.formatPhotoCount(candidates.length),
    !chosenCandidate && strings.skipped,
  ]).join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onOpen(day)} className="flex-1">
      {visibleCandidate && <CandidateImage candidate={visibleCandidate} />}
      {!chosenCandidate && (
        <View className="absolute inset-0 items-center justify-center bg-muted/85">
          <Icon icon={EyeOff} size={18} tone="muted" />
        </View>
      )}
      <View className={`${CAPSULE_CLASS} left-1 top-1`}>
        <CapsuleText value={getDayOfMonth(localDate)} />
      </View>
      {hasAlternatives && chosenCandidate && (
        <View className={`${CAPSULE_CLASS} bottom-1 right-1`}>
          <Icon icon={Layers} size={11} tone="onMedia" />
          <CapsuleText value={candidates.length} />
        </View>
      )}
    </Touchable>
  );
}

function CapsuleText({ value }: { value: number }): ReactNode {
  return (
    <Text variant="micro" weight="bold" tone="onMedia" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {value}
    </Text>
  );
}

const styles = StyleSheet.create({ cell: { width: `${100 / COLUMN_COUNT}%`, padding: 2 } });
