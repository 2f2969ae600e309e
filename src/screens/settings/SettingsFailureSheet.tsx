import { placeStrings, settingsStrings } from '@fernday/strings';
import { uniq } from 'es-toolkit/array/uniq';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { InfoRow } from '@/components/ui/InfoRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import { SETTING_NAMES, type UserChange } from '@/lib/settings/settingsFormats';
import type { SettingsStatus } from '@/lib/settings/userReplica';

const strings = settingsStrings.failure;

function listChangeLabels(change: UserChange): string[] {
  switch (change.kind) {
    case 'settings':
      return SETTING_NAMES.filter(name => name in change.settings).map(
        name => strings.settingLabels[name],
      );
    case 'hidden-date':
      return [strings.formatHiddenDateLabel(change.localDate, change.isHidden)];
    case 'place-name':
      return [placeStrings.naming.formatChangeLabel(change.name)];
  }
}

/** Reports unsaved settings above any screen, because a refusal can arrive long after the change. */
export function SettingsFailureSheet(): ReactNode {
  const { settingsSync } = useSession();
  const { showErrorToast } = useToast();
  const status = useStore(settingsSync.statusStore);
  // Closes the sheet even when the dismissal cannot be stored, and keeps its rows while it slides out.
  const [dismissedStatus, setDismissedStatus] = useState<SettingsStatus | null>(null);
  const hasFailure = status.refusedChanges.length > 0 || status.hasUnreadableRecord;
  const { refusedChanges, hasUnreadableRecord } = hasFailure ? status : (dismissedStatus ?? status);

  function dismissSheet(): void {
    setDismissedStatus(status);
    settingsSync.dismissFailures().catch(showErrorToast);
  }

  return (
    <Sheet
      isOpen={hasFailure && status !== dismissedStatus}
      title={strings.title}
      onClose={dismissSheet}
    >
      <View className="-my-2">
        {uniq(refusedChanges.flatMap(listChangeLabels)).map(label => (
          <InfoRow
            key={label}
            icon={TriangleAlert}
            iconColor="orange"
            title={label}
            body={strings.refusedBody}
          />
        ))}
        {hasUnreadableRecord && (
          <InfoRow icon={TriangleAlert} iconColor="orange" {...strings.unreadable} />
        )}
      </View>
      <Button label={strings.dismiss} onPress={dismissSheet} />
    </Sheet>
  );
}
