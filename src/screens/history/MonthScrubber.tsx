import { formatLocalDate, historyStrings } from '@fernday/strings';
import { clamp } from 'es-toolkit/math/clamp';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { getSliderProps } from '@/components/ui/getSliderProps';
import { MediaCapsule } from '@/components/ui/MediaCapsule';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { useServices } from '@/hooks/app/useServices';
import { getMonthStart } from '@/lib/calendar/calendarDates';
import type { TimelineItem } from '@/lib/calendar/timelineLayout';

const THUMB_HEIGHT = 44;

interface MonthScrubberProps {
  /** At least two, newest first. */
  headings: readonly TimelineItem[];
  selectedHeading: TimelineItem;
  trackInsets: { top: number; bottom: number };
  onSelect(heading: TimelineItem): void;
}

/** Names the month in view. Dragging it along the right edge moves through the whole history. */
export function MonthScrubber({
  headings,
  selectedHeading,
  trackInsets,
  onSelect,
}: MonthScrubberProps): ReactNode {
  const { haptics } = useServices();
  const [trackLength, setTrackLength] = useState(0);
  const [drag, setDrag] = useState<{ startY: number; y: number } | null>(null);
  const selectedIndex = headings.indexOf(selectedHeading);
  const stepLength = trackLength / (headings.length - 1);
  const monthStart = getMonthStart(selectedHeading.monthKey);

  function selectIndex(index: number): void {
    const heading = headings[index];
    if (heading && index !== selectedIndex) {
      haptics.playEffect('selection');
      onSelect(heading);
    }
  }

  function moveThumb(translationY: number): void {
    const startY = drag?.startY ?? selectedIndex * stepLength;
    const y = clamp(startY + translationY, 0, trackLength);
    setDrag({ startY, y });
    selectIndex(Math.round(y / stepLength));
  }

  const panGesture = usePanGesture({
    minDistance: 0,
    onUpdate: ({ translationY }) => {
      'worklet';
      scheduleOnRN(moveThumb, translationY);
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(setDrag, null);
    },
  });

  return (
    <View
      className="absolute right-0"
      style={[PASS_THROUGH_STYLE, trackInsets]}
      onLayout={event => setTrackLength(event.nativeEvent.layout.height - THUMB_HEIGHT)}
    >
      <GestureDetector gesture={panGesture}>
        <View
          {...getSliderProps({
            label: historyStrings.month.pickerTitle,
            valueText: formatLocalDate(monthStart, 'monthYear'),
            index: selectedIndex,
            itemCount: headings.length,
            onChange: selectIndex,
          })}
          className="justify-center pr-1.5"
          style={{ height: THUMB_HEIGHT, marginTop: drag?.y ?? selectedIndex * stepLength }}
        >
          <MediaCapsule
            label={formatLocalDate(monthStart, 'shortMonthYear')}
            trailingIcon={ChevronsUpDown}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
