import type { AvatarCharacter } from '@fernday/domain';

export interface WidgetTile {
  /** The path of a local thumbnail. */
  imagePath: string;
  /** The tile is not shown from this time on, in epoch milliseconds. */
  expiresAt: number;
  /** The `fernday://` URL that a tap opens. */
  url: string;
  accessibilityLabel: string;
}

export type WidgetAvatar =
  { kind: 'character'; character: AvatarCharacter } | { kind: 'photo'; imagePath: string };

export interface FriendWidgetTile extends WidgetTile {
  /** Null when the friend's photo could not be downloaded. */
  avatar: WidgetAvatar | null;
}

/** Everything that a widget draws. ios/Shared/WidgetSnapshot.swift decodes the same shape. */
export interface WidgetSnapshot {
  /** Null shows "Capture today". */
  ownTile: WidgetTile | null;
  /** At most three, newest first. */
  friendTiles: FriendWidgetTile[];
  /** When true, there are no tiles and the widget shows only "Fernday is locked". */
  isLocked?: boolean;
}

export interface HomeScreenWidget {
  /** Replaces what every placed widget shows. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
