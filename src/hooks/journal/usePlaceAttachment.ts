import { createPlace, type LocalDate } from '@fernday/domain';
import { useIsMutating, useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { usePermission } from '@/hooks/device/usePermission';

const MUTATION_KEY = ['attach-place'];

interface PlaceAttachment {
  isLocating: boolean;
  /** Asks for permission the first time, and does nothing when it is denied. */
  attachCurrentPlace(localDate: LocalDate): Promise<void>;
}

export function usePlaceAttachment(): PlaceAttachment {
  const { location } = useServices();
  const { journal } = useSession();
  const permission = usePermission('location');
  const isLocating = useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
  const { mutateAsync } = useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(localDate: LocalDate) {
      if ((await permission.requestPermissionOnce()) === 'granted') {
        const place = createPlace(await location.getCoordinates());
        await journal.updateDetails(localDate, { place });
      }
    },
  });
  return { isLocating, attachCurrentPlace: mutateAsync };
}
