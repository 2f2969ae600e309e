import { type ErrorReason, getMonthKey, isErrorReason } from '@fernday/domain';
import { commonStrings, importJobStrings } from '@fernday/strings';
import { StackActions, useNavigation } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useImportActions } from '@/hooks/import/useImportActions';
import type { JobState } from '@/lib/import/importTypes';

const strings = importJobStrings;

/** After these failures no retry can succeed, so the main button closes the job. */
const CLOSE_LABELS: Partial<Record<ErrorReason, string>> = {
  'import-file-missing': strings.restart,
  'import-limit-reached': commonStrings.done,
  'import-undone': commonStrings.done,
};

export function MainJobAction({ state }: { state: JobState }): ReactNode {
  const navigation = useNavigation();
  const { pauseImport, resumeImport, closeImport } = useImportActions();

  function openCalendar(): void {
    const { lastDate } = state.progress;
    const params = lastDate ? { monthKey: getMonthKey(lastDate) } : undefined;
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Calendar', params }));
    closeImport();
  }

  switch (state.status) {
    case 'running':
    case 'waiting':
      return <Button label={strings.pause} icon={Pause} variant="tinted" onPress={pauseImport} />;
    case 'paused':
      return <Button label={strings.resume} icon={Play} onPress={resumeImport} />;
    case 'failed': {
      const closeLabel = CLOSE_LABELS[state.reason];
      return closeLabel ? (
        <Button label={closeLabel} onPress={closeImport} />
      ) : (
        <Button label={commonStrings.retry} onPress={resumeImport} />
      );
    }
    case 'finished':
      return state.progress.savedDayCount === 0 ? (
        <Button label={strings.restart} onPress={closeImport} />
      ) : (
        <Button label={strings.openCalendar} onPress={openCalendar} />
      );
  }
}

export function SecondaryJobActions({ state }: { state: JobState }): ReactNode {
  const { resumeImport, closeImport } = useImportActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { action: stopLabel, ...stopText } = strings.stop;
  if (state.status === 'finished') {
    return (
      state.progress.savedDayCount > 0 && (
        <Button label={strings.importMore} variant="link" onPress={closeImport} />
      )
    );
  }
  return (
    <>
      {state.status === 'waiting' && isErrorReason(state.reason) && (
        <Button label={strings.retryNow} variant="link" size="medium" onPress={resumeImport} />
      )}
      <Button
        label={stopLabel}
        variant="plain"
        size="medium"
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        {...stopText}
        isDestructive
        onConfirm={closeImport}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
