/** Stands in for a call that hangs. */
export function neverSettle(): Promise<never> {
  return new Promise(() => {});
}
