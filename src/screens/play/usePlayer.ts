import { type Moment, SECOND_MS } from '@fernday/domain';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/hooks/app/useServices';
import { useSession } from '@/hooks/app/useSession';
import { createPlayer, type Player } from '@/lib/play/player';

const PHOTO_DURATION_MS = SECOND_MS;
/** Reduced motion disables the cross-fade, and a cut every second would flash. */
const REDUCED_MOTION_PHOTO_DURATION_MS = 3 * SECOND_MS;

export function usePlayer(moments: readonly Moment[], isPaused: boolean): Player {
  const services = useServices();
  const { mediaCache } = useSession();
  const photoDurationMs = useReducedMotion() ? REDUCED_MOTION_PHOTO_DURATION_MS : PHOTO_DURATION_MS;
  const [player] = useState(() =>
    createPlayer(services, { mediaCache, initialMoments: moments, photoDurationMs }),
  );
  useEffect(() => player.setMoments(moments), [moments, player]);
  useEffect(() => player.setPaused(isPaused), [isPaused, player]);
  useEffect(() => player.startLoading(), [player]);
  return player;
}
