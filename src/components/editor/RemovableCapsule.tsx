import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { MediaCapsuleButton } from '@/components/ui/MediaCapsule';

interface RemovableCapsuleProps {
  label: string;
  icon: LucideIcon;
  confirmation: { title: string; body: string; confirmLabel: string };
  onRemove(): void;
}

export function RemovableCapsule({
  label,
  icon,
  confirmation,
  onRemove,
}: RemovableCapsuleProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MediaCapsuleButton
        label={label}
        icon={icon}
        accessibilityHint={confirmation.confirmLabel}
        onPress={() => setIsConfirming(true)}
        className="shrink"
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
