'use no memo';

import { widgetStrings } from '@fernday/strings';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  type ImageWidgetSource,
  OverlapWidget,
  TextWidget,
} from 'react-native-android-widget';

import type { FriendWidgetTile, WidgetAvatar, WidgetTile } from '@/platform/widget';
import { AVATAR_IMAGES } from '@/theme/artwork';
import { FIXED_COLORS } from '@/theme/fixedColors';

import { getLinkProps, type TileFrame } from './widgetStyles';

const AVATAR_SIZE = 23;

/** The native code loads `file://` paths, undecoded, although the library's type omits them. */
function getFileSource(path: string): ImageWidgetSource {
  return `file://${path}` as ImageWidgetSource;
}

interface ThumbnailProps {
  tile: WidgetTile;
  frame: TileFrame;
  badge: ReactElement | null;
  badgeAlignment: 'flex-start' | 'center';
}

function Thumbnail({ tile, frame, badge, badgeAlignment }: ThumbnailProps): ReactElement {
  return (
    <OverlapWidget {...getLinkProps(tile.url, tile.accessibilityLabel)} style={frame}>
      <ImageWidget
        image={getFileSource(tile.imagePath)}
        imageWidth={frame.width}
        imageHeight={frame.height}
        radius={frame.borderRadius}
        resizeMode="cover"
        style={styles.fill}
      />
      <FlexWidget style={{ ...styles.fill, ...styles.badgeLayer, alignItems: badgeAlignment }}>
        {badge}
      </FlexWidget>
    </OverlapWidget>
  );
}

function AvatarBadge({ avatar }: { avatar: WidgetAvatar }): ReactElement {
  const image =
    avatar.kind === 'character' ? AVATAR_IMAGES[avatar.character] : getFileSource(avatar.imagePath);
  return (
    <FlexWidget style={styles.avatarRing}>
      <ImageWidget
        image={image}
        imageWidth={AVATAR_SIZE}
        imageHeight={AVATAR_SIZE}
        radius={AVATAR_SIZE / 2}
        resizeMode="cover"
        style={styles.avatar}
      />
    </FlexWidget>
  );
}

export function OwnMomentTile({
  tile,
  frame,
}: {
  tile: WidgetTile;
  frame: TileFrame;
}): ReactElement {
  const badge = <TextWidget text={widgetStrings.today} style={styles.todayCapsule} />;
  return <Thumbnail tile={tile} frame={frame} badge={badge} badgeAlignment="flex-start" />;
}

export function FriendMomentTile({
  tile,
  frame,
}: {
  tile: FriendWidgetTile;
  frame: TileFrame;
}): ReactElement {
  const badge = tile.avatar && <AvatarBadge avatar={tile.avatar} />;
  return <Thumbnail tile={tile} frame={frame} badge={badge} badgeAlignment="center" />;
}

const styles = {
  fill: { width: 'match_parent', height: 'match_parent' },
  badgeLayer: { justifyContent: 'flex-end', paddingBottom: 8 },
  avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE },
  avatarRing: { padding: 1.5, borderRadius: 13, backgroundColor: FIXED_COLORS.white },
  todayCapsule: {
    marginLeft: 8,
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 13,
    backgroundColor: `${FIXED_COLORS.black}80`,
    color: FIXED_COLORS.white,
    fontSize: 12,
    fontWeight: '600',
  },
} as const;
