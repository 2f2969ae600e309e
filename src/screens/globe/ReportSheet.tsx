import { GLOBE_REPORT_REASONS, type GlobeReportReason } from '@fernday/domain';
import { commonStrings, getErrorMessage, globeStrings } from '@fernday/strings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { RadioCard } from '@/components/ui/RadioCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/hooks/useToast';

import { useReportPost } from './useReports';

interface ReportFormProps {
  postId: string;
  onClose(): void;
}

export function ReportSheet({
  isOpen,
  postId,
  onClose,
}: ReportFormProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={globeStrings.report.title}>
      <ReportForm postId={postId} onClose={onClose} />
    </Sheet>
  );
}

/** Unmounts with the sheet, so that every report starts without a reason or an error. */
function ReportForm({ postId, onClose }: ReportFormProps): ReactNode {
  const { showToast } = useToast();
  const { mutate: reportPost, isPending, error } = useReportPost();
  const [reason, setReason] = useState<GlobeReportReason | null>(null);
  const { body, reasons, confirm, done, title } = globeStrings.report;

  function handleSuccess(): void {
    onClose();
    showToast(done);
  }

  return (
    <>
      <Text tone="muted" className="-mt-2">
        {body}
      </Text>
      <View role="radiogroup" aria-label={title} className="gap-2">
        {GLOBE_REPORT_REASONS.map(option => (
          <RadioCard
            key={option}
            label={reasons[option]}
            isSelected={option === reason}
            onSelect={() => setReason(option)}
          />
        ))}
      </View>
      {error && <FieldError message={getErrorMessage(error)} />}
      <View className="gap-1">
        <Button
          variant="destructive"
          label={confirm}
          isDisabled={reason === null}
          isLoading={isPending}
          onPress={() => reason && reportPost({ postId, reason }, { onSuccess: handleSuccess })}
        />
        <Button variant="plain" label={commonStrings.cancel} onPress={onClose} />
      </View>
    </>
  );
}
