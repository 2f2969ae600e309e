import { useActivityItems } from './useActivityItems';

/** Counts within the loaded items, so the badge needs no query of its own. */
export function useUnreadActivityCount(): number {
  return useActivityItems().filter(item => item.readAt === null).length;
}
