export interface WidgetTile {
  /** The path of a local thumbnail. */
  imagePath: string;
  /** The tile is not shown from this time on, in epoch milliseconds. */
  expiresAt: number;
  /** The `fernday://` URL that a tap opens. */
  url: string;
  accessibilityLabel: string;
}

export interface WidgetSnapshot {
  ownTile: WidgetTile | null;
  friendTiles: WidgetTile[];
}

export interface HomeScreenWidget {
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
