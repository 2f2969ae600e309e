import { momentStrings, tagStrings } from '@fernday/strings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TagPickerSheet } from '@/components/friends/TagPickerSheet';
import { useSharingWarning } from '@/components/notices/useDayContents';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useUser } from '@/hooks/app/useSession';
import type { EditorMoment } from '@/lib/journal/journalTypes';
import { joinSentences } from '@/lib/notices/noticeText';

import { useUpdateDetails } from './useUpdateDetails';

/** A private moment cannot have tags, so tagging it first asks to share it with friends. */
export function TagChip({ moment }: { moment: EditorMoment }): ReactNode {
  const updateDetails = useUpdateDetails(moment.localDate);
  const { friendIds } = useUser();
  const sharingWarning = useSharingWarning(moment);
  const [openSheet, setOpenSheet] = useState<'share' | 'share-picker' | 'picker' | null>(null);
  const needsSharing = moment.visibility === 'private' && friendIds.length > 0;

  /** "Share and tag" shares only now, so that a tagged friend gets one notification for both. */
  function saveTags(taggedUserIds: string[] | null): void {
    if (openSheet === 'share-picker') {
      updateDetails({ visibility: 'friends', taggedUserIds: taggedUserIds ?? [] });
    } else if (taggedUserIds) {
      updateDetails({ taggedUserIds });
    }
    setOpenSheet(null);
  }

  return (
    <>
      <Touchable
        aria-label={momentStrings.tag}
        onPress={() => setOpenSheet(needsSharing ? 'share' : 'picker')}
        className="py-1.5"
      >
        <View className="h-8 w-11 items-center justify-center rounded-full bg-black/55">
          <Icon icon={UserPlus} size={16} tone="onMedia" />
        </View>
      </Touchable>
      <ConfirmSheet
        isOpen={openSheet === 'share'}
        title={tagStrings.shareFirstTitle}
        body={joinSentences([tagStrings.shareFirstBody, sharingWarning])}
        confirmLabel={tagStrings.shareFirstConfirm}
        onConfirm={() => setOpenSheet('share-picker')}
        onClose={() => setOpenSheet(null)}
      />
      <TagPickerSheet
        isOpen={openSheet === 'picker' || openSheet === 'share-picker'}
        moment={moment}
        onClose={saveTags}
      />
    </>
  );
}
