import type { WidgetSnapshot, WidgetTile } from '@/platform/widget';

export const EMPTY_SNAPSHOT: WidgetSnapshot = { ownTile: null, friendTiles: [] };

export function removeExpiredTiles(snapshot: WidgetSnapshot, now: Date): WidgetSnapshot {
  const { ownTile, friendTiles } = snapshot;
  const isCurrent = (tile: WidgetTile): boolean => now.getTime() < tile.expiresAt;
  return {
    ...snapshot,
    ownTile: ownTile && isCurrent(ownTile) ? ownTile : null,
    friendTiles: friendTiles.filter(isCurrent),
  };
}
