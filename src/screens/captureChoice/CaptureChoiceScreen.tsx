import { isSealed } from '@fernday/domain';
import { captureChoiceStrings } from '@fernday/strings';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useJournalEntry, useJournalValue } from '@/hooks/journal/useJournal';
import { useToast } from '@/hooks/ui/useToast';
import { getAllowedVisibility, getCaptureVisibility } from '@/lib/journal/outbox/visibility';
import type { RootScreenProps } from '@/lib/navigation/routes';

import { CaptureChooser } from './CaptureChooser';

/**
 * Lets the user choose between the current capture of `localDate` and that of unsaved content
 * `contentId`.
 */
export function CaptureChoiceScreen({
  navigation,
  route,
}: RootScreenProps<'CaptureChoice'>): ReactNode {
  const { localDate, contentId } = route.params;
  const { clock } = useServices();
  const { journal } = useSession();
  const { showToast, showErrorToast } = useToast();
  const isFocused = useIsFocused();
  const entry = useJournalEntry(localDate);
  const content = useJournalValue(state =>
    state.unsavedContents.find(({ id, canBeChosen }) => id === contentId && canBeChosen),
  );

  const closeUnavailableChoice = useEffectEvent(() => {
    const hasSealed = entry && isSealed(entry, clock.now());
    navigation.goBack();
    showToast(hasSealed ? captureChoiceStrings.sealed : captureChoiceStrings.unavailable);
  });
  useEffect(() => {
    if (isFocused && !content) {
      closeUnavailableChoice();
    }
  }, [content, isFocused]);

  function confirmChoice(isAlternative: boolean): void {
    const storeChoice = isAlternative ? journal.chooseAlternative : journal.discardUnsavedContent;
    navigation.goBack();
    storeChoice(localDate, contentId).catch(showErrorToast);
  }

  if (!entry || !content?.media || !content.alternative) {
    return null;
  }
  const visibility = getAllowedVisibility(
    { ...entry, visibility: getCaptureVisibility(content.alternative, entry) },
    clock.now(),
  );
  return (
    <CaptureChooser
      currentCapture={entry}
      alternativeCapture={{
        ...content.media,
        ...content.alternative,
        timeZone: entry.timeZone,
        visibility,
      }}
      onConfirm={confirmChoice}
    />
  );
}
