import { editProfileStrings } from '@fernday/strings';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

/** Asks before the screen is left, by any button or gesture, while `hasChanges` is true. */
export function UnsavedChangesSheet({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={editProfileStrings.discardTitle}
      body={editProfileStrings.discardBody}
      confirmLabel={editProfileStrings.discard}
      cancelLabel={editProfileStrings.keepEditing}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
