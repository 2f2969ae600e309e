import { type Moment, momentSchema, profileSchema } from '@fernday/domain';
import { z } from 'zod';

import type { Services } from '@/lib/services';
import { getAccountStorageKey } from '@/lib/storage/accountStorage';
import { readReplaceableRecord, type RecordFormat, writeRecord } from '@/lib/storage/storedRecord';

const MAX_FRIEND_TILE_COUNT = 3;

const friendMomentSchema = z.object({ moment: momentSchema, profile: profileSchema.nullable() });
export type FriendMoment = z.infer<typeof friendMomentSchema>;

const widgetContentSchema = z.object({
  ownMoment: momentSchema.nullable(),
  friendMoments: z.array(friendMomentSchema),
});

/** The input of a snapshot. It holds media keys instead of paths, so a stored copy stays valid. */
export type WidgetContent = z.infer<typeof widgetContentSchema>;

const CONTENT_FORMAT: RecordFormat<WidgetContent> = { schema: widgetContentSchema, migrations: [] };

export const EMPTY_CONTENT: WidgetContent = { ownMoment: null, friendMoments: [] };

export function selectNewestMoments(moments: Moment[]): Moment[] {
  return [...moments]
    .sort((first, second) => second.capturedAt - first.capturedAt)
    .slice(0, MAX_FRIEND_TILE_COUNT);
}

export function listThumbnailKeys({ ownMoment, friendMoments }: WidgetContent): string[] {
  const moments = [ownMoment, ...friendMoments.map(({ moment }) => moment)];
  return moments.flatMap(moment => moment?.thumbKey ?? []);
}

export function listAvatarKeys({ friendMoments }: WidgetContent): string[] {
  return friendMoments.flatMap(({ profile }) =>
    profile?.avatarKind === 'photo' ? profile.avatarValue : [],
  );
}

function getStorageKey(userId: string): string {
  return getAccountStorageKey(userId, 'cache', 'widget-content');
}

export async function readWidgetContent(
  services: Pick<Services, 'logger' | 'storage'>,
  userId: string,
): Promise<WidgetContent> {
  return (
    (await readReplaceableRecord(services, getStorageKey(userId), CONTENT_FORMAT)) ?? EMPTY_CONTENT
  );
}

export function writeWidgetContent(
  services: Pick<Services, 'storage'>,
  userId: string,
  content: WidgetContent,
): Promise<void> {
  return writeRecord(services, getStorageKey(userId), CONTENT_FORMAT, content);
}
