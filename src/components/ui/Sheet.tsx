import { commonStrings } from '@fernday/strings';
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, type Text as NativeText, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/hooks/app/useServices';
import { useTimeout } from '@/hooks/ui/useTimeout';
import { ToastInsetContext } from '@/hooks/ui/useToast';

import { KeyboardSafeView } from './KeyboardSafeView';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SLIDE_ANIMATION = { duration: 260, easing: Easing.out(Easing.cubic) };
const MIN_BOTTOM_PADDING = 16;

/** The library ignores a move to position 0, so a sheet never fills its container. */
const MIN_TOP_GAP = 1;

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  /** Called when the sheet has slid in, which is the time to focus a field inside it. */
  onOpened?(): void;
  title: string;
  /** A hidden title still names the sheet for screen readers. */
  isTitleHidden?: boolean;
  /** A button beside the title. Both stay in view while the content scrolls. */
  headerAction?: ReactNode;
  /** Explanatory text below the title. */
  body?: string;
  /** Set to false when the content scrolls by itself or `onClose` may decline to close. */
  isSwipeEnabled?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onClose, title } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useTimeout(isMounted && !isOpen, SLIDE_ANIMATION.duration, () => setIsMounted(false));

  return (
    isMounted && (
      <Overlay isOpen={isOpen} label={title} onClose={onClose}>
        <SheetSurface {...props} />
      </Overlay>
    )
  );
}

function SheetSurface({
  isOpen,
  onClose,
  onOpened,
  title,
  isTitleHidden = false,
  headerAction,
  body,
  isSwipeEnabled = true,
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const frame = useSafeAreaFrame();
  const toastInset = useContext(ToastInsetContext);
  const [containerHeight, setContainerHeight] = useState(frame.height);
  const [hasOpened, setHasOpened] = useState(false);
  const titleRef = useRef<NativeText>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  // Only once: the library also reports each later change of the sheet's height.
  useEffect(() => {
    if (hasOpened && titleRef.current) {
      screenReader.focusView(titleRef.current);
    }
  }, [hasOpened, screenReader]);

  function handleOpened(): void {
    setHasOpened(true);
    onOpened?.();
  }

  const heading = !isTitleHidden && (
    <Text ref={titleRef} variant="heading" role="heading">
      {title}
    </Text>
  );

  return (
    <KeyboardSafeView>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={commonStrings.dismiss}
          onPress={() => onClose()}
          onLayout={event => setContainerHeight(event.nativeEvent.layout.height)}
          className="flex-1 bg-black/45"
        />
      </Animated.View>
      <BottomSheet
        // An open sheet keeps its height when the window is resized, as on a foldable phone.
        key={frame.width}
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={SLIDE_ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={isSwipeEnabled}
        enableContentPanningGesture={isSwipeEnabled}
        maxDynamicContentSize={containerHeight - insets.top - toastInset - MIN_TOP_GAP}
        topInset={insets.top}
        onChange={index => index === 0 && handleOpened()}
        onClose={() => isOpen && onClose()}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={headerAction ? [0] : undefined}
        >
          {headerAction && (
            <View>
              <View className="flex-row items-center gap-3 bg-card px-5 pb-2">
                <View className="flex-1">{heading}</View>
                {headerAction}
              </View>
            </View>
          )}
          <View
            className="gap-4 px-5"
            style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
          >
            {!headerAction && heading}
            {body !== undefined && (
              <Text tone="muted" className="-mt-2">
                {body}
              </Text>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </KeyboardSafeView>
  );
}

function SheetBackground(): ReactNode {
  return <View className="pointer-events-none absolute inset-0 rounded-t-[28px] bg-card" />;
}

function SheetHandle(): ReactNode {
  return <View className="mb-4 mt-2.5 h-1 w-9 self-center rounded-full bg-muted-foreground/40" />;
}
