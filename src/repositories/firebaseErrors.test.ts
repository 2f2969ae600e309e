import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { toAppError } from './firebaseErrors';

it('prefers the reason that a callable gives to its code', () => {
  const error = new FunctionsError('unauthenticated', 'Refused', { reason: 'account-deleted' });

  expect(toAppError(error).reason).toBe('account-deleted');
});

it('reports a reason from a newer server as unknown', () => {
  const error = new FunctionsError('failed-precondition', 'Refused', { reason: 'plan-expired' });

  expect(toAppError(error).reason).toBe('unknown');
});

it.each([
  ['auth/network-request-failed', 'unreachable'],
  ['functions/internal', 'server-error'],
  ['functions/resource-exhausted', 'server-error'],
  ['functions/unavailable', 'server-error'],
  ['unavailable', 'server-error'],
])('reports the code "%s" as %s', (code, expectedReason) => {
  expect(toAppError(new FirebaseError(code, 'The request failed')).reason).toBe(expectedReason);
});

it('reports an error without a code as unknown', () => {
  expect(toAppError(new TypeError('value is undefined')).reason).toBe('unknown');
});
