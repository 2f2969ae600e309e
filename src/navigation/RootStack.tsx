import type { NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import type { RootStackParamList } from '@/lib/navigation/routes';
import type { SessionState } from '@/lib/session/sessionTypes';
import { IntroductionScreen } from '@/screens/auth/IntroductionScreen';
import { LegalScreen } from '@/screens/auth/LegalScreen';
import { ProfileLoadingScreen } from '@/screens/auth/ProfileLoadingScreen';
import { ProfileSetupScreen } from '@/screens/auth/ProfileSetupScreen';
import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { CaptureChoiceScreen } from '@/screens/captureChoice/CaptureChoiceScreen';
import { AddFriendScreen } from '@/screens/friends/AddFriendScreen';
import { FriendStoryScreen } from '@/screens/friends/FriendStoryScreen';
import { InviteScreen } from '@/screens/friends/InviteScreen';
import { GlobeListScreen } from '@/screens/globe/GlobeListScreen';
import { ImportScreen } from '@/screens/import/ImportScreen';
import { MomentDetailScreen } from '@/screens/moment/MomentDetailScreen';
import { PlayScreen } from '@/screens/play/PlayScreen';
import { RecapDaysScreen } from '@/screens/recap/RecapDaysScreen';
import { RecapScreen } from '@/screens/recap/RecapScreen';
import { BlockedPeopleScreen } from '@/screens/settings/BlockedPeopleScreen';
import { ChangeEmailScreen } from '@/screens/settings/ChangeEmailScreen';
import { ChangeHandleScreen } from '@/screens/settings/ChangeHandleScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/settings/EditProfileScreen';
import { ExportScreen } from '@/screens/settings/ExportScreen';
import { HiddenDaysScreen } from '@/screens/settings/HiddenDaysScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderLayout({
  children,
  state,
}: {
  children: ReactNode;
  state: NavigationState;
}): ReactElement {
  return (
    <>
      {children}
      <DoubleTapGuard contentKey={state.routes.map(route => route.key).join()} />
    </>
  );
}

/**
 * No screen uses a native modal presentation, which would cover sheets and toasts on iOS. With
 * `getComponent` and Metro's inline requires, a screen's modules load when it first opens.
 */
export function RootStack({ sessionState }: { sessionState: SessionState }): ReactNode {
  const { status } = sessionState;
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      layout={renderLayout}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {status === 'signed-out' && (
        <>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="SignInCode" getComponent={() => SignInCodeScreen} />
        </>
      )}
      {status === 'loading-profile' && (
        <Stack.Screen name="ProfileLoading" getComponent={() => ProfileLoadingScreen} />
      )}
      {sessionState.status === 'needs-profile' && (
        <>
          <Stack.Screen
            name="Introduction"
            getComponent={() => IntroductionScreen}
            initialParams={{ userId: sessionState.userId }}
          />
          <Stack.Screen name="ProfileSetup" getComponent={() => ProfileSetupScreen} />
        </>
      )}
      {status === 'active' && (
        <>
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          <Stack.Screen
            name="MomentDetail"
            getComponent={() => MomentDetailScreen}
            // From iOS 26 a swipe anywhere goes back by default, in place of showing the earlier day.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="CaptureChoice" getComponent={() => CaptureChoiceScreen} />
          <Stack.Screen
            name="Play"
            getComponent={() => PlayScreen}
            // A drag on the progress bar would start the back gesture of iOS.
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="Recap" getComponent={() => RecapScreen} />
          <Stack.Screen name="RecapDays" getComponent={() => RecapDaysScreen} />
          <Stack.Screen name="AddFriend" getComponent={() => AddFriendScreen} />
          <Stack.Screen name="Invite" getComponent={() => InviteScreen} />
          <Stack.Screen name="FriendStory" getComponent={() => FriendStoryScreen} />
          <Stack.Screen name="GlobeList" getComponent={() => GlobeListScreen} />
          <Stack.Screen
            name="Settings"
            getComponent={() => SettingsScreen}
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          />
          <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
          <Stack.Screen name="ChangeEmail" getComponent={() => ChangeEmailScreen} />
          <Stack.Screen name="ChangeHandle" getComponent={() => ChangeHandleScreen} />
          <Stack.Screen name="HiddenDays" getComponent={() => HiddenDaysScreen} />
          <Stack.Screen name="BlockedPeople" getComponent={() => BlockedPeopleScreen} />
          <Stack.Screen name="Import" getComponent={() => ImportScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
        </>
      )}
      <Stack.Screen name="Legal" getComponent={() => LegalScreen} navigationKey={status} />
    </Stack.Navigator>
  );
}
