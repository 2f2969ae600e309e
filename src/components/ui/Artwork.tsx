import type { AvatarCharacter, Mood } from '@fernday/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { AVATAR_IMAGES, MOOD_IMAGES } from '@/theme/artwork';

import { Icon } from './Icon';

export function MoodArt({ mood, size }: { mood: Mood; size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={MOOD_IMAGES[mood]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}

export function CharacterArt({
  character,
  size,
}: {
  character: AvatarCharacter;
  size: number;
}): ReactNode {
  return (
    <Image
      aria-hidden
      source={AVATAR_IMAGES[character]}
      fadeDuration={0}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}

/** Art for an empty state: a character with an icon that names the subject. */
export function BadgedCharacterArt({
  character,
  icon,
}: {
  character: AvatarCharacter;
  icon: LucideIcon;
}): ReactNode {
  return (
    <View>
      <CharacterArt character={character} size={104} />
      <View className="absolute -bottom-1 -right-3 h-12 w-12 items-center justify-center rounded-full border-4 border-background bg-accent">
        <Icon icon={icon} tone="accent" />
      </View>
    </View>
  );
}
