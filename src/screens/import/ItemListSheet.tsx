import { commonStrings, formatLocalDate, importReviewStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import type { SummaryItem } from './reviewSummary';

/** A sheet is not virtualized, and a list can have thousands of items. */
const PAGE_SIZE = 40;

interface ItemListSheetProps {
  isOpen: boolean;
  title: string;
  body: string;
  items: readonly SummaryItem[];
  onClose(): void;
}

export function ItemListSheet({ items, body, ...sheetProps }: ItemListSheetProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      headerAction={
        <Button
          label={commonStrings.done}
          variant="tinted"
          size="small"
          onPress={sheetProps.onClose}
        />
      }
    >
      <Text tone="muted">{body}</Text>
      <ItemList items={items} />
    </Sheet>
  );
}

function ItemList({ items }: Pick<ItemListSheetProps, 'items'>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View>
      {items.slice(0, visibleCount).map((item, index) => (
        <ItemRow key={index} item={item} />
      ))}
      {items.length > visibleCount && (
        <Button
          label={importReviewStrings.list.formatMoreLabel(items.length - visibleCount)}
          variant="neutral"
          className="mt-2"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

function ItemRow({ item: { localDate, path } }: { item: SummaryItem }): ReactNode {
  return (
    <View accessible className="border-t border-border py-2.5">
      <Text>{localDate === null ? path : formatLocalDate(localDate, 'weekdayDayMonthYear')}</Text>
      {localDate !== null && path !== undefined && (
        <Text variant="caption" tone="muted">
          {path}
        </Text>
      )}
    </View>
  );
}
