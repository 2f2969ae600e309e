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

it.each(['auth/network-request-failed', 'functions/internal', 'unavailable'])(
  'reports the code "%s" as unreachable',
  code => {
    expect(toAppError(new FirebaseError(code, 'The connection failed')).reason).toBe('unreachable');
  },
);

it('reports an error without a code as unknown', () => {
  expect(toAppError(new TypeError('value is undefined')).reason).toBe('unknown');
});
