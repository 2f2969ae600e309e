import type { Moment } from '@fernday/domain';
import {
  commonStrings,
  formatSyncStatus,
  importedMomentStrings,
  momentStrings,
} from '@fernday/strings';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MediaCapsuleButton } from '@/components/ui/MediaCapsule';
import { PASS_THROUGH_STYLE } from '@/components/ui/passThroughStyle';
import { Sheet } from '@/components/ui/Sheet';
import { useSession } from '@/hooks/app/useSession';
import { useIsSealed, useIsUndoable } from '@/hooks/device/useClock';
import type { SyncStatus } from '@/lib/journal/journalTypes';

import { SYNC_STATUS_ICONS } from './momentIcons';

const strings = momentStrings.sealing;

interface StatusCapsulesProps {
  moment: Pick<Moment, 'importedFrom' | 'ownerId' | 'permanentAt' | 'sealAt' | 'state'>;
  syncStatus?: SyncStatus;
}

/** Shows whether `moment` is saved and sealed. A press explains sealing. */
export function StatusCapsules({ moment, syncStatus }: StatusCapsulesProps): ReactNode {
  const navigation = useNavigation();
  const isSealed = useIsSealed(moment);
  const isUndoable = useIsUndoable(moment);
  const isOwn = useSession().userId === moment.ownerId;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPermanent = isSealed && !isUndoable;
  const { draft, sealed, friendBody } = moment.importedFrom
    ? importedMomentStrings.sealing
    : strings;
  const explanation = isPermanent ? sealed : draft;
  const capsuleProps = { maxLineCount: 2, onPress: () => setIsSheetOpen(true) };
  const isSavedDraft = !isSealed && syncStatus?.kind === 'saved';

  return (
    <View className="shrink flex-row flex-wrap gap-x-2" style={PASS_THROUGH_STYLE}>
      {(isSealed || !syncStatus) && (
        <MediaCapsuleButton
          {...capsuleProps}
          icon={isPermanent ? Lock : LockOpen}
          label={explanation.status}
        />
      )}
      {syncStatus && (
        <MediaCapsuleButton
          {...capsuleProps}
          icon={isSavedDraft ? Check : SYNC_STATUS_ICONS[syncStatus.kind]}
          label={isSavedDraft ? strings.savedDraftStatus : formatSyncStatus(syncStatus)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={explanation.title}
        body={isOwn ? explanation.body : friendBody}
        onClose={() => setIsSheetOpen(false)}
      >
        <Button label={commonStrings.done} variant="tinted" onPress={() => setIsSheetOpen(false)} />
        {isOwn && isUndoable && (
          <Button
            label={importedMomentStrings.openUndo}
            variant="link"
            className="-mt-3"
            onPress={() => navigation.navigate('Import')}
          />
        )}
      </Sheet>
    </View>
  );
}
