export type Unsubscribe = () => void;

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
