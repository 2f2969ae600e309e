import { createPlace, type LocalDate, type Place } from '@fernday/domain';
import { momentStrings } from '@fernday/strings';
import { MutationObserver, useIsMutating, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';

const MUTATION_KEY = ['find-place'];

interface PlaceAttachment {
  /** Resolves to null without the location permission. Never shows its prompt. */
  findCurrentPlace(): Promise<Place | null>;
  /** Sets the place of the moment of `localDate`, and shows a toast when that fails. */
  attachCurrentPlace(localDate: LocalDate): void;
}

export function usePlaceAttachment(): PlaceAttachment {
  const { location, permissions } = useServices();
  const { journal } = useSession();
  const { showToast, showErrorToast } = useToast();
  const queryClient = useQueryClient();

  async function readPlace(): Promise<Place | null> {
    const isGranted = (await permissions.getStatus('location')) === 'granted';
    return isGranted ? createPlace(await location.getCoordinates()) : null;
  }

  /** `useMutation` would re-render the camera when the lookup starts and when it ends. */
  function findCurrentPlace(): Promise<Place | null> {
    const observer = new MutationObserver(queryClient, {
      mutationKey: MUTATION_KEY,
      mutationFn: readPlace,
    });
    return observer.mutate().finally(() => observer.reset());
  }

  function attachCurrentPlace(localDate: LocalDate): void {
    findCurrentPlace().then(
      place => place && journal.updateDetails(localDate, { place }).catch(showErrorToast),
      () => showToast(momentStrings.place.unavailable),
    );
  }

  return { findCurrentPlace, attachCurrentPlace };
}

export function useIsLocating(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
