import { offerStrings } from '@fernday/strings';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactNode, useState } from 'react';

import { WidgetSheet } from '@/components/offers/WidgetSheet';
import { ListRow } from '@/components/ui/ListRow';

export function WidgetRow(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={LayoutGrid}
        iconColor="green"
        label={offerStrings.widget.row}
        onPress={() => setIsSheetOpen(true)}
      />
      <WidgetSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
