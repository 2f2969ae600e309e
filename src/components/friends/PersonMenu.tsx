import { USER_REPORT_REASONS } from '@fernday/domain';
import { formatNameWithHandle, personMenuStrings as strings } from '@fernday/strings';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { GlassButton } from '@/components/ui/GlassButton';
import { ReportSheet } from '@/components/ui/ReportSheet';
import { useRelationshipAction, useReportUser } from '@/hooks/friends/useFriendActions';
import { useRelationship } from '@/hooks/friends/useFriends';
import { useProfile } from '@/hooks/friends/useProfile';

/** The button and sheets that remove, block or report a person. */
export function PersonMenu({ userId }: { userId: string }): ReactNode {
  const name = formatNameWithHandle(useProfile(userId));
  const relationship = useRelationship(userId);
  const [openSheet, setOpenSheet] = useState<'menu' | 'remove' | 'block' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const removeAction = useRelationshipAction('removeFriend', userId, closeSheet);
  const blockAction = useRelationshipAction('blockUser', userId, closeSheet);
  const reportUser = useReportUser(userId);

  const actions: SheetAction[] = [
    relationship === 'friend' && {
      label: strings.remove,
      icon: UserMinus,
      onPress: () => setOpenSheet('remove'),
    },
    relationship !== 'blocked' && {
      label: strings.block,
      icon: Ban,
      isDestructive: true,
      onPress: () => setOpenSheet('block'),
    },
    {
      label: strings.report,
      icon: Flag,
      isDestructive: true,
      onPress: () => setOpenSheet('report'),
    },
  ].filter(action => action !== false);

  return (
    <>
      <GlassButton icon={Ellipsis} label={strings.open} onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={name}
        actions={actions}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'remove'}
        title={strings.formatRemoveTitle(name)}
        body={strings.removeBody}
        confirmLabel={strings.removeConfirm}
        isDestructive
        isLoading={removeAction.isPending}
        onConfirm={removeAction.runAction}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'block'}
        title={strings.formatBlockTitle(name)}
        body={strings.blockBody}
        confirmLabel={strings.block}
        isDestructive
        isLoading={blockAction.isPending}
        onConfirm={blockAction.runAction}
        onClose={closeSheet}
      />
      <ReportSheet
        isOpen={openSheet === 'report'}
        title={strings.formatReportTitle(name)}
        body={strings.reportBody}
        reasons={USER_REPORT_REASONS}
        reasonNames={strings.reportReasons}
        confirmLabel={strings.reportConfirm}
        successMessage={strings.reported}
        onSubmit={reportUser}
        onClose={closeSheet}
      />
    </>
  );
}
