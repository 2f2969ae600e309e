import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { SessionProvider } from '@/components/app/SessionProvider';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useDeletionNotice } from '@/hooks/account/useDeleteAccount';
import { useIsUnlocked } from '@/hooks/app/useAppLock';
import { useServices } from '@/hooks/app/useServices';
import { useSessionManager } from '@/hooks/app/useSession';
import { useRegion } from '@/hooks/device/useLocale';
import { useTheme } from '@/hooks/ui/useTheme';
import { parseLink } from '@/lib/navigation/parseLink';
import type { PendingLink } from '@/lib/navigation/pendingLink';
import type { RootStackParamList } from '@/lib/navigation/routes';
import type { SessionState } from '@/lib/session/sessionTypes';
import { SettingsFailureSheet } from '@/screens/settings/SettingsFailureSheet';

import { openLinkTarget } from './openLinkTarget';
import { RootStack } from './RootStack';

const CODE_ENTRY_STATE = { routes: [{ name: 'SignIn' }, { name: 'SignInCode' }] };

export function RootNavigator({ pendingLink }: { pendingLink: PendingLink }): ReactNode {
  const sessionState = useStore(useSessionManager().stateStore);
  useDeletionNotice();
  // Screens memoize their formatted dates, so a change of `region` has to remount them.
  const region = useRegion();
  return (
    sessionState.status !== 'restoring' && (
      <SessionProvider session={sessionState.status === 'active' ? sessionState.session : null}>
        <SessionNavigator key={region} sessionState={sessionState} pendingLink={pendingLink} />
      </SessionProvider>
    )
  );
}

interface SessionNavigatorProps {
  sessionState: SessionState;
  pendingLink: PendingLink;
}

function SessionNavigator({ sessionState, pendingLink }: SessionNavigatorProps): ReactNode {
  const { splashScreen } = useServices();
  const { pendingSignIn } = useSessionManager();
  const [initialState] = useState(() =>
    sessionState.status === 'signed-out' && pendingSignIn.hasUnexpiredCode()
      ? CODE_ENTRY_STATE
      : undefined,
  );
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  const pendingUrl = useStore(pendingLink.store, state => state.url);
  const canOpenLink = useIsUnlocked() && isReady && sessionState.status === 'active';

  useEffect(() => {
    if (canOpenLink && pendingUrl !== null) {
      openLinkTarget(navigationRef, parseLink(pendingUrl));
      pendingLink.clearUrl();
    }
  }, [canOpenLink, navigationRef, pendingLink, pendingUrl]);

  function handleReady(): void {
    setIsReady(true);
    void splashScreen.hide();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={theme}
      onReady={handleReady}
    >
      <OverlayHost>
        <RootStack sessionState={sessionState} />
        {sessionState.status === 'active' && <SettingsFailureSheet />}
      </OverlayHost>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}
