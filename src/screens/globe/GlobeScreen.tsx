import type { GlobePost } from '@fernday/domain';
import { type RouteProp, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { IncrementalMap } from '@/components/map/IncrementalMap';
import { Gradient } from '@/components/ui/Gradient';
import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useToday } from '@/hooks/device/useClock';
import { useOwnPostId } from '@/hooks/globe/useOwnPostId';
import { useBottomBar } from '@/hooks/ui/useBottomBar';
import { useTheme } from '@/hooks/ui/useTheme';
import type { Pin } from '@/lib/globe/pins';
import { listAreaGeohashes } from '@/lib/globe/postQueries';
import { getInitialCamera } from '@/lib/globe/viewport';
import type { TabParamList } from '@/lib/navigation/routes';
import { MAX_MAP_ZOOM, type WorldMapHandle } from '@/platform/worldMap';
import { MAP_COLORS } from '@/theme/mapColors';

import { buildMarker } from './buildMarker';
import { MapOverlay } from './MapOverlay';
import { PostCarousel } from './PostCarousel';
import { useGlobeMap } from './useGlobeMap';
import { useReportSheet } from './useReportSheet';

/** A pin with more posts than this opens the grid screen instead of the carousel. */
const MAX_PAGED_POST_COUNT = 8;

/** The height of the status capsule with its margins, in points. */
const CAPSULE_HEIGHT = 56;

export function GlobeScreen({ route }: { route: RouteProp<TabParamList, 'Globe'> }): ReactNode {
  const { clock, haptics } = useServices();
  const { journal } = useSession();
  const { colorScheme } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const ownPostId = useOwnPostId();
  const { width, height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const { topOffset } = useBottomBar();
  const mapRef = useRef<WorldMapHandle>(null);
  const [initialCamera] = useState(() =>
    getInitialCamera(clock, journal.getEntry(today)?.place ?? null),
  );
  const [carouselHeight, setCarouselHeight] = useState(0);
  const map = useGlobeMap(mapRef, initialCamera, {
    top: top + CAPSULE_HEIGHT,
    bottom: topOffset + carouselHeight,
  });
  const { isPartial, selectedPost, selectPost } = map;
  const { reportSheet, openReport } = useReportSheet(() => selectPost(null));

  const showPost = useEffectEvent((post: GlobePost) => map.openCarousel(post, MAX_MAP_ZOOM));
  useEffect(() => {
    if (route.params) {
      showPost(route.params.post);
    }
  }, [route.params]);

  function showArea(areaPosts: GlobePost[]): void {
    navigation.navigate('GlobeList', { geohashes: listAreaGeohashes(areaPosts) });
  }

  function openPin(pin: Pin<GlobePost>): void {
    haptics.playEffect('selection');
    if (pin.expansionZoom !== null) {
      selectPost(null);
      map.moveCamera({ center: pin.coordinates, zoom: pin.expansionZoom });
    } else if (pin.items.length > MAX_PAGED_POST_COUNT) {
      showArea(pin.items);
    } else {
      map.openCarousel(pin.coverItem);
    }
  }

  const waterColor = MAP_COLORS[colorScheme].water;
  const markers = map.pins.map(pin =>
    buildMarker(pin, {
      isPartial,
      ownPostId,
      selectedPostId: selectedPost?.id,
      onPress: () => openPin(pin),
    }),
  );

  return (
    <View className="flex-1" style={{ backgroundColor: waterColor }}>
      <IncrementalMap
        ref={mapRef}
        colorScheme={colorScheme}
        size={{ width, height }}
        initialCamera={initialCamera}
        markers={markers}
        onCameraChange={map.setCamera}
      />
      {/* Keeps the status bar readable above pins. */}
      <Gradient color={waterColor} bottomOpacity={0} className="inset-x-0 top-0 h-24" />
      <MapOverlay
        totalCount={map.totalCount}
        error={map.error}
        isCarouselOpen={selectedPost !== undefined}
        camera={map.camera}
        offscreenPin={map.offscreenPin}
        onMoveCamera={map.moveCamera}
        onRetry={map.retryLoad}
      />
      {selectedPost && (
        <PostCarousel
          selection={{
            posts: map.carouselPosts,
            hasMorePosts: map.carouselPosts.length < (map.totalCount ?? 0),
            selectedPost,
            ownPostId,
            selectPost,
          }}
          onHeightChange={setCarouselHeight}
          onShowArea={isPartial ? () => showArea([selectedPost]) : undefined}
          onReport={() => openReport(selectedPost.id)}
          onClose={() => selectPost(null)}
        />
      )}
      {reportSheet}
    </View>
  );
}
