import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface UnsavedChangesSheetProps {
  strings: { title: string; body: string; confirmLabel: string; cancelLabel: string };
  hasChanges: boolean;
  onDiscard(): void;
  /** Called when a link closes the screen, which asks no question. It must keep the changes. */
  onInterrupt?(): void;
}

/** Asks before the screen is left, by any button or gesture, while `hasChanges` is true. */
export function UnsavedChangesSheet({
  strings,
  hasChanges,
  onDiscard,
  onInterrupt,
}: UnsavedChangesSheetProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    // `openLinkTarget` pops to the tabs.
    if (action.type === 'POP_TO') {
      onInterrupt?.();
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  function discardChanges(): void {
    if (blockedAction) {
      onDiscard();
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      {...strings}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
