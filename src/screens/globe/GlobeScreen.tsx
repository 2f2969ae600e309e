import type { GlobePost } from '@fernday/domain';
import { globeStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IncrementalMap } from '@/components/map/IncrementalMap';
import { Gradient } from '@/components/ui/Gradient';
import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useToday } from '@/hooks/device/useClock';
import { useMapPosts } from '@/hooks/globe/useMapPosts';
import { useTheme } from '@/hooks/ui/useTheme';
import { createPinIndex, findOffscreenPin, type Pin, selectPins } from '@/lib/globe/pins';
import { listAreaGeohashes } from '@/lib/globe/postQueries';
import { getInitialCamera } from '@/lib/globe/viewport';
import type { GlobeMapHandle, MapCamera, MapMarker } from '@/platform/globeMap';
import { MAP_COLORS } from '@/theme/mapColors';

import { MapOverlay } from './MapOverlay';
import { PinThumbnail } from './PinThumbnail';
import { PostViewer } from './PostViewer';

/** A pin with more posts than this opens the grid screen instead of the paged sheet. */
const MAX_PAGED_POST_COUNT = 8;

export function GlobeScreen(): ReactNode {
  const { clock, haptics } = useServices();
  const { journal } = useSession();
  const { colorScheme } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const { width, height } = useSafeAreaFrame();
  const mapRef = useRef<GlobeMapHandle>(null);
  const [initialCamera] = useState(() =>
    getInitialCamera(clock, journal.getEntry(today)?.place ?? null),
  );
  const [camera, setCamera] = useState(initialCamera);
  const [pinPostIds, setPinPostIds] = useState<string[]>([]);
  const [selectedPostId, setSelectedPostId] = useState<string | null>(null);

  const waterColor = MAP_COLORS[colorScheme].water;
  const viewport = { ...camera, width, height };
  const { posts, totalCount, isPartial, error, retryLoad } = useMapPosts(viewport);
  const pinIndex = useMemo(() => createPinIndex(sortBy(posts, ['samplingKey'])), [posts]);
  const pinPosts = pinPostIds
    .map(postId => posts.find(({ id }) => id === postId))
    .filter(post => post !== undefined);

  function moveCamera(target: MapCamera): void {
    mapRef.current?.animateCamera(target);
  }

  function showArea(areaPosts: GlobePost[]): void {
    navigation.navigate('GlobeList', { geohashes: listAreaGeohashes(areaPosts) });
  }

  function openPin(pin: Pin<GlobePost>): void {
    haptics.playEffect('selection');
    if (pin.expansionZoom !== null) {
      moveCamera({ center: pin.coordinates, zoom: pin.expansionZoom });
    } else if (pin.items.length > MAX_PAGED_POST_COUNT) {
      showArea(pin.items);
    } else {
      setPinPostIds(pin.items.map(({ id }) => id));
      setSelectedPostId(pin.coverItem.id);
    }
  }

  const markers = selectPins(pinIndex, viewport).map((pin): MapMarker => ({
    id: pin.coverItem.id,
    coordinates: pin.coordinates,
    accessibilityLabel:
      pin.items.length > 1
        ? globeStrings.describeCluster(pin.items.length, pin.coverItem)
        : globeStrings.describePost(pin.coverItem),
    content: <PinThumbnail pin={pin} isPartial={isPartial} />,
    onPress: () => openPin(pin),
  }));

  return (
    <View className="flex-1" style={{ backgroundColor: waterColor }}>
      <IncrementalMap
        ref={mapRef}
        colorScheme={colorScheme}
        size={{ width, height }}
        initialCamera={initialCamera}
        markers={markers}
        onCameraChange={setCamera}
      />
      {/* Keeps the status bar readable above pins. */}
      <Gradient
        topColor={waterColor}
        bottomColor={waterColor}
        bottomOpacity={0}
        className="inset-x-0 top-0 h-24"
      />
      <MapOverlay
        totalCount={totalCount}
        error={error}
        camera={camera}
        offscreenPin={findOffscreenPin(pinIndex, viewport)}
        onMoveCamera={moveCamera}
        onRetry={retryLoad}
      />
      <PostViewer
        posts={pinPosts}
        selectedPostId={selectedPostId}
        onSelect={setSelectedPostId}
        onShowArea={isPartial ? () => showArea(pinPosts) : undefined}
      />
    </View>
  );
}
