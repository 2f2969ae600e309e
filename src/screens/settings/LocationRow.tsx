import { offerStrings } from '@fernday/strings';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';

import { LocationSheet } from '@/components/offers/LocationSheet';
import { ListRow } from '@/components/ui/ListRow';
import { usePermission } from '@/hooks/device/usePermission';

const strings = offerStrings.place;

export function LocationRow(): ReactNode {
  const { status } = usePermission('location');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={MapPin}
        iconColor="red"
        label={strings.row}
        value={status && strings.formatRowValue(status === 'granted')}
        onPress={() => setIsSheetOpen(true)}
      />
      <LocationSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
