import type { User } from '@fernday/domain';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { MediaCache } from '@/lib/media/mediaCache';
import type { Services } from '@/lib/services';
import type { ActivityRepository } from '@/repositories/activityRepository';
import type { FriendRepository } from '@/repositories/friendRepository';
import type { SharedMomentRepository } from '@/repositories/sharedMomentRepository';

export interface FriendServices extends Pick<
  Services,
  'appState' | 'clock' | 'logger' | 'network' | 'storage'
> {
  repositories: {
    activity: ActivityRepository;
    friends: FriendRepository;
    sharedMoments: SharedMomentRepository;
  };
}

/** The parts of the signed-in account that the friend data depends on. */
export interface FriendAccount {
  userId: string;
  userStore: StoreApi<User>;
  mediaCache: Pick<MediaCache, 'removeByPrefix' | 'removeMatchingFiles'>;
  queryClient: QueryClient;
}
