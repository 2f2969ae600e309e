import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface RemovableChipProps {
  label: string;
  icon: LucideIcon;
  confirmation: { title: string; body: string; confirmLabel: string };
  onRemove(): void;
}

export function RemovableChip({
  label,
  icon,
  confirmation,
  onRemove,
}: RemovableChipProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Chip
        label={label}
        icon={icon}
        accessibilityHint={confirmation.confirmLabel}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...confirmation}
        isOpen={isConfirming}
        isDestructive
        onConfirm={onRemove}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
