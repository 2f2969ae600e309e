import { formatLocalDate, syncStrings } from '@fernday/strings';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { DiscardSheet } from '@/components/moment/DiscardSheet';
import { MediaImage } from '@/components/moment/MediaImage';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useJournalValue } from '@/hooks/journal/useJournal';
import { useMediaSharing } from '@/hooks/media/useMediaSharing';
import { useToast } from '@/hooks/ui/useToast';
import type { DayUnsavedContent } from '@/lib/journal/journalTypes';

/** Offers to save each capture or note that could not become part of its moment. */
export function RejectedContentNotices(): ReactNode {
  const contents = useJournalValue(state => state.unsavedContents);
  return contents.map(content => <RejectedContentNotice key={content.id} content={content} />);
}

function RejectedContentNotice({ content }: { content: DayUnsavedContent }): ReactNode {
  const { shareSheet } = useServices();
  const { journal } = useSession();
  const { showErrorToast } = useToast();
  const { saveMedia } = useMediaSharing();
  const [openSheet, setOpenSheet] = useState<'review' | 'discard' | null>(null);
  const { id, localDate, media, reason } = content;
  const { note = null } = content.details;
  return (
    <Notice
      icon={CircleAlert}
      iconColor="orange"
      title={syncStrings.formatRejectedNotice(formatLocalDate(localDate, 'dayMonth'))}
      body={syncStrings.unsavedReasons[reason]}
    >
      <Button
        label={syncStrings.review}
        variant="tinted"
        size="small"
        onPress={() => setOpenSheet('review')}
      />
      <Sheet
        isOpen={openSheet === 'review'}
        title={syncStrings.rejectedTitle}
        onClose={() => setOpenSheet(null)}
      >
        {media && (
          <View className="h-56 overflow-hidden rounded-card bg-muted">
            <MediaImage
              media={media}
              photoKey={media.mediaType === 'photo' ? media.mediaKey : undefined}
            />
          </View>
        )}
        {note !== null && (
          <View className="rounded-input bg-secondary p-3.5">
            <Text selectable>{note}</Text>
          </View>
        )}
        <View className="gap-2.5">
          {media && (
            <Button
              label={syncStrings.formatSaveMediaLabel(media.mediaType)}
              icon={Download}
              onPress={() => saveMedia({ ...media, localDate })}
            />
          )}
          {note !== null && (
            <Button
              label={syncStrings.copyNote}
              icon={Copy}
              variant="tinted"
              onPress={() => shareSheet.shareText(note).catch(showErrorToast)}
            />
          )}
          <Button
            label={syncStrings.discard}
            variant="destructiveTinted"
            onPress={() => setOpenSheet('discard')}
          />
        </View>
      </Sheet>
      <DiscardSheet
        isOpen={openSheet === 'discard'}
        onDiscard={() => journal.discardUnsavedContent(localDate, id)}
        onClose={() => setOpenSheet(null)}
      />
    </Notice>
  );
}
