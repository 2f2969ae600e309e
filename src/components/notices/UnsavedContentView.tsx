import { findNamedPlace } from '@fernday/domain';
import { getDisplayName, moodNames, syncStrings, unsavedContentStrings } from '@fernday/strings';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MediaView } from '@/components/moment/MediaView';
import { MoodArt } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useUser } from '@/hooks/app/useSession';
import { useProfiles } from '@/hooks/friends/useProfile';
import { useSharing } from '@/hooks/media/useSharing';
import type { DayUnsavedContent } from '@/lib/journal/journalTypes';

interface UnsavedContentViewProps {
  content: DayUnsavedContent;
  /** The caller asks for confirmation. */
  onDiscard(): void;
}

/** Shows everything in `content`, with the buttons that save, copy or discard it. */
export function UnsavedContentView({ content, onDiscard }: UnsavedContentViewProps): ReactNode {
  const { localDate, media, rawRecord, taggedUserIds } = content;
  const { mood, note = null, place = null } = content.details;
  const { saveMedia, shareText } = useSharing();
  const tagNames = useProfiles(taggedUserIds).map(getDisplayName);
  const namedPlace = findNamedPlace(useUser().placeNames, place);
  const copyableText = note ?? rawRecord ?? '';

  return (
    <View className="gap-3">
      {media && (
        <View className="h-60 w-[180px] self-center overflow-hidden rounded-card bg-muted">
          <MediaView media={media} />
        </View>
      )}
      {note !== null && (
        <View className="rounded-input bg-secondary p-3.5">
          <Text selectable>{note}</Text>
        </View>
      )}
      {(mood || place || tagNames.length > 0) && (
        <View className="flex-row flex-wrap gap-x-1.5">
          {mood && <Chip leading={<MoodArt mood={mood} size={24} />} label={moodNames[mood]} />}
          {place && <Chip icon={MapPin} label={namedPlace?.name ?? place.label} />}
          {tagNames.map((name, index) => (
            <Chip key={taggedUserIds[index]} icon={UserRound} label={name} />
          ))}
        </View>
      )}
      <View className="gap-2">
        {media && (
          <Button
            label={syncStrings.formatSaveMediaLabel(media.mediaType)}
            icon={Download}
            onPress={() => saveMedia({ ...media, localDate })}
          />
        )}
        {copyableText !== '' && (
          <Button
            label={note === null ? unsavedContentStrings.copyRawRecord : syncStrings.copyNote}
            icon={Copy}
            variant="tinted"
            onPress={() => shareText(copyableText)}
          />
        )}
        <Button label={syncStrings.discard} variant="destructiveTinted" onPress={onDiscard} />
      </View>
    </View>
  );
}
