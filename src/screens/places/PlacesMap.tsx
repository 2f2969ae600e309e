import { placeStrings } from '@fernday/strings';
import { sumBy } from 'es-toolkit/math/sumBy';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import { IncrementalMap } from '@/components/map/IncrementalMap';
import { MapFrame } from '@/components/map/MapFrame';
import { MapPin } from '@/components/map/MapPin';
import { ZoomControls } from '@/components/map/ZoomControls';
import { useServices } from '@/hooks/app/useServices';
import { useUser } from '@/hooks/app/useSession';
import { useTheme } from '@/hooks/ui/useTheme';
import { createPinIndex, findPin, type Pin, selectPins } from '@/lib/globe/pins';
import { getRelativeDistance } from '@/lib/globe/viewport';
import { fitCamera } from '@/lib/places/fitCamera';
import { getPlaceTitle, type JournalPlace } from '@/lib/places/journalPlaces';
import type { MapMarker, WorldMapHandle } from '@/platform/worldMap';

import { PlaceCard } from './PlaceCard';
import { PlaceList } from './PlaceList';
import { MIN_MAP_HEIGHT, useEstimatedMapSize } from './useEstimatedMapSize';

/** Beyond this relative distance from the centre, the map's edge or controls can cover a pin. */
const MAX_VISIBLE_DISTANCE = 0.6;

interface PlacesMapProps {
  places: readonly JournalPlace[];
  /** Is selected until the user selects another place. */
  mainPlace: JournalPlace;
}

export function PlacesMap({ places, mainPlace }: PlacesMapProps): ReactNode {
  const { haptics } = useServices();
  const { colorScheme } = useTheme();
  const { hiddenDates } = useUser();
  const mapRef = useRef<WorldMapHandle>(null);
  const [size, setSize] = useState(useEstimatedMapSize());
  const [initialCamera] = useState(() => fitCamera(mainPlace, places, size));
  const [camera, setCamera] = useState(initialCamera);
  const [selectedKey, setSelectedKey] = useState(mainPlace.key);
  const [listsAllPlaces, setListsAllPlaces] = useState(false);

  const viewport = { ...camera, ...size };
  const pinIndex = useMemo(() => createPinIndex(places), [places]);
  const selectedPlace = places.find(place => place.key === selectedKey) ?? mainPlace;
  const selectedPin = findPin(pinIndex, selectedPlace, camera.zoom);

  function selectPlace(place: JournalPlace): void {
    setSelectedKey(place.key);
    if (getRelativeDistance(viewport, place) > MAX_VISIBLE_DISTANCE) {
      mapRef.current?.animateCamera({ center: place, zoom: camera.zoom });
    }
  }

  /** The first press selects `pin`, and a second one zooms in until it splits. */
  function pressPin({ coverItem, expansionZoom }: Pin<JournalPlace>): void {
    haptics.playEffect('selection');
    setListsAllPlaces(false);
    if (coverItem !== selectedPin?.coverItem) {
      setSelectedKey(coverItem.key);
    } else if (expansionZoom !== null) {
      mapRef.current?.animateCamera({ center: selectedPlace, zoom: expansionZoom });
    }
  }

  const markers = selectPins(pinIndex, viewport).map((pin): MapMarker => {
    const { coverItem: place, items } = pin;
    const momentCount = sumBy(items, item => item.entries.length);
    const title = placeStrings.formatClusterTitle(getPlaceTitle(place), items.length - 1);
    return {
      id: place.key,
      // The centre of a cluster can be a position that the user has never visited.
      coordinates: { lat: place.lat, lon: place.lon },
      accessibilityLabel: placeStrings.formatPlaceLabel(title, momentCount),
      content: (
        <MapPin
          media={place.entries.find(entry => !hiddenDates.includes(entry.localDate)) ?? null}
          badge={momentCount > 1 ? String(momentCount) : undefined}
          isSelected={place === selectedPin?.coverItem}
        />
      ),
      onPress: () => pressPin(pin),
    };
  });

  return (
    <View className="grow gap-2.5 px-3.5 pt-1">
      <MapFrame
        className="grow"
        style={{ minHeight: MIN_MAP_HEIGHT }}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        <IncrementalMap
          ref={mapRef}
          colorScheme={colorScheme}
          size={size}
          initialCamera={initialCamera}
          markers={markers}
          onCameraChange={setCamera}
        />
        <View className="absolute right-2 top-2">
          <ZoomControls
            zoom={camera.zoom}
            onChange={zoom => mapRef.current?.animateCamera({ ...camera, zoom })}
          />
        </View>
        {selectedPin && places.length > 1 && (
          <PlaceList
            key={listsAllPlaces ? 'all' : selectedPin.coverItem.key}
            places={listsAllPlaces ? places : selectedPin.items}
            totalCount={places.length}
            selectedPlace={selectedPlace}
            onSelect={selectPlace}
            onListAll={() => setListsAllPlaces(true)}
          />
        )}
      </MapFrame>
      <PlaceCard key={selectedPlace.key} place={selectedPlace} />
    </View>
  );
}
