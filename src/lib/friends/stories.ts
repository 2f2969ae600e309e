import type { LocalDate, Moment } from '@fernday/domain';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';

export function getStoryQueryKey(ownerId: string): string[] {
  return ['story', ownerId];
}

export function findStoryMoment(
  queryClient: QueryClient,
  ownerId: string,
  localDate: LocalDate,
): Moment | undefined {
  const story = queryClient.getQueryData<InfiniteData<Moment[]>>(getStoryQueryKey(ownerId));
  return story?.pages.flat().find(moment => moment.localDate === localDate);
}
