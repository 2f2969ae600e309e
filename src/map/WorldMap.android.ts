import { createTileMap } from './createTileMap';

/** On Android, react-native-maps draws nothing without a Google Maps key, even from local tiles. */
export const WorldMap = createTileMap('asset:/map-tiles');
