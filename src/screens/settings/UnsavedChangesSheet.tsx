import { editProfileStrings } from '@fernday/strings';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface UnsavedChangesSheetProps {
  hasChanges: boolean;
  onDiscard(): void;
}

/** Asks before the screen is left, by any button or gesture, while `hasChanges` is true. */
export function UnsavedChangesSheet({
  hasChanges,
  onDiscard,
}: UnsavedChangesSheetProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    if (blockedAction) {
      onDiscard();
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={editProfileStrings.discardTitle}
      body={editProfileStrings.discardBody}
      confirmLabel={editProfileStrings.discard}
      cancelLabel={editProfileStrings.keepEditing}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
