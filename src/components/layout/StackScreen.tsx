import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardSafeView } from '@/components/ui/KeyboardSafeView';
import { useBottomBar } from '@/hooks/ui/useBottomBar';

import { BackButton } from './BackButton';
import { BottomBar } from './BottomBar';
import { BottomFade } from './BottomFade';
import { ScreenHeader } from './ScreenHeader';

interface StackScreenProps {
  title: string;
  overline?: string;
  headerTrailing?: ReactNode;
  /** `close` is for a screen that slides up, `back` for one that slides in from the side. */
  dismissKind?: 'back' | 'close';
  /** Replaces the dismiss button on a screen that has nothing below it in the stack. */
  dismissButton?: ReactNode;
  /** The main button. It sits beside the dismiss button and stays above the keyboard. */
  action?: ReactNode;
  /** Stays in view between the scrolling content and the bottom bar. */
  footer?: ReactNode;
  /** Pass false for a virtualized list. Without `footer`, it must clear the bottom bar itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function StackScreen({
  title,
  overline,
  headerTrailing,
  dismissKind = 'back',
  dismissButton,
  action,
  footer,
  isScrollable = true,
  children,
}: StackScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [actionHeight, setActionHeight] = useState(0);
  const { contentPadding, topOffset } = useBottomBar(actionHeight);
  // With an action the viewport ends above the bar, so the bar never covers a focused field.
  const viewportMargin = action && !footer ? topOffset : 0;
  const paddingBottom = footer ? 0 : contentPadding - viewportMargin;
  const header = <ScreenHeader title={title} overline={overline} trailing={headerTrailing} />;
  return (
    <KeyboardSafeView>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow"
            style={{ marginBottom: viewportMargin }}
          >
            {header}
            <View className="grow gap-4 px-4" style={{ paddingBottom }}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <>
            {header}
            {children}
          </>
        )}
        {footer && (
          <View className="px-4 pt-3" style={{ paddingBottom: contentPadding }}>
            {footer}
          </View>
        )}
      </View>
      <BottomFade actionHeight={action && isScrollable ? actionHeight : undefined} />
      <BottomBar className={clsx(dismissKind === 'close' && 'justify-center')}>
        {dismissButton ?? <BackButton kind={dismissKind} />}
        {action && (
          <View
            className="flex-1"
            onLayout={event => setActionHeight(event.nativeEvent.layout.height)}
          >
            {action}
          </View>
        )}
      </BottomBar>
    </KeyboardSafeView>
  );
}
