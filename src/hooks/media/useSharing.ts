import { getMediaContentType, MEDIA_FILE_EXTENSIONS, type Moment } from '@fernday/domain';
import { commonStrings, momentStrings } from '@fernday/strings';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import type { SharedFile } from '@/platform/shareSheet';

const SAVE_MUTATION_KEY = ['save-media'];
const strings = momentStrings.detail;

type OwnMedia = Pick<Moment, 'localDate' | 'mediaKey' | 'mediaType'>;

interface Sharing {
  /** Adds `media` to the photo library. Does nothing while the same media is being saved. */
  saveMedia(media: OwnMedia): void;
  shareMedia(media: OwnMedia): void;
  shareText(text: string): void;
}

export function useSharing(): Sharing {
  const { permissions, photoLibrary, shareSheet } = useServices();
  const { mediaCache } = useSession();
  const { showToast, showErrorToast, showProgressToast, dismissToast } = useToast();
  const queryClient = useQueryClient();

  async function getSharedFile({ localDate, mediaKey, mediaType }: OwnMedia): Promise<SharedFile> {
    return {
      path: await mediaCache.getPath(mediaKey),
      fileName: `fernday-${localDate}.${MEDIA_FILE_EXTENSIONS[mediaType]}`,
      contentType: getMediaContentType(mediaKey),
    };
  }

  const saveMutation = useMutation({
    mutationKey: SAVE_MUTATION_KEY,
    mutationFn: async (media: OwnMedia) => photoLibrary.saveMedia(await getSharedFile(media)),
    onError: error => showErrorToast(error),
    onSuccess(result) {
      if (result === 'completed') {
        showToast(strings.savedToPhotos);
      } else if (result === 'denied') {
        showToast(strings.photosDenied, {
          label: commonStrings.openSystemSettings,
          onPress: () => permissions.openSystemSettings().catch(showErrorToast),
        });
      } else {
        dismissToast();
      }
    },
  });

  function isSaving({ mediaKey }: OwnMedia): boolean {
    return queryClient
      .getMutationCache()
      .findAll({ mutationKey: SAVE_MUTATION_KEY, status: 'pending' })
      .some(({ state }) => (state.variables as OwnMedia).mediaKey === mediaKey);
  }

  return {
    shareText: text => shareSheet.shareText(text).catch(showErrorToast),

    saveMedia(media) {
      showProgressToast(strings.savingToPhotos);
      if (!isSaving(media)) {
        saveMutation.mutate(media);
      }
    },

    shareMedia(media) {
      getSharedFile(media)
        .then(file => shareSheet.shareFile(file))
        .catch(showErrorToast);
    },
  };
}
