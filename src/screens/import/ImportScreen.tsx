import { importStrings } from '@fernday/strings';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { JobCardSkeleton } from '@/components/jobs/JobCard';
import { StackScreen } from '@/components/layout/StackScreen';
import { useSession } from '@/hooks/app/useSession';
import { useImportState } from '@/hooks/import/useImportState';
import { useToast } from '@/hooks/ui/useToast';
import type { PickerKind } from '@/lib/import/importTypes';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { EmptyReview } from './EmptyReview';
import { JobView } from './JobView';
import { ReadingView } from './ReadingView';
import { RefusalNotice } from './RefusalNotice';
import { ReviewView } from './ReviewView';
import { SourceChooser } from './SourceChooser';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactNode {
  const { importer } = useSession();
  const { showErrorToast } = useToast();
  const state = useImportState();
  const {
    mutate: addFiles,
    error,
    reset,
  } = useMutation({
    mutationFn: (pickerKind: PickerKind) => importer.addFiles(pickerKind),
    onError(refusalError) {
      // Reading continues after the user has left the screen.
      if (!navigation.isFocused()) {
        showErrorToast(refusalError);
      }
    },
  });
  const refusal = error && <RefusalNotice error={error} onDismiss={reset} />;

  switch (state.status) {
    case 'loading':
      return (
        <StackScreen title={importStrings.title}>
          <JobCardSkeleton />
        </StackScreen>
      );
    case 'idle':
      return <SourceChooser refusal={refusal} onChoose={addFiles} />;
    case 'reading':
      return <ReadingView fraction={state.fraction} />;
    case 'reviewing':
      return state.review.days.length === 0 ? (
        <EmptyReview review={state.review} />
      ) : (
        <ReviewView review={state.review} refusal={refusal} onAddFiles={addFiles} />
      );
    default:
      return <JobView state={state} />;
  }
}
