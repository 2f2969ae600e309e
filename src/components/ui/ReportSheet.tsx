import { commonStrings, getErrorMessage } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useToast } from '@/hooks/ui/useToast';

import { Button } from './Button';
import { FieldError } from './FieldError';
import { RadioCard } from './RadioCard';
import { Sheet } from './Sheet';

interface ReportFormProps<Reason extends string> {
  title: string;
  reasons: readonly Reason[];
  reasonNames: Record<Reason, string>;
  confirmLabel: string;
  successMessage: string;
  onSubmit(reason: Reason): Promise<unknown>;
  onClose(): void;
}

interface ReportSheetProps<Reason extends string> extends ReportFormProps<Reason> {
  isOpen: boolean;
  body: string;
}

/** Asks for the reason of a report, and stays open with the error when `onSubmit` rejects. */
export function ReportSheet<Reason extends string>({
  isOpen,
  body,
  ...formProps
}: ReportSheetProps<Reason>): ReactNode {
  return (
    <Sheet isOpen={isOpen} title={formProps.title} body={body} onClose={formProps.onClose}>
      <ReportForm {...formProps} />
    </Sheet>
  );
}

/** Unmounts with the sheet, so that every report starts without a reason or an error. */
function ReportForm<Reason extends string>({
  title,
  reasons,
  reasonNames,
  confirmLabel,
  successMessage,
  onSubmit,
  onClose,
}: ReportFormProps<Reason>): ReactNode {
  const { showToast } = useToast();
  const [selectedReason, setSelectedReason] = useState<Reason | null>(null);
  const reportMutation = useMutation({
    mutationFn: (reason: Reason) => onSubmit(reason),
    onSuccess() {
      onClose();
      showToast(successMessage);
    },
  });

  return (
    <>
      <View role="radiogroup" aria-label={title} className="gap-2">
        {reasons.map(reason => (
          <RadioCard
            key={reason}
            label={reasonNames[reason]}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </View>
      {reportMutation.error && <FieldError message={getErrorMessage(reportMutation.error)} />}
      <View className="gap-1">
        <Button
          variant="destructive"
          label={confirmLabel}
          isDisabled={selectedReason === null}
          isLoading={reportMutation.isPending}
          onPress={() => selectedReason && reportMutation.mutate(selectedReason)}
        />
        <Button variant="plain" label={commonStrings.cancel} onPress={onClose} />
      </View>
    </>
  );
}
