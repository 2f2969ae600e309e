import type { LocalDate, Visibility } from '@fernday/domain';
import { commonStrings, getErrorMessage } from '@fernday/strings';
import { useEffect, useState } from 'react';

import { usePermission } from '@/hooks/usePermission';
import { usePlaceAttachment } from '@/hooks/usePlaceAttachment';
import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { useToast } from '@/hooks/useToast';
import type { Capture } from '@/lib/journal/journalTypes';

/** A retake of a globe moment, waiting for the user to say whether strangers may see it too. */
interface GlobeRetake {
  capture: Capture;
  resolve(visibility: Visibility): void;
}

interface CaptureSaving {
  /** Never rejects: a failure shows its reason and offers to save the same capture again. */
  saveCapture(capture: Capture): Promise<void>;
  globeRetake: GlobeRetake | null;
}

export function useCaptureSaving(onSaved: () => void): CaptureSaving {
  const { appState } = useServices();
  const { journal, userStore } = useSession();
  const { showToast } = useToast();
  const { attachCurrentPlace } = usePlaceAttachment();
  const notificationPermission = usePermission('notifications');
  const [globeRetake, setGlobeRetake] = useState<GlobeRetake | null>(null);

  // Leaving the app declines, so that the capture is saved before the system can end the process.
  useEffect(
    () => appState.subscribe(() => globeRetake?.resolve('friends')),
    [appState, globeRetake],
  );

  function confirmGlobeRetake(capture: Capture): Promise<Visibility> {
    if (!appState.isActive()) {
      return Promise.resolve('friends');
    }
    const choice = new Promise<Visibility>(resolve => setGlobeRetake({ capture, resolve }));
    return choice.finally(() => setGlobeRetake(null));
  }

  /** The system shows one prompt at a time. Without a place, the editor offers to add one. */
  async function completeNewMoment(localDate: LocalDate): Promise<void> {
    await attachCurrentPlace(localDate).catch(() => undefined);
    await notificationPermission.requestOnce();
  }

  async function storeCapture(capture: Capture): Promise<void> {
    const previousEntry = journal.getEntry(capture.localDate);
    const visibility = previousEntry?.visibility ?? userStore.getState().defaultVisibility;
    const confirmedVisibility =
      visibility === 'globe' ? await confirmGlobeRetake(capture) : visibility;
    await journal.saveCapture(capture, confirmedVisibility);
    onSaved();
    if (!previousEntry) {
      void completeNewMoment(capture.localDate);
    }
  }

  function saveCapture(capture: Capture): Promise<void> {
    return storeCapture(capture).catch(error =>
      showToast(getErrorMessage(error), {
        label: commonStrings.retry,
        onPress: () => saveCapture(capture),
      }),
    );
  }

  return { saveCapture, globeRetake };
}
