import { type Moment, type Place } from '@fernday/domain';
import { placeStrings } from '@fernday/strings';
import { noop } from 'es-toolkit/function/noop';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { MapFrame } from '@/components/map/MapFrame';
import { MapPin } from '@/components/map/MapPin';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useEditPlaceName } from '@/hooks/places/useEditPlaceName';
import { usePlaceName } from '@/hooks/places/usePlaceName';
import { useTheme } from '@/hooks/ui/useTheme';
import { MAX_MAP_ZOOM } from '@/platform/worldMap';

const MAP_HEIGHT = 220;
const SHEET_PADDING = 20;

interface PlaceMapProps {
  moment: Pick<Moment, 'ownerId' | 'place' | 'thumbHash' | 'thumbKey'>;
  place: Place;
}

interface PlaceSheetProps extends PlaceMapProps {
  isOpen: boolean;
  onClose(): void;
  /** Further actions, below the map. */
  children?: ReactNode;
}

/** Shows the `place` of `moment` on a small map. The owner of the moment can name it. */
export function PlaceSheet({
  moment,
  place,
  isOpen,
  onClose,
  children,
}: PlaceSheetProps): ReactNode {
  const isOwnMoment = useSession().userId === moment.ownerId;
  const placeName = usePlaceName(moment);
  const editPlaceName = useEditPlaceName();

  function startNaming(): void {
    onClose();
    editPlaceName(place);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={placeName ?? place.label}
      body={placeName && place.label}
    >
      <PlaceMap moment={moment} place={place} />
      {isOwnMoment && (
        <Button
          variant="tinted"
          icon={Pencil}
          label={placeName ? placeStrings.naming.rename : placeStrings.naming.add}
          onPress={startNaming}
        />
      )}
      {children}
    </Sheet>
  );
}

/** Ignores touches, so that a drag on it moves the sheet. */
function PlaceMap({ moment, place }: PlaceMapProps): ReactNode {
  const { WorldMap } = useServices();
  const { colorScheme } = useTheme();
  const size = { width: useSafeAreaFrame().width - 2 * SHEET_PADDING, height: MAP_HEIGHT };
  return (
    <MapFrame
      accessible
      role="img"
      aria-label={placeStrings.formatMapLabel(place.label)}
      style={size}
    >
      <View className="pointer-events-none flex-1">
        <WorldMap
          key={place.label}
          ref={null}
          colorScheme={colorScheme}
          size={size}
          initialCamera={{ center: place, zoom: MAX_MAP_ZOOM }}
          markers={[]}
          onCameraChange={noop}
        />
        <View className="absolute inset-x-0 bottom-1/2 items-center">
          <MapPin media={moment} />
        </View>
      </View>
    </MapFrame>
  );
}
