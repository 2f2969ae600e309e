import {
  getMomentId,
  getMomentLink,
  getSealTime,
  isAvatarCharacter,
  type Moment,
  type Profile,
} from '@fernday/domain';
import { widgetStrings } from '@fernday/strings';

import type { Clock } from '@/platform/clock';
import type { FriendWidgetTile, WidgetAvatar, WidgetSnapshot, WidgetTile } from '@/platform/widget';

import { removeExpiredTiles } from './snapshotTiles';

interface FriendMoment {
  moment: Moment;
  profile: Profile | null;
}

export interface WidgetContent {
  ownMoment: Moment | null;
  friendMoments: FriendMoment[];
}

/** The local file of each media key; null or absent when it has not been downloaded. */
export type ImagePaths = Map<string, string | null>;

function getLink({ ownerId, localDate }: Moment): string {
  return getMomentLink(getMomentId(ownerId, localDate));
}

function buildAvatar({ avatarValue }: Profile, imagePaths: ImagePaths): WidgetAvatar | null {
  if (isAvatarCharacter(avatarValue)) {
    return { kind: 'character', character: avatarValue };
  }
  const imagePath = imagePaths.get(avatarValue);
  return imagePath ? { kind: 'photo', imagePath } : null;
}

function buildOwnTile(moment: Moment, imagePaths: ImagePaths, timeZone: string): WidgetTile | null {
  const imagePath = imagePaths.get(moment.thumbKey);
  if (!imagePath) {
    return null;
  }
  return {
    imagePath,
    // The end of `localDate` in the current `timeZone`, which differs from `sealAt` after travel.
    expiresAt: getSealTime(moment.localDate, timeZone).getTime(),
    url: getLink(moment),
    accessibilityLabel: widgetStrings.ownMomentLabel,
  };
}

function buildFriendTile(
  { moment, profile }: FriendMoment,
  imagePaths: ImagePaths,
): FriendWidgetTile | null {
  const imagePath = imagePaths.get(moment.thumbKey);
  if (!imagePath || !profile) {
    return null;
  }
  return {
    imagePath,
    expiresAt: moment.sealAt,
    url: getLink(moment),
    accessibilityLabel: widgetStrings.formatFriendMomentLabel(profile.displayName),
    avatar: buildAvatar(profile, imagePaths),
  };
}

/** Omits a moment that has expired or whose thumbnail is not on the phone. */
export function buildWidgetSnapshot(
  { ownMoment, friendMoments }: WidgetContent,
  imagePaths: ImagePaths,
  clock: Clock,
): WidgetSnapshot {
  const snapshot = {
    ownTile: ownMoment && buildOwnTile(ownMoment, imagePaths, clock.getTimeZone()),
    friendTiles: friendMoments
      .map(moment => buildFriendTile(moment, imagePaths))
      .filter(tile => tile !== null),
  };
  return removeExpiredTiles(snapshot, clock.now());
}
