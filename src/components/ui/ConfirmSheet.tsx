import { commonStrings } from '@fernday/strings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Does not close the sheet, so that it can stay open while `isLoading` is true. */
  onConfirm(): void;
  onClose(): void;
  /** Details between the body and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} body={body}>
      {children}
      <View className="mt-1 gap-1">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? commonStrings.cancel} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
