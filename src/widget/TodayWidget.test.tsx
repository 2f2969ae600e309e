import { FRIENDS_LINK, TODAY_LINK } from '@fernday/domain';
import {
  buildWidgetTree,
  type WidgetTree,
} from 'react-native-android-widget/src/api/build-widget-tree';

import { EMPTY_SNAPSHOT } from '@/lib/widget/snapshotTiles';
import type { WidgetSnapshot, WidgetTile } from '@/platform/widget';

import { TodayWidget } from './TodayWidget';
import { WIDGET_PALETTES } from './widgetStyles';

const MEDIUM_WIDTH = 338;
const SMALL_WIDTH = 160;

function createTile(name: string): WidgetTile {
  return {
    imagePath: `/cache/${name}.jpg`,
    expiresAt: 0,
    url: `fernday://moment/${name}`,
    accessibilityLabel: name,
  };
}

const FULL_SNAPSHOT: WidgetSnapshot = {
  ownTile: createTile('sam'),
  friendTiles: [
    { ...createTile('ada'), avatar: { kind: 'character', character: 'fox' } },
    { ...createTile('ben'), avatar: { kind: 'photo', imagePath: '/cache/ben-avatar.jpg' } },
    { ...createTile('cleo'), avatar: null },
  ],
};

function flattenProps({ props, children = [] }: WidgetTree): Record<string, any>[] {
  return [props as object, ...children.flatMap(flattenProps)];
}

/** Returns the props of every native view, root first. */
function renderWidget(
  snapshot: WidgetSnapshot,
  { width = MEDIUM_WIDTH, palette = WIDGET_PALETTES.light } = {},
) {
  return flattenProps(
    buildWidgetTree(
      <TodayWidget snapshot={snapshot} palette={palette} width={width} height={160} />,
    ),
  );
}

function listTapTargets(views: Record<string, any>[]) {
  return views.filter(view => view.clickAction === 'OPEN_URI');
}

function listUrls(views: Record<string, any>[]): string[] {
  return listTapTargets(views).map(view => view.clickActionData.uri);
}

it('links each tile to its own moment', () => {
  expect(listUrls(renderWidget(FULL_SNAPSHOT))).toEqual([
    'fernday://moment/sam',
    'fernday://moment/ada',
    'fernday://moment/ben',
    'fernday://moment/cleo',
  ]);
});

it('labels each tile for a screen reader', () => {
  const tapTargets = listTapTargets(renderWidget(FULL_SNAPSHOT));

  expect(tapTargets.map(view => view.accessibilityLabel)).toEqual(['sam', 'ada', 'ben', 'cleo']);
});

it('loads every image from the phone', () => {
  const imageUris = renderWidget(FULL_SNAPSHOT)
    .map(view => view.image?.uri)
    .filter(uri => uri !== undefined);

  expect(imageUris).toEqual([
    'file:///cache/sam.jpg',
    'file:///cache/ada.jpg',
    { testUri: expect.stringContaining('avatar-fox.png') },
    'file:///cache/ben.jpg',
    'file:///cache/ben-avatar.jpg',
    'file:///cache/cleo.jpg',
  ]);
});

it('invites a capture when there is no moment', () => {
  const views = renderWidget(EMPTY_SNAPSHOT);

  expect(views.map(view => view.text)).toContain('Capture today');
  expect(listUrls(views)).toEqual([TODAY_LINK, FRIENDS_LINK]);
});

it('shows only the own moment when it is narrow', () => {
  expect(listUrls(renderWidget(FULL_SNAPSHOT, { width: SMALL_WIDTH }))).toEqual([
    'fernday://moment/sam',
  ]);
});

it.each([0, 1, 2, 3])('fills its width with %i friends’ tiles', friendCount => {
  const views = renderWidget({
    ...FULL_SNAPSHOT,
    friendTiles: FULL_SNAPSHOT.friendTiles.slice(0, friendCount),
  });

  const [card] = views;
  const tileWidths = listTapTargets(views).map(view => view.width);
  const rowWidth = tileWidths.reduce((sum, width) => sum + card?.separator.size + width);
  expect(rowWidth + card?.padding.left + card?.padding.right).toBeCloseTo(MEDIUM_WIDTH);
});

it.each(['light', 'dark'] as const)('uses the %s card colour', colorScheme => {
  const palette = WIDGET_PALETTES[colorScheme];

  const [card] = renderWidget(EMPTY_SNAPSHOT, { palette });

  expect(card?.backgroundColor).toBe(palette.card);
});

it('shows one tile that opens the app when the snapshot is locked', () => {
  const views = renderWidget({ ownTile: null, friendTiles: [], isLocked: true });

  expect(listTapTargets(views)).toMatchObject([
    { accessibilityLabel: 'Fernday is locked', clickActionData: { uri: 'fernday://today' } },
  ]);
});
