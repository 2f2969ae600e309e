import { getMediaContentType, MEDIA_FILE_EXTENSIONS, type Moment } from '@fernday/domain';
import { momentStrings } from '@fernday/strings';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { useToast } from '@/hooks/ui/useToast';
import type { SharedFile } from '@/platform/shareSheet';

type OwnMedia = Pick<Moment, 'localDate' | 'mediaKey' | 'mediaType'>;

interface Sharing {
  saveMedia(media: OwnMedia): void;
  shareMedia(media: OwnMedia): void;
  shareText(text: string): void;
}

export function useSharing(): Sharing {
  const { shareSheet } = useServices();
  const { mediaCache } = useSession();
  const { showToast, showErrorToast } = useToast();

  async function getSharedFile({ localDate, mediaKey, mediaType }: OwnMedia): Promise<SharedFile> {
    return {
      path: await mediaCache.getPath(mediaKey),
      fileName: `fernday-${localDate}.${MEDIA_FILE_EXTENSIONS[mediaType]}`,
      contentType: getMediaContentType(mediaKey),
    };
  }

  return {
    shareText: text => shareSheet.shareText(text).catch(showErrorToast),

    saveMedia(media) {
      getSharedFile(media)
        .then(file => shareSheet.saveFile(file))
        .then(result => result === 'completed' && showToast(momentStrings.detail.savedToPhone))
        .catch(showErrorToast);
    },

    shareMedia(media) {
      getSharedFile(media)
        .then(file => shareSheet.shareFile(file))
        .catch(showErrorToast);
    },
  };
}
