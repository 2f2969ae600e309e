import { getLocalDate, MINUTE_MS, type Moment, type Place, type Visibility } from '@fernday/domain';
import { todayStrings } from '@fernday/strings';
import { useState } from 'react';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { usePlaceAttachment } from '@/hooks/journal/usePlaceAttachment';
import { useSaveDeadline } from '@/hooks/journal/useSaveDeadline';
import { useOpenMoment } from '@/hooks/moment/useOpenMoment';
import { useToast } from '@/hooks/ui/useToast';
import type { SaveCapture } from '@/lib/capture/shutter';
import type { Capture } from '@/lib/journal/journalTypes';

/** The time that an unconfirmed retake of a globe moment is given for its upload. */
const CONFIRMATION_SEAL_MARGIN_MS = MINUTE_MS;

type PendingPlace = Promise<Place | null>;

/** A retake of a globe moment whose visibility the user has not confirmed yet. */
interface GlobeRetake {
  capture: Capture;
  /** The time at which the confirmation ends unanswered, in epoch milliseconds. */
  deadline: number;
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

function isPlaceRemoved({ place, wasPlaceRemoved = false }: Moment): boolean {
  return place === null && wasPlaceRemoved;
}

export function useCaptureSaving(onSaved: () => void): CaptureSaving {
  const { appState, clock, haptics } = useServices();
  const { journal, userStore } = useSession();
  const { findCurrentPlace } = usePlaceAttachment();
  const { showToast, showErrorToast } = useToast();
  const openMoment = useOpenMoment();
  const [globeRetake, setGlobeRetake] = useState<GlobeRetake | null>(null);
  const [saveFailure, setSaveFailure] = useState<SaveFailure | null>(null);

  // Without an answer the capture is saved for friends, before the process can be killed or the
  // moment seals.
  useSaveDeadline(globeRetake?.deadline ?? null, () => globeRetake?.resolveVisibility('friends'));

  function confirmGlobeRetake(capture: Capture, sealAt: number): Promise<Visibility> {
    const deadline = sealAt - CONFIRMATION_SEAL_MARGIN_MS;
    if (!appState.isActive() || clock.now().getTime() >= deadline) {
      return Promise.resolve('friends');
    }
    const choice = new Promise<Visibility>(resolve =>
      setGlobeRetake({ capture, deadline, resolveVisibility: resolve }),
    );
    return choice.finally(() => setGlobeRetake(null));
  }

  async function chooseVisibility(capture: Capture): Promise<Visibility> {
    const entry = journal.getEntry(capture.localDate);
    const globeChoice =
      entry?.visibility === 'globe' ? await confirmGlobeRetake(capture, entry.sealAt) : 'friends';
    // The entry is read again, because another phone can narrow it during the confirmation.
    const visibility =
      journal.getEntry(capture.localDate)?.visibility ?? userStore.getState().defaultVisibility;
    return visibility === 'globe' ? globeChoice : visibility;
  }

  /** Does nothing when `capture` has been replaced, or the place removed, since the shutter press. */
  async function attachPlace(capture: Capture, place: Place): Promise<void> {
    const entry = journal.getEntry(capture.localDate);
    if (entry?.capturedAt === capture.capturedAt && !isPlaceRemoved(entry)) {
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
    const visibility = await chooseVisibility(capture);
    const isRetake = Boolean(journal.getEntry(capture.localDate));
    await journal.saveCapture(capture, visibility);
    const placeEdit = pendingPlace.then(place => place && attachPlace(capture, place));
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
      entry && isPlaceRemoved(entry) ? Promise.resolve(null) : findCurrentPlace().catch(() => null);
    return capture => saveCapture(capture, pendingPlace);
  }

  return { prepareCapture, globeRetake, saveFailure };
}
