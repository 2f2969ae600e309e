import { formatFullDate, momentStrings, syncStrings } from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { GlassButton } from '@/components/ui/GlassButton';
import { useSession, useUser } from '@/hooks/app/useSession';
import { useIsSealed, useToday } from '@/hooks/device/useClock';
import { useSharing } from '@/hooks/media/useSharing';
import { useSetDateHidden } from '@/hooks/settings/useSetDateHidden';
import { useUpdateUser } from '@/hooks/settings/useUpdateUser';
import { useToast } from '@/hooks/ui/useToast';
import type { JournalEntry } from '@/lib/journal/journalTypes';
import { waitForDeletion } from '@/lib/notices/pendingDeletion';

const strings = momentStrings.detail;

export function MomentMenu({ entry }: { entry: JournalEntry }): ReactNode {
  const navigation = useNavigation();
  const { journal } = useSession();
  const { showToast, showErrorToast } = useToast();
  const { saveMedia, shareMedia } = useSharing();
  const today = useToday();
  const isSealed = useIsSealed(entry);
  const isHidden = useUser().hiddenDates.includes(entry.localDate);
  const setDateHidden = useSetDateHidden();
  const updateUser = useUpdateUser();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);

  function deleteMoment(): void {
    setOpenSheet(null);
    journal.deleteMoment(entry.localDate).then(async () => {
      navigation.goBack();
      await waitForDeletion(journal, entry.localDate);
      if (journal.getEntry(entry.localDate) === null) {
        showToast(momentStrings.delete.done);
      }
      // A moment whose deletion came too late returns, and must stay hidden.
      const isRetained = journal.store
        .getState()
        .retainedContents.some(({ localDate }) => localDate === entry.localDate);
      if (isHidden && !isRetained) {
        updateUser({ kind: 'hidden-date', localDate: entry.localDate, isHidden: false });
      }
    }, showErrorToast);
  }

  const deleteAction: SheetAction = {
    label: momentStrings.delete.action,
    icon: Trash,
    isDestructive: true,
    onPress: () => setOpenSheet('delete'),
  };
  const actions: SheetAction[] = [
    {
      label: strings.formatShareLabel(entry.mediaType),
      icon: Share,
      onPress: () => shareMedia(entry),
    },
    {
      label: syncStrings.formatSaveMediaLabel(entry.mediaType),
      icon: Download,
      onPress: () => saveMedia(entry),
    },
    {
      label: isHidden ? strings.unhide : strings.hide,
      icon: isHidden ? Eye : EyeOff,
      onPress: () => setDateHidden(entry.localDate, !isHidden),
    },
    ...(isSealed ? [] : [deleteAction]),
  ];

  return (
    <>
      <GlassButton icon={Ellipsis} label={strings.more} onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={formatFullDate(entry.localDate, today)}
        actions={actions}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete' && !isSealed}
        title={momentStrings.delete.title}
        body={momentStrings.delete.body}
        confirmLabel={momentStrings.delete.confirm}
        isDestructive
        onConfirm={deleteMoment}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
