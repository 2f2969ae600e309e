import { type NavigationContainerRef, StackActions } from '@react-navigation/native';

import type { LinkTarget } from '@/lib/navigation/parseLink';
import type { RootStackParamList } from '@/lib/navigation/routes';

/** Pops to the tabs instead of resetting, because a reset would unmount the running camera. */
export function openLinkTarget(
  navigation: NavigationContainerRef<RootStackParamList>,
  { tabName, route }: LinkTarget,
): void {
  const params = tabName === 'Friends' && !route ? { shouldRevealRequests: true } : undefined;
  navigation.dispatch(StackActions.popTo('Tabs', { screen: tabName, params }));
  if (route) {
    navigation.dispatch(StackActions.push(route.name, route.params));
  }
}
