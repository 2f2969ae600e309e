import { signInStrings } from '@fernday/strings';
import { type ReactNode, useRef } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Wordmark } from '@/components/ui/Wordmark';

import { AccentGradient } from './AccentGradient';
import { EmailForm } from './EmailForm';
import { LegalLinks } from './LegalLinks';
import { SignInHero } from './SignInHero';

export function SignInScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);

  /** The form is at the end of the page, so this keeps its button above the keyboard. */
  function scrollToForm(): void {
    if (Keyboard.isVisible()) {
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  return (
    <KeyboardSafeView>
      <AccentGradient />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow"
        style={{ marginTop: insets.top }}
        onLayout={scrollToForm}
      >
        <SignInHero />
        <View className="px-6" style={{ paddingBottom: insets.bottom }}>
          <Wordmark />
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="-mx-3 mt-3 text-center"
          >
            {signInStrings.headline}
          </Text>
          <Text tone="muted" className="mb-6 mt-2 max-w-72 self-center text-center">
            {signInStrings.tagline}
          </Text>
          <EmailForm />
          <LegalLinks />
        </View>
      </ScrollView>
    </KeyboardSafeView>
  );
}
