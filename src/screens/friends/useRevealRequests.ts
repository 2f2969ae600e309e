import {
  type NavigationProp,
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect } from 'react';

import { usePendingRequests } from '@/hooks/friends/useFriends';
import { useTimeout } from '@/hooks/ui/useTimeout';
import type { TabParamList } from '@/lib/navigation/routes';

/** A list cannot scroll to a new row before its layout, nor while its tab is still detached. */
const LAYOUT_DELAY_MS = 300;

/** Calls `scrollToRequests` once after a link opens the tab, as soon as a request has loaded. */
export function useRevealRequests(scrollToRequests: () => void): void {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Friends'>>();
  const isRequested = useRoute<RouteProp<TabParamList, 'Friends'>>().params?.shouldRevealRequests;
  const hasRequests = usePendingRequests().requesterIds.length > 0;

  useTimeout(isRequested && hasRequests, LAYOUT_DELAY_MS, () => {
    scrollToRequests();
    navigation.setParams({ shouldRevealRequests: false });
  });
  useEffect(() => {
    if (isRequested) {
      return navigation.addListener('blur', () =>
        navigation.setParams({ shouldRevealRequests: false }),
      );
    }
  }, [isRequested, navigation]);
}
