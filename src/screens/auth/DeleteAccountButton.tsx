import { DELETE_CONFIRMATION } from '@fernday/domain';
import { deleteAccountStrings as strings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';

/** Deletes an account without a profile. It has no journal, so the user need not type a confirmation. */
export function DeleteAccountButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteAccount();
  return (
    <>
      <Button
        label={strings.title}
        variant="plain"
        size="small"
        className="self-center"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        {...strings.withoutProfile}
        confirmLabel={strings.action}
        isDestructive
        isLoading={deleteMutation.isPending}
        onConfirm={() => deleteMutation.mutate(DELETE_CONFIRMATION)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
