import { todayStrings } from '@fernday/strings';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';

import { MediaCapsuleButton } from '@/components/ui/MediaCapsule';
import { usePermission } from '@/hooks/device/usePermission';
import { useToast } from '@/hooks/ui/useToast';

const strings = todayStrings.microphone;

/** Says that videos are silent. A press shows the prompt or, after a denial, system settings. */
export function MicrophoneNotice(): ReactNode {
  const { showErrorToast } = useToast();
  const { status = 'granted', requestPermission } = usePermission('microphone');
  return (
    status !== 'granted' && (
      <MediaCapsuleButton
        icon={MicOff}
        label={status === 'denied' ? strings.denied : strings.request}
        maxLineCount={2}
        onPress={() => requestPermission().catch(showErrorToast)}
        className="self-start"
      />
    )
  );
}
