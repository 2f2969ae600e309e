import type { Unsubscribe } from '@/platform/subscription';

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
