import { commonStrings, exportStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/app/useServices';
import { useToast } from '@/hooks/ui/useToast';
import type { SharedFile } from '@/platform/shareSheet';

interface ExportFileButtonsProps {
  file: SharedFile;
  /** Called when the file has been saved or shared. */
  onComplete?(): void;
}

export function ExportFileButtons({ file, onComplete }: ExportFileButtonsProps): ReactNode {
  const { shareSheet } = useServices();
  const { showToast, showErrorToast } = useToast();
  const shareMutation = useMutation({
    mutationFn: () => shareSheet.shareFile(file),
    onSuccess: result => result === 'completed' && onComplete?.(),
    onError: showErrorToast,
  });
  const saveMutation = useMutation({
    mutationFn: () => shareSheet.saveFile(file),
    onSuccess: result => {
      if (result === 'completed') {
        showToast(exportStrings.saved);
      }
      if (result !== 'dismissed') {
        onComplete?.();
      }
    },
    onError: showErrorToast,
  });
  // Each action first copies the archive, which can take several seconds.
  return (
    <View className="flex-row gap-2.5">
      <Button
        label={exportStrings.share}
        variant="tinted"
        className="flex-1"
        isDisabled={saveMutation.isPending}
        isLoading={shareMutation.isPending}
        onPress={shareMutation.mutate}
      />
      <Button
        label={commonStrings.save}
        className="flex-1"
        isDisabled={shareMutation.isPending}
        isLoading={saveMutation.isPending}
        onPress={saveMutation.mutate}
      />
    </View>
  );
}
