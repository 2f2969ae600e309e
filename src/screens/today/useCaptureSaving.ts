import type { LocalDate, Visibility } from '@fernday/domain';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { usePermission } from '@/hooks/device/usePermission';
import { usePlaceAttachment } from '@/hooks/journal/usePlaceAttachment';
import type { Capture } from '@/lib/journal/journalTypes';

/** A retake of a globe moment whose visibility the user has not confirmed yet. */
interface GlobeRetake {
  capture: Capture;
  resolveVisibility(visibility: Visibility): void;
}

/** A capture that could not be stored, waiting for the user to retry or discard it. */
export interface SaveFailure {
  capture: Capture;
  error: unknown;
  retrySave(): void;
  discardCapture(): void;
}

interface CaptureSaving {
  /** Never rejects: a failure is reported as `saveFailure`. */
  saveCapture(capture: Capture): Promise<void>;
  globeRetake: GlobeRetake | null;
  saveFailure: SaveFailure | null;
}

export function useCaptureSaving(onSaved: () => void): CaptureSaving {
  const { appState } = useServices();
  const { journal, userStore } = useSession();
  const { attachCurrentPlace } = usePlaceAttachment();
  const notificationPermission = usePermission('notifications');
  const [globeRetake, setGlobeRetake] = useState<GlobeRetake | null>(null);
  const [saveFailure, setSaveFailure] = useState<SaveFailure | null>(null);

  // An app state change selects `friends`, so the capture is saved before the process can be
  // killed.
  useEffect(
    () => appState.subscribe(() => globeRetake?.resolveVisibility('friends')),
    [appState, globeRetake],
  );

  function confirmGlobeRetake(capture: Capture): Promise<Visibility> {
    if (!appState.isActive()) {
      return Promise.resolve('friends');
    }
    const choice = new Promise<Visibility>(resolve =>
      setGlobeRetake({ capture, resolveVisibility: resolve }),
    );
    return choice.finally(() => setGlobeRetake(null));
  }

  /**
   * Requests the permissions in sequence, because the system shows one prompt at a time. A location
   * failure is ignored; the editor can add the place later.
   */
  async function completeNewMoment(localDate: LocalDate): Promise<void> {
    await attachCurrentPlace(localDate).catch(() => undefined);
    await notificationPermission.requestPermissionOnce();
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
    setSaveFailure(null);
    return storeCapture(capture).catch(error =>
      setSaveFailure({
        capture,
        error,
        retrySave: () => saveCapture(capture),
        discardCapture: () => setSaveFailure(null),
      }),
    );
  }

  return { saveCapture, globeRetake, saveFailure };
}
