import type { Moment } from '@fernday/domain';
import { momentStrings, tagStrings } from '@fernday/strings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';

import { TagPickerSheet } from '@/components/friends/TagPickerSheet';
import { useSharingWarning } from '@/components/notices/useDayContents';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useUser } from '@/hooks/app/useSession';
import { joinSentences } from '@/lib/notices/noticeText';

import { useUpdateDetails } from './useUpdateDetails';

/** A private moment cannot have tags, so tagging it first asks to share it with friends. */
export function TagChip({ moment }: { moment: Moment }): ReactNode {
  const updateDetails = useUpdateDetails(moment.localDate);
  const { friendIds } = useUser();
  const sharingWarning = useSharingWarning(moment);
  const [openSheet, setOpenSheet] = useState<'share' | 'picker' | null>(null);
  const needsSharing = moment.visibility === 'private' && friendIds.length > 0;

  function shareWithFriends(): void {
    updateDetails({ visibility: 'friends' });
    setOpenSheet('picker');
  }

  return (
    <>
      <Chip
        label={momentStrings.tag}
        icon={UserPlus}
        onPress={() => setOpenSheet(needsSharing ? 'share' : 'picker')}
      />
      <ConfirmSheet
        isOpen={openSheet === 'share'}
        title={tagStrings.shareFirstTitle}
        body={joinSentences([tagStrings.shareFirstBody, sharingWarning])}
        confirmLabel={tagStrings.shareFirstConfirm}
        onConfirm={shareWithFriends}
        onClose={() => setOpenSheet(null)}
      />
      <TagPickerSheet
        isOpen={openSheet === 'picker'}
        moment={moment}
        onChange={taggedUserIds => updateDetails({ taggedUserIds })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
