/** Returns a promise that never settles, to simulate a call without a response. */
export function neverSettle(): Promise<never> {
  return new Promise(() => {});
}
