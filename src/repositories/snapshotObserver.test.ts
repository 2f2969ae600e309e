import { toTerminalError } from './snapshotObserver';

it.each([
  ['unknown', 'unknown'],
  ['unavailable', 'server-error'],
  ['permission-denied', 'permission-denied'],
] as const)('reports a listener that ended with "%s" as %s', (code, expectedReason) => {
  expect(toTerminalError({ code, message: 'The target was removed' }).reason).toBe(expectedReason);
});
