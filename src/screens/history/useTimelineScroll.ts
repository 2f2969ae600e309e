import type { MonthKey } from '@fernday/domain';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import type { FlatList } from 'react-native';

import {
  findHeadingAtOffset,
  type TimelineItem,
  type TimelineLayout,
} from '@/lib/calendar/timelineLayout';

/** The scroll distance that hides or shows the header. */
const HEADER_TOGGLE_DISTANCE = 24;

interface TimelineScrollOptions {
  layout: TimelineLayout;
  /** The heading of the month being browsed. */
  heading: TimelineItem | undefined;
  cardHeight: number;
  headerHeight: number;
  onMonthChange(monthKey: MonthKey): void;
  onHeaderHiddenChange(isHidden: boolean): void;
}

interface TimelineScroll {
  listRef: RefObject<FlatList<TimelineItem> | null>;
  handleScroll(offset: number): void;
  scrollToHeading(heading: TimelineItem): void;
}

/** Reports the month in view, hides the header on a scroll down and shows it on a scroll up. */
export function useTimelineScroll({
  layout,
  heading,
  cardHeight,
  headerHeight,
  onMonthChange,
  onHeaderHiddenChange,
}: TimelineScrollOptions): TimelineScroll {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const referenceOffsetRef = useRef(0);

  function updateHeader(offset: number): void {
    const distance = offset - referenceOffsetRef.current;
    if (Math.abs(distance) >= HEADER_TOGGLE_DISTANCE) {
      // A jump to a month aligns its heading with the bottom of the visible header.
      const isJumpToMonth =
        distance > cardHeight && layout.headings.some(item => Math.abs(item.offset - offset) < 1);
      referenceOffsetRef.current = offset;
      onHeaderHiddenChange(!isJumpToMonth && distance > 0 && offset > headerHeight);
    }
  }

  function handleScroll(offset: number): void {
    updateHeader(offset);
    const visibleHeading = findHeadingAtOffset(layout, offset + cardHeight / 2);
    if (visibleHeading && visibleHeading !== heading) {
      onMonthChange(visibleHeading.monthKey);
    }
  }

  function scrollToHeading({ monthKey, offset }: TimelineItem): void {
    listRef.current?.scrollToOffset({ offset, animated: false });
    onMonthChange(monthKey);
  }

  // A change of `cardHeight`, as with large text, moves every row.
  const restorePosition = useEffectEvent(() => {
    listRef.current?.scrollToOffset({ offset: heading?.offset ?? 0, animated: false });
  });
  useEffect(() => restorePosition(), [cardHeight]);

  return { listRef, handleScroll, scrollToHeading };
}
