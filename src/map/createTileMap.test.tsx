import { render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { type MapCamera, type MapMarker, MARKER_SIZE, MAX_MAP_ZOOM } from '@/platform/worldMap';
import { runAndSettle } from '@/testing/renderApp';

import { createTileMap } from './createTileMap';

const TileMap = createTileMap('asset:/map-tiles');
const SIZE = { width: 400, height: 800 };

/** At zoom 3, 256 points are 45° of longitude. */
const INITIAL_CAMERA = { center: { lat: 0, lon: 0 }, zoom: 3 };

async function renderMap(markers: MapMarker[] = []) {
  const onCameraChange = jest.fn<void, [MapCamera]>();
  render(
    <GestureHandlerRootView>
      <TileMap
        ref={null}
        colorScheme="dark"
        size={SIZE}
        initialCamera={INITIAL_CAMERA}
        markers={markers}
        onCameraChange={onCameraChange}
      />
    </GestureHandlerRootView>,
  );
  await runAndSettle();
  return onCameraChange;
}

/** Performs a gesture that ends with `event`, and returns the camera that the map reports. */
async function performGesture(testId: string, event: object): Promise<MapCamera | undefined> {
  const onCameraChange = await renderMap();
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { ...event, state: State.ACTIVE },
      { ...event, state: State.ACTIVE },
      { ...event, state: State.END },
    ]),
  );
  return onCameraChange.mock.lastCall?.[0];
}

it('shows the bundled tiles of its colour scheme', async () => {
  await renderMap();

  const uris = screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);
  expect(uris).toContain('asset:/map-tiles/dark/3/4/4.png');
});

it('puts a marker above its point', async () => {
  const coordinates = INITIAL_CAMERA.center;
  await renderMap([
    { id: 'pin', coordinates, accessibilityLabel: 'Pin', content: null, onPress: jest.fn() },
  ]);

  expect(screen.getByTestId('map-marker')).toHaveStyle({
    transform: [{ translateX: 200 - MARKER_SIZE / 2 }, { translateY: 400 - MARKER_SIZE }],
  });
});

it('follows a pan', async () => {
  const camera = await performGesture('map-pan', { translationX: -256, velocityX: 0 });

  expect(camera?.center.lon).toBeCloseTo(45);
});

it('continues after a fling', async () => {
  const camera = await performGesture('map-pan', { translationX: -256, velocityX: -1_024 });

  expect(camera?.center.lon).toBeCloseTo(90);
});

it('clamps a pan to the bounds of the map', async () => {
  const camera = await performGesture('map-pan', { translationY: 5_000 });

  expect(camera?.center.lat).toBeCloseTo(73.2, 1);
});

it('keeps the location between the fingers in place during a pinch', async () => {
  const camera = await performGesture('map-pinch', { scale: 2, focalX: 328, focalY: 400 });

  expect(camera).toEqual({ center: { lat: 0, lon: 11.25 }, zoom: 4 });
});

it('limits the zoom of a pinch', async () => {
  const camera = await performGesture('map-pinch', { scale: 100 });

  expect(camera?.zoom).toBe(MAX_MAP_ZOOM);
});

it('zooms in one level on a double tap', async () => {
  const camera = await performGesture('map-double-tap', { x: 200, y: 400 });

  expect(camera).toEqual({ ...INITIAL_CAMERA, zoom: 4 });
});
