import { getShortName } from '@fernday/strings';
import { useQueries } from '@tanstack/react-query';

import { useServices } from '@/hooks/app/useServices';
import { getProfileQuery } from '@/lib/friends/profiles';

export function useShortNames(userIds: string[]): string[] {
  const services = useServices();
  const results = useQueries({ queries: userIds.map(userId => getProfileQuery(services, userId)) });
  return results.map(({ data }) => getShortName(data));
}
