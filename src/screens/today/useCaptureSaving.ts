import { getLocalDate, type Place, type Visibility } from '@fernday/domain';
import { todayStrings } from '@fernday/strings';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { usePlaceAttachment } from '@/hooks/journal/usePlaceAttachment';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { useToast } from '@/hooks/ui/useToast';
import type { SaveCapture } from '@/lib/capture/shutter';
import type { Capture } from '@/lib/journal/journalTypes';

type PendingPlace = Promise<Place | null>;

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
  /**
   * Starts finding the place at the shutter press, so that a video that crosses midnight is committed
   * with it. The returned function never rejects: a failure is reported as `saveFailure`.
   */
  prepareCapture(): SaveCapture;
  globeRetake: GlobeRetake | null;
  saveFailure: SaveFailure | null;
}

export function useCaptureSaving(onSaved: () => void): CaptureSaving {
  const { appState, clock, haptics } = useServices();
  const { journal, userStore } = useSession();
  const { findCurrentPlace } = usePlaceAttachment();
  const { showToast, showErrorToast } = useToast();
  const openMoment = useOpenMoment();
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

  /** A retake replaces only a place that the moment still has, while it is still the capture. */
  async function attachPlace(capture: Capture, place: Place, isRetake: boolean): Promise<void> {
    const entry = journal.getEntry(capture.localDate);
    if (!isRetake || (entry?.place && entry.capturedAt === capture.capturedAt)) {
      await journal.updateDetails(capture.localDate, { place });
    }
  }

  function hasCrossedMidnight({ localDate, timeZone }: Capture): boolean {
    return localDate < getLocalDate(clock.now(), timeZone);
  }

  function reportSavedCapture(capture: Capture): void {
    const entry = journal.getEntry(capture.localDate);
    // A retake that ends after the seal is not the day's capture, and has a notice of its own.
    if (entry?.capturedAt !== capture.capturedAt) {
      return;
    }
    haptics.playEffect('capture-saved');
    if (hasCrossedMidnight(capture)) {
      showToast(todayStrings.savedToYesterday, {
        label: todayStrings.viewMoment,
        onPress: () => openMoment(entry),
      });
    }
  }

  async function storeCapture(capture: Capture, pendingPlace: PendingPlace): Promise<void> {
    const previousEntry = journal.getEntry(capture.localDate);
    const visibility = previousEntry?.visibility ?? userStore.getState().defaultVisibility;
    const confirmedVisibility =
      visibility === 'globe' ? await confirmGlobeRetake(capture) : visibility;
    await journal.saveCapture(capture, confirmedVisibility);
    const isRetake = Boolean(previousEntry);
    const placeEdit = pendingPlace.then(place => place && attachPlace(capture, place, isRetake));
    if (!isRetake && hasCrossedMidnight(capture)) {
      // The server accepts the place of a sealed moment only in the commit that creates it.
      journal.deferCommit(capture.localDate, placeEdit).catch(showErrorToast);
    } else {
      placeEdit.catch(showErrorToast);
    }
    onSaved();
    reportSavedCapture(capture);
  }

  function saveCapture(capture: Capture, pendingPlace: PendingPlace): Promise<void> {
    setSaveFailure(null);
    return storeCapture(capture, pendingPlace).catch(error =>
      setSaveFailure({
        capture,
        error,
        retrySave: () => saveCapture(capture, pendingPlace),
        discardCapture: () => setSaveFailure(null),
      }),
    );
  }

  function prepareCapture(): SaveCapture {
    const entry = journal.getEntry(getLocalDate(clock.now(), clock.getTimeZone()));
    // A location failure is ignored; the editor can add the place later.
    const pendingPlace =
      entry?.place === null ? Promise.resolve(null) : findCurrentPlace().catch(() => null);
    return capture => saveCapture(capture, pendingPlace);
  }

  return { prepareCapture, globeRetake, saveFailure };
}
