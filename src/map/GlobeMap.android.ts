import { createTileMap } from './createTileMap';

/** On Android, react-native-maps draws nothing without a Google Maps key, even from local tiles. */
export const GlobeMap = createTileMap('asset:/map-tiles');
