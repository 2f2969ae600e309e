import type { Profile } from '@fernday/domain';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { useSession, useUser } from '@/hooks/app/useSession';
import { getProfileQuery } from '@/lib/friends/profiles';

/** Returns null for a deleted account, or undefined until the profile has been loaded once. */
export function useProfile(userId: string): Profile | null | undefined {
  const services = useServices();
  const user = useUser();
  const isSelf = useSession().userId === userId;
  const { data } = useQuery({ ...getProfileQuery(services, userId), enabled: !isSelf });
  return isSelf ? user : data;
}
