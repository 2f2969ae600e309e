import { type Activity, getLocalDate } from '@fernday/domain';
import { orderBy } from 'es-toolkit/array/orderBy';

/** The items of one row. */
export interface ActivityGroup {
  key: string;
  /** Newest first. Only a group of posts has more than one. */
  items: [Activity, ...Activity[]];
}

function getGroupKey(item: Activity, timeZone: string): string {
  return item.kind === 'posted' ? getLocalDate(new Date(item.createdAt), timeZone) : item.id;
}

/** Returns the tags, then the other groups, each newest first. A day in `timeZone` has one group of posts. */
export function groupActivity(items: Activity[], timeZone: string): ActivityGroup[] {
  const sortedItems = orderBy(items, [item => item.kind === 'tagged', 'createdAt'], ['desc']);
  const groups = new Map<string, ActivityGroup>();
  for (const item of sortedItems) {
    const key = getGroupKey(item, timeZone);
    const group = groups.get(key);
    if (group) {
      group.items.push(item);
    } else {
      groups.set(key, { key, items: [item] });
    }
  }
  return [...groups.values()];
}
