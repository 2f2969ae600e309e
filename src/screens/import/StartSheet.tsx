import { commonStrings, importReviewStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';

import type { ReviewSummary, SummaryLine } from './reviewSummary';
import { SummaryLineRow } from './SummaryRow';

const strings = importReviewStrings.confirm;

interface StartSheetProps {
  isOpen: boolean;
  summary: ReviewSummary;
  onOpenLine(line: SummaryLine): void;
  onClose(): void;
}

/** States every change above the only button that starts an import. */
export function StartSheet({ isOpen, summary, onOpenLine, onClose }: StartSheetProps): ReactNode {
  const { importer } = useSession();
  const { showErrorToast } = useToast();
  const startMutation = useMutation({ mutationFn: importer.startImport, onError: showErrorToast });
  const { includedDayCount, lines } = summary;
  return (
    <Sheet isOpen={isOpen} title={strings.formatTitle(includedDayCount)} onClose={onClose}>
      {lines.length > 0 && (
        <Card className="pl-3.5 pr-2.5">
          {lines.map(line => (
            <SummaryLineRow key={line.kind} line={line} onOpen={onOpenLine} />
          ))}
        </Card>
      )}
      <View className="-my-2">
        <InfoRow icon={Lock} iconColor="green" {...strings.privacy} />
        <InfoRow icon={Moon} iconColor="purple" {...strings.undo} />
      </View>
      <View className="gap-1">
        <Button
          label={strings.action}
          isDisabled={includedDayCount === 0}
          isLoading={startMutation.isPending}
          onPress={startMutation.mutate}
        />
        <Button label={commonStrings.cancel} variant="plain" onPress={onClose} />
      </View>
    </Sheet>
  );
}
