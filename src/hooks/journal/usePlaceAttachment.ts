import { createPlace, type LocalDate, type Place } from '@fernday/domain';
import { momentStrings } from '@fernday/strings';
import { useIsMutating, useMutation } from '@tanstack/react-query';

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
  const { mutateAsync: findCurrentPlace } = useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn() {
      const isGranted = (await permissions.getStatus('location')) === 'granted';
      return isGranted ? createPlace(await location.getCoordinates()) : null;
    },
  });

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
