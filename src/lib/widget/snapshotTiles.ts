import type { WidgetSnapshot, WidgetTile } from '@/platform/widget';

export const EMPTY_SNAPSHOT: WidgetSnapshot = { ownTile: null, friendTiles: [] };

export function removeExpiredTiles(
  { ownTile, friendTiles }: WidgetSnapshot,
  now: Date,
): WidgetSnapshot {
  const isCurrent = (tile: WidgetTile): boolean => now.getTime() < tile.expiresAt;
  return {
    ownTile: ownTile && isCurrent(ownTile) ? ownTile : null,
    friendTiles: friendTiles.filter(isCurrent),
  };
}
