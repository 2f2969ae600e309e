import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { VideoBadge } from '@/components/moment/VideoBadges';
import { Icon } from '@/components/ui/Icon';
import { usePreview } from '@/hooks/import/usePreview';
import type { Candidate } from '@/lib/import/sources/sourceTypes';

/** Fills its parent with the preview of `candidate`. */
export function CandidateImage({ candidate }: { candidate: Candidate }): ReactNode {
  const uri = usePreview(candidate);
  if (uri === null) {
    return (
      <View className="absolute inset-0 items-center justify-center">
        <Icon icon={ImageOff} size={18} tone="muted" />
      </View>
    );
  }
  return (
    <>
      {uri !== undefined && (
        <Image
          aria-hidden
          testID="import-preview"
          source={{ uri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {candidate.mediaType === 'video' && (
        <VideoBadge size={18} className="absolute right-1 top-1" />
      )}
    </>
  );
}
