import { getJoinDate, type LocalDate } from '@fernday/domain';

import { useUser } from '@/hooks/app/useSession';

export function useJoinDate(): LocalDate {
  const { createdAt, joinDate, timeZone } = useUser();
  return getJoinDate({ createdAt, joinDate, timeZone });
}
