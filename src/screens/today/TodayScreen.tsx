import type { LocalDate } from '@fernday/domain';
import { formatLocalDate, tabStrings } from '@fernday/strings';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useNoteSheet } from '@/components/editor/useNoteSheet';
import { OnThisDay } from '@/components/history/OnThisDay';
import { TabScreen } from '@/components/layout/TabScreen';
import { PlaceNameSheetProvider } from '@/components/places/PlaceNameSheetProvider';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { useServices } from '@/hooks/app/useServices';
import { useToday } from '@/hooks/device/useClock';
import { useIsScreenVisible } from '@/hooks/device/useDeviceState';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import { createShutter } from '@/lib/capture/shutter';

import { CameraPanel } from './CameraPanel';
import { OfferCard } from './OfferCard';
import { RecapCards } from './RecapCards';
import { ScrollHint } from './ScrollHint';
import { TodayDetails } from './TodayDetails';
import { TodayMedia } from './TodayMedia';
import { TodayNotices } from './TodayNotices';
import { useCaptureChoicePrompt } from './useCaptureChoicePrompt';
import { useFrameHeights } from './useFrameHeights';
import { useTodayCapture } from './useTodayCapture';

export function TodayScreen(): ReactNode {
  const services = useServices();
  const { contentPadding } = useBottomBar();
  const today = useToday();
  const capture = useTodayCapture(today);
  const { noteSheet, isNoteOpen, editNote } = useNoteSheet();
  const [shutter] = useState(() => createShutter(services));
  const isRecording = useStore(shutter.stateStore, state => state.phase === 'recording');
  // Storing the date instead of a boolean ends the retake when `today` changes.
  const [retakeDate, setRetakeDate] = useState<LocalDate | null>(null);
  const isRetaking = Boolean(capture) && retakeDate === today;
  const visibleCapture = isRetaking ? null : capture;
  const [noticesHeight, setNoticesHeight] = useState(0);
  const { mediaHeight, cameraHeight } = useFrameHeights(noticesHeight);
  const isScreenVisible = useIsScreenVisible();
  useBackButton(isRetaking && isScreenVisible, () => setRetakeDate(null));
  useCaptureChoicePrompt(isScreenVisible && !isRetaking && !isNoteOpen);

  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const momentHeightRef = useRef(0);
  const scrollHint = !isRetaking && (
    <ScrollHint
      onPress={() =>
        scrollViewRef.current?.scrollTo({
          y: noticesHeight + momentHeightRef.current,
          animated: !isMotionReduced,
        })
      }
    />
  );

  return (
    <TabScreen title={tabStrings.today} overline={formatLocalDate(today, 'weekdayDayMonth')}>
      <ScrollView
        ref={scrollViewRef}
        scrollEnabled={!isRecording}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: contentPadding }}
      >
        <View
          className="px-3"
          onLayout={event => setNoticesHeight(event.nativeEvent.layout.height)}
        >
          <TodayNotices />
        </View>
        <View
          className="gap-2.5 px-3"
          onLayout={event => {
            momentHeightRef.current = event.nativeEvent.layout.height;
          }}
        >
          <View
            className="overflow-hidden rounded-media bg-muted"
            style={{ minHeight: visibleCapture ? mediaHeight : cameraHeight }}
          >
            <CameraPanel
              shutter={shutter}
              isVisible={visibleCapture === null}
              isRetaking={isRetaking}
              scrollHint={scrollHint}
              onRetakeEnd={() => setRetakeDate(null)}
            />
            <PlaceNameSheetProvider>
              {visibleCapture && (
                <TodayMedia
                  key={visibleCapture.mediaKey}
                  capture={visibleCapture}
                  scrollHint={scrollHint}
                  onRetake={() => setRetakeDate(today)}
                />
              )}
            </PlaceNameSheetProvider>
          </View>
          {visibleCapture && <TodayDetails capture={visibleCapture} onEditNote={editNote} />}
        </View>
        <DeferredMount>
          <OnThisDay />
          <RecapCards />
          <OfferCard />
        </DeferredMount>
      </ScrollView>
      {noteSheet}
      <DoubleTapGuard contentKey={visibleCapture ? 'moment' : 'camera'} />
    </TabScreen>
  );
}
