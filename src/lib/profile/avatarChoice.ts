import {
  AVATAR_MAX_LONG_EDGE_PX,
  getAvatarKey,
  PHOTO_JPEG_QUALITY,
  type ProfileAvatar,
} from '@fernday/domain';
import { v4 as createUuid } from 'uuid';

import type { Services } from '@/lib/services';

/** A photo from the library that has not been uploaded yet. */
interface PickedPhoto {
  avatarKind: 'picked-photo';
  path: string;
}

export type AvatarChoice = ProfileAvatar | PickedPhoto;

/** Opens the photo library and re-encodes the choice, which drops its metadata. Null on cancel. */
export async function pickAvatarPhoto({
  fileSystem,
  imagePicker,
  mediaProcessor,
}: Pick<Services, 'fileSystem' | 'imagePicker' | 'mediaProcessor'>): Promise<PickedPhoto | null> {
  const originalPath = await imagePicker.pickPhoto();
  if (originalPath === null) {
    return null;
  }
  try {
    const path = await mediaProcessor.resizePhoto(originalPath, {
      maxLongEdgePx: AVATAR_MAX_LONG_EDGE_PX,
      quality: PHOTO_JPEG_QUALITY,
    });
    return { avatarKind: 'picked-photo', path };
  } finally {
    await fileSystem.removePath(originalPath);
  }
}

/** Returns the profile fields for `choice`, uploading it first when it is a new photo. */
export async function uploadAvatar(
  { repositories }: Pick<Services, 'repositories'>,
  userId: string,
  choice: AvatarChoice,
  signal?: AbortSignal,
): Promise<ProfileAvatar> {
  if (choice.avatarKind !== 'picked-photo') {
    return { avatarKind: choice.avatarKind, avatarValue: choice.avatarValue };
  }
  const key = getAvatarKey(userId, createUuid());
  await repositories.media.put(key, choice.path, signal);
  return { avatarKind: 'photo', avatarValue: key };
}
