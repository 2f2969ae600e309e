import { getErrorMessage, lockStrings } from '@fernday/strings';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Image, Keyboard, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useAppLock } from '@/hooks/app/useAppLock';
import { useSessionManager } from '@/hooks/app/useSession';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { useTheme } from '@/hooks/ui/useTheme';
import { APP_ICON_IMAGE } from '@/theme/artwork';

const ICON_STYLE = { width: 96, height: 96, borderRadius: 24 };
const MIN_BOTTOM_PADDING = 16;

export function LockScreen(): ReactNode {
  const { store, requestUnlock } = useAppLock();
  const unlockResult = useStore(store, state => state.unlockResult);
  const hasPasscode = unlockResult !== 'unavailable';
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  useBackButton(true, () => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      accessibilityViewIsModal
      className="absolute inset-0 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <BackgroundGradient />
      <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-8 pb-16">
        <Image aria-hidden source={APP_ICON_IMAGE} style={ICON_STYLE} />
        <Text
          variant="title"
          role="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="mt-4 text-center"
        >
          {lockStrings.title}
        </Text>
        <Text tone="muted" className="text-center">
          {hasPasscode ? lockStrings.body : lockStrings.noPasscode.body}
        </Text>
      </ScrollView>
      <View className="gap-3 px-5">
        {unlockResult === 'failed' && <FieldError message={lockStrings.failed} />}
        {hasPasscode ? (
          <Button label={lockStrings.unlock} icon={ScanFace} onPress={requestUnlock} />
        ) : (
          <SignInAgainButton />
        )}
      </View>
    </View>
  );
}

/** Disables the lock only after the sign-out, so that opening the account takes an e-mailed code. */
function SignInAgainButton(): ReactNode {
  const { updateSettings } = useAppLock();
  const { signOut } = useSessionManager();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function resetLock(): void {
    setIsPending(true);
    signOut()
      .then(() => updateSettings({ isEnabled: false }))
      .catch(error => {
        setErrorMessage(getErrorMessage(error));
        setIsPending(false);
      });
  }

  return (
    <>
      <FieldError message={errorMessage} />
      <Button label={lockStrings.noPasscode.action} isLoading={isPending} onPress={resetLock} />
    </>
  );
}

function BackgroundGradient(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id="lock-gradient" cx="50" cy="76" r="84" gradientUnits="userSpaceOnUse">
            <Stop offset="0" stopColor={colors.accent} />
            <Stop offset="1" stopColor={colors.background} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="200" fill="url(#lock-gradient)" />
      </Svg>
    </View>
  );
}
