import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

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
import { MomentDetailScreen } from '@/screens/moment/MomentDetailScreen';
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

/** No screen uses a native modal presentation, which would cover sheets and toasts on iOS. */
export function RootStack({ sessionState }: { sessionState: SessionState }): ReactNode {
  const { status } = sessionState;
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {status === 'signed-out' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </>
      )}
      {status === 'loading-profile' && (
        <Stack.Screen name="ProfileLoading" component={ProfileLoadingScreen} />
      )}
      {sessionState.status === 'needs-profile' && (
        <>
          <Stack.Screen
            name="Introduction"
            component={IntroductionScreen}
            initialParams={{ userId: sessionState.userId }}
          />
          <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        </>
      )}
      {status === 'active' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="MomentDetail"
            component={MomentDetailScreen}
            // From iOS 26 a swipe anywhere goes back by default, in place of showing the earlier day.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="CaptureChoice" component={CaptureChoiceScreen} />
          <Stack.Screen name="Recap" component={RecapScreen} />
          <Stack.Screen name="RecapDays" getComponent={() => RecapDaysScreen} />
          <Stack.Screen name="AddFriend" component={AddFriendScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="FriendStory" component={FriendStoryScreen} />
          <Stack.Screen name="GlobeList" component={GlobeListScreen} />
          <Stack.Screen
            name="Settings"
            component={SettingsScreen}
            options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
          <Stack.Screen name="ChangeHandle" component={ChangeHandleScreen} />
          <Stack.Screen name="HiddenDays" component={HiddenDaysScreen} />
          <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
      <Stack.Screen name="Legal" component={LegalScreen} navigationKey={status} />
    </Stack.Navigator>
  );
}
