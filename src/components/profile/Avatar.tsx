import { isAvatarCharacter, type ProfileAvatar } from '@fernday/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { CharacterArt } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { useMediaUri } from '@/hooks/media/useMediaUri';

interface AvatarProps {
  /** A placeholder is shown while there is no profile. */
  profile: ProfileAvatar | null | undefined;
  size: number;
}

export function Avatar({ profile, size }: AvatarProps): ReactNode {
  if (!profile) {
    return <AvatarPhoto uri={undefined} size={size} />;
  }
  return isAvatarCharacter(profile.avatarValue) ? (
    <CharacterArt character={profile.avatarValue} size={size} />
  ) : (
    <UploadedAvatar mediaKey={profile.avatarValue} size={size} />
  );
}

function UploadedAvatar({ mediaKey, size }: { mediaKey: string; size: number }): ReactNode {
  const { uri } = useMediaUri(mediaKey);
  return <AvatarPhoto uri={uri} size={size} />;
}

export function AvatarPhoto({ uri, size }: { uri: string | undefined; size: number }): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-muted"
      style={{ width: size, height: size }}
    >
      {uri === undefined ? (
        <Icon icon={UserRound} size={size / 2} tone="muted" />
      ) : (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
