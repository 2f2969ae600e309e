// The library calls widget components as plain functions, so the React Compiler must not add hooks.
'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { WidgetSnapshot, WidgetTile } from '@/platform/widget';

import { CaptureTile, EmptyFriendsTile, LockedTile } from './MessageTiles';
import { FriendMomentTile, OwnMomentTile } from './MomentTiles';
import type { TileFrame, WidgetPalette } from './widgetStyles';

const MIN_WIDTH_WITH_FRIENDS = 240;
const WIDGET_RADIUS = 22;
const WIDGET_PADDING = 9;
const TILE_RADIUS = 14;
const TILE_GAP = 5;
const OWN_TILE_WIDTH_RATIO = 0.41;

interface TodayWidgetProps {
  snapshot: WidgetSnapshot;
  palette: WidgetPalette;
  /** The size that the launcher gives the widget, in dp. */
  width: number;
  height: number;
}

export function TodayWidget({ snapshot, palette, width, height }: TodayWidgetProps): ReactElement {
  const { ownTile, friendTiles } = snapshot;
  const widgetFrame = { width, height, borderRadius: WIDGET_RADIUS };
  if (snapshot.isLocked) {
    return <LockedTile frame={widgetFrame} palette={palette} />;
  }
  if (width < MIN_WIDTH_WITH_FRIENDS) {
    return <OwnTile tile={ownTile} frame={widgetFrame} palette={palette} />;
  }

  const { ownFrame, friendFrame } = getTileFrames(widgetFrame, Math.max(friendTiles.length, 1));
  return (
    <FlexWidget style={{ ...widgetFrame, ...styles.card, backgroundColor: palette.card }}>
      <OwnTile tile={ownTile} frame={ownFrame} palette={palette} />
      {friendTiles.length === 0 && <EmptyFriendsTile frame={friendFrame} palette={palette} />}
      {friendTiles.map(tile => (
        <FriendMomentTile key={tile.url} tile={tile} frame={friendFrame} />
      ))}
    </FlexWidget>
  );
}

interface OwnTileProps {
  tile: WidgetTile | null;
  frame: TileFrame;
  palette: WidgetPalette;
}

function OwnTile({ tile, frame, palette }: OwnTileProps): ReactElement {
  return tile ? (
    <OwnMomentTile tile={tile} frame={frame} />
  ) : (
    <CaptureTile frame={frame} palette={palette} />
  );
}

function getTileFrames(
  widgetFrame: TileFrame,
  friendTileCount: number,
): { ownFrame: TileFrame; friendFrame: TileFrame } {
  const contentWidth = widgetFrame.width - 2 * WIDGET_PADDING;
  const height = widgetFrame.height - 2 * WIDGET_PADDING;
  const ownWidth = contentWidth * OWN_TILE_WIDTH_RATIO;
  const friendWidth = (contentWidth - ownWidth) / friendTileCount - TILE_GAP;
  return {
    ownFrame: { width: ownWidth, height, borderRadius: TILE_RADIUS },
    friendFrame: { width: friendWidth, height, borderRadius: TILE_RADIUS },
  };
}

const styles = {
  card: { flexDirection: 'row', flexGap: TILE_GAP, padding: WIDGET_PADDING },
} as const;
