import { importStrings, offerStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ComponentType } from 'react';

import { WidgetSheet } from '@/components/offers/WidgetSheet';
import { useUser } from '@/hooks/app/useSession';
import { usePermission } from '@/hooks/device/usePermission';
import { useIsImportSuggested } from '@/hooks/import/useIsImportSuggested';
import { useHasCapturedEntries } from '@/hooks/journal/useHasCapturedEntries';
import { usePreference } from '@/hooks/settings/usePreferences';
import type { PermissionStatus } from '@/platform/permissions';

import { type OfferSheetProps, PlaceOfferSheet, ReminderOfferSheet } from './OfferSheets';

/** A feature that Today suggests. Its card opens `Sheet`, or calls `onAccept`. */
export interface Offer {
  /** Stored in `dismissedOfferIds`, so it must not change. */
  id: string;
  icon: LucideIcon;
  strings: { title: string; action: string; hint: string };
  isApplicable: boolean;
  /** By default an offer waits for the first captured moment. */
  isShownBeforeCapture?: boolean;
  Sheet?: ComponentType<OfferSheetProps>;
  onAccept?(): void;
}

interface CurrentOffer {
  /** The first applicable offer that is not dismissed. */
  offer: Offer | undefined;
  dismissOffer(id: string): void;
}

export function useOffer(): CurrentOffer {
  const offers = useOffers();
  const hasCaptured = useHasCapturedEntries(1);
  const [dismissedIds = [], setDismissedIds] = usePreference('dismissedOfferIds');
  return {
    offer: offers.find(
      ({ id, isApplicable, isShownBeforeCapture }) =>
        (hasCaptured || isShownBeforeCapture) && isApplicable && !dismissedIds.includes(id),
    ),
    dismissOffer: id => setDismissedIds([...dismissedIds, id]),
  };
}

/** Returns the offers in the order of display, or none until the permissions have been checked. */
function useOffers(): Offer[] {
  const navigation = useNavigation();
  const { friendIds } = useUser();
  const isImportSuggested = useIsImportSuggested();
  const locationStatus = usePermission('location').status;
  const notificationStatus = usePermission('notifications').status;
  if (!locationStatus || !notificationStatus) {
    return [];
  }
  return [
    {
      id: 'reminder',
      icon: Bell,
      strings: offerStrings.reminder,
      isApplicable: isUnanswered(notificationStatus),
      Sheet: ReminderOfferSheet,
    },
    {
      id: 'place',
      icon: MapPin,
      strings: offerStrings.place,
      isApplicable: isUnanswered(locationStatus),
      Sheet: PlaceOfferSheet,
    },
    {
      id: 'import',
      icon: CalendarPlus,
      strings: importStrings.offer,
      isApplicable: isImportSuggested,
      isShownBeforeCapture: true,
      onAccept: () => navigation.navigate('Import'),
    },
    {
      id: 'friend',
      icon: UserPlus,
      strings: offerStrings.friend,
      isApplicable: friendIds.length === 0,
      onAccept: () => navigation.navigate('AddFriend'),
    },
    {
      id: 'widget',
      icon: LayoutGrid,
      strings: offerStrings.widget,
      isApplicable: true,
      Sheet: WidgetSheet,
    },
  ];
}

function isUnanswered(status: PermissionStatus): boolean {
  return status === 'undetermined' || status === 'dismissed';
}
