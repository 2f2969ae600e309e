import type { GlobePost } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ZoomControls } from '@/components/map/ZoomControls';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { useIsOnline } from '@/hooks/device/useDeviceState';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import type { Pin } from '@/lib/globe/pins';
import type { MapCamera } from '@/platform/worldMap';
import { SHADOWS } from '@/theme/fixedColors';

import { GlobeEmptyState } from './GlobeEmptyState';
import { StatusCapsule, TitleCapsule } from './StatusCapsule';

interface MapControlsProps {
  totalCount: number | null;
  /** The carousel takes the position of the zoom controls and of the error card. */
  isCarouselOpen: boolean;
  camera: MapCamera;
  /** The nearest pin, when none is in view. */
  offscreenPin: Pin<GlobePost> | null;
  onMoveCamera(camera: MapCamera): void;
}

interface MapOverlayProps extends MapControlsProps {
  error: Error | null;
  onRetry(): void;
}

/** Renders the map controls, or a card when there is an `error` or `totalCount` is 0. */
export function MapOverlay({ error, onRetry, ...controlsProps }: MapOverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { contentPadding } = useBottomBar();
  const isOnline = useIsOnline();
  const { totalCount, isCarouselOpen } = controlsProps;
  // Offline, pins that have already loaded stay usable.
  const showsError = error !== null && !isCarouselOpen && (isOnline || !totalCount);

  return (
    <View
      className="absolute inset-x-3 items-center justify-end min-[360px]:inset-x-5"
      style={[PASS_THROUGH_STYLE, { top: insets.top, bottom: contentPadding }]}
    >
      {showsError || totalCount === 0 ? (
        <>
          <View className="grow pb-2.5 pt-1.5" style={PASS_THROUGH_STYLE}>
            <TitleCapsule />
          </View>
          <View
            className="w-full max-w-md shrink rounded-[28px] border border-border bg-background"
            style={SHADOWS.floating}
          >
            {/* With its default flexGrow of 1, Yoga would stretch the card to the map's height. */}
            <ScrollView alwaysBounceVertical={false} className="grow-0">
              {showsError ? <ErrorState error={error} onRetry={onRetry} /> : <GlobeEmptyState />}
            </ScrollView>
          </View>
        </>
      ) : (
        <MapControls {...controlsProps} />
      )}
    </View>
  );
}

function MapControls({
  totalCount,
  isCarouselOpen,
  camera,
  offscreenPin,
  onMoveCamera,
}: MapControlsProps): ReactNode {
  return (
    <>
      <View className="flex-1 items-center gap-2.5 pt-1.5" style={PASS_THROUGH_STYLE}>
        <StatusCapsule totalCount={totalCount} />
        {offscreenPin && (
          <Button
            size="small"
            icon={Navigation}
            label={globeStrings.showNearest}
            onPress={() => onMoveCamera({ ...camera, center: offscreenPin.coordinates })}
          />
        )}
      </View>
      {!isCarouselOpen && (
        <View className="mr-1.5 self-end">
          <ZoomControls zoom={camera.zoom} onChange={zoom => onMoveCamera({ ...camera, zoom })} />
        </View>
      )}
    </>
  );
}
