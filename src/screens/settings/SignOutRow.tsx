import { settingsStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { VISIBILITY_ICONS } from '@/components/moment/momentIcons';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListRow } from '@/components/ui/ListRow';
import { useSession, useSessionManager } from '@/hooks/app/useSession';
import { useJournalValue } from '@/hooks/journal/useJournal';
import { useToast } from '@/hooks/ui/useToast';
import type { BadgeColor } from '@/theme/fixedColors';

import { listSignOutWarnings, type SignOutWarningKind } from './signOutWarnings';

const strings = settingsStrings.signOut;

const WARNING_BADGES: Record<SignOutWarningKind, { icon: LucideIcon; iconColor?: BadgeColor }> = {
  globe: { icon: VISIBILITY_ICONS.globe, iconColor: 'red' },
  friends: { icon: VISIBILITY_ICONS.friends, iconColor: 'red' },
  deletion: { icon: Trash, iconColor: 'orange' },
  'new-moment': { icon: CloudOff, iconColor: 'orange' },
  'local-only': { icon: Smartphone },
  edit: { icon: Pencil, iconColor: 'orange' },
  visibility: { icon: VISIBILITY_ICONS.friends },
};

export function SignOutRow(): ReactNode {
  const { signOut } = useSessionManager();
  const { showErrorToast } = useToast();
  const warnings = listSignOutWarnings(useJournalValue(state => state.pendingDays));
  const { hasPendingChanges } = useStore(useSession().settingsSync.statusStore);
  const hasWarnings = warnings.length > 0 || hasPendingChanges;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOutMutation = useMutation({ mutationFn: signOut, onError: showErrorToast });
  return (
    <>
      <ListRow icon={LogOut} label={strings.action} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={strings.title}
        body={hasWarnings ? strings.unsentBody : strings.body}
        confirmLabel={strings.action}
        cancelLabel={strings.cancel}
        isDestructive={hasWarnings}
        isLoading={signOutMutation.isPending}
        onConfirm={signOutMutation.mutate}
        onClose={() => setIsSheetOpen(false)}
      >
        {hasWarnings && (
          <View className="-my-2">
            {warnings.map(({ kind, localDates }) => (
              <InfoRow
                key={kind}
                {...WARNING_BADGES[kind]}
                title={strings.warnings[kind].formatTitle(localDates)}
                body={strings.warnings[kind].body}
              />
            ))}
            {hasPendingChanges && <InfoRow icon={Settings} {...strings.unsentSettings} />}
          </View>
        )}
      </ConfirmSheet>
    </>
  );
}
