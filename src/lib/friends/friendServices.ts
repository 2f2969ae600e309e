import type { Services } from '@/lib/services';
import type { ActivityRepository } from '@/repositories/activityRepository';
import type { FriendRepository } from '@/repositories/friendRepository';
import type { SharedMomentRepository } from '@/repositories/sharedMomentRepository';

export interface FriendServices extends Pick<
  Services,
  'appState' | 'clock' | 'logger' | 'storage'
> {
  repositories: {
    activity: ActivityRepository;
    friends: FriendRepository;
    sharedMoments: SharedMomentRepository;
  };
}
