import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps, ReactNode } from 'react';

import { BadgedCharacterArt } from './Artwork';
import { EmptyState } from './EmptyState';

/** Replaces content that the server has not delivered. `ErrorState` adds a retry button. */
export function UnreachableState(props: Omit<ComponentProps<typeof EmptyState>, 'art'>): ReactNode {
  return <EmptyState art={<BadgedCharacterArt character="ghost" icon={CloudOff} />} {...props} />;
}
