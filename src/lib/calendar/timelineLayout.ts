import type { MonthKey } from '@fernday/domain';

import type { JournalSummary } from '@/lib/journal/journalTypes';

export interface TimelineItem {
  monthKey: MonthKey;
  /** The index in the month's entries, which are oldest first. Null for the month's heading. */
  entryIndex: number | null;
  /** The index in the list. */
  index: number;
  offset: number;
  length: number;
}

export interface TimelineLayout {
  /** Newest first, with a heading before each month. */
  items: TimelineItem[];
  headings: TimelineItem[];
}

/** Positions every row from the entry counts, so the list can jump to a month that is not loaded. */
export function buildTimelineLayout(
  { monthKeys, entryCountsByMonth }: Pick<JournalSummary, 'monthKeys' | 'entryCountsByMonth'>,
  { headingHeight, cardHeight }: { headingHeight: number; cardHeight: number },
): TimelineLayout {
  const items: TimelineItem[] = [];
  let offset = 0;

  function addItem(monthKey: MonthKey, entryIndex: number | null, length: number): void {
    items.push({ monthKey, entryIndex, index: items.length, offset, length });
    offset += length;
  }

  for (const monthKey of [...monthKeys].reverse()) {
    addItem(monthKey, null, headingHeight);
    const entryCount = entryCountsByMonth[monthKey] ?? 0;
    for (let entryIndex = entryCount - 1; entryIndex >= 0; entryIndex -= 1) {
      addItem(monthKey, entryIndex, cardHeight);
    }
  }
  return { items, headings: items.filter(item => item.entryIndex === null) };
}

/** Returns the heading of `monthKey`, or of the nearest earlier month when it has no entry. */
export function findHeading(
  { headings }: TimelineLayout,
  monthKey: MonthKey,
): TimelineItem | undefined {
  return headings.find(heading => heading.monthKey <= monthKey);
}

export function findHeadingAtOffset(
  { headings }: TimelineLayout,
  offset: number,
): TimelineItem | undefined {
  return headings.findLast(heading => heading.offset <= offset);
}
