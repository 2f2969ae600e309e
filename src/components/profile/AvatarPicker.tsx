import { AVATAR_CHARACTERS, type AvatarCharacter } from '@fernday/domain';
import { profileStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import { clsx } from 'clsx';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CharacterArt } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/hooks/app/useServices';
import { useToast } from '@/hooks/ui/useToast';
import { type AvatarChoice, pickAvatarPhoto } from '@/lib/profile/avatarChoice';
import { SHADOWS } from '@/theme/fixedColors';

import { Avatar, AvatarPhoto } from './Avatar';

const PREVIEW_SIZE = 116;
const OPTION_WIDTH_FRACTION = 0.145;

interface AvatarPickerProps {
  value: AvatarChoice;
  onChange(value: AvatarChoice): void;
}

export function AvatarPicker({ value, onChange }: AvatarPickerProps): ReactNode {
  const services = useServices();
  const { showErrorToast } = useToast();
  const optionSize = Math.floor(useSafeAreaFrame().width * OPTION_WIDTH_FRACTION);
  const { mutate: pickPhoto, isPending: isPicking } = useMutation({
    mutationFn: () => pickAvatarPhoto(services),
    onSuccess: photo => photo && onChange(photo),
    onError: error => showErrorToast(error),
  });

  function selectCharacter(character: AvatarCharacter): void {
    services.haptics.playEffect('selection');
    onChange({ avatarKind: 'character', avatarValue: character });
  }

  function selectPhoto(): void {
    // Picks are queued, so a second tap would reopen the picker after the first has closed.
    if (!isPicking) {
      pickPhoto();
    }
  }

  return (
    <View className="items-center gap-4">
      <View className="rounded-full" style={SHADOWS.floating}>
        {value.avatarKind === 'picked-photo' ? (
          <AvatarPhoto uri={services.fileSystem.getUri(value.path)} size={PREVIEW_SIZE} />
        ) : (
          <Avatar profile={value} size={PREVIEW_SIZE} />
        )}
      </View>
      <View
        role="radiogroup"
        aria-label={profileStrings.avatar}
        className="flex-row flex-wrap gap-y-1 self-stretch"
      >
        {AVATAR_CHARACTERS.map(character => (
          <AvatarOption
            key={character}
            label={profileStrings.characters[character]}
            isSelected={value.avatarKind === 'character' && value.avatarValue === character}
            onSelect={() => selectCharacter(character)}
          >
            <CharacterArt character={character} size={optionSize} />
          </AvatarOption>
        ))}
        <AvatarOption
          label={profileStrings.choosePhoto}
          isSelected={value.avatarKind !== 'character'}
          onSelect={selectPhoto}
        >
          <View
            className="items-center justify-center rounded-full bg-accent"
            style={{ width: optionSize, height: optionSize }}
          >
            <Icon icon={ImagePlus} size={22} tone="accent" />
          </View>
        </AvatarOption>
      </View>
    </View>
  );
}

interface AvatarOptionProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
  children: ReactNode;
}

function AvatarOption({ label, isSelected, onSelect, children }: AvatarOptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      className="w-1/5 items-center"
    >
      <View
        className={clsx(
          'rounded-full border-2 p-0.5',
          isSelected ? 'border-primary' : 'border-primary/0',
        )}
      >
        {children}
      </View>
    </Touchable>
  );
}
