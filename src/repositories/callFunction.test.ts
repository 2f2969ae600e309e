import { REQUEST_TIMEOUT_MS } from '@fernday/domain';
import { signInWithCustomToken } from 'firebase/auth';

import { neverSettle } from '@/testing/neverSettle';

import { setUpTestBackend } from '../../functions/src/testing/testBackend';
import { setUpTestClients } from '../../functions/src/testing/testClients';
import { callFunction } from './callFunction';

const backend = setUpTestBackend();
const { createClients, createOfflineClients } = setUpTestClients(backend);

afterEach(() => jest.useRealTimers());

it('rejects as unreachable when the connection fails', async () => {
  const response = callFunction(createOfflineClients('ada').functions, 'getServerTime', {});

  await expect(response).rejects.toMatchObject({ reason: 'unreachable' });
});

it('rejects with server-error when the function crashes', async () => {
  jest.spyOn(backend, 'invokeCallable').mockRejectedValueOnce(new TypeError('value is undefined'));

  const response = callFunction(createClients('ada').functions, 'getServerTime', {});

  await expect(response).rejects.toMatchObject({ reason: 'server-error' });
});

it('times out when the token refresh never settles', async () => {
  const { auth, functions } = createClients('ada');
  const { user } = await signInWithCustomToken(auth, JSON.stringify({ uid: 'ada' }));
  jest.spyOn(user, 'getIdToken').mockImplementation(neverSettle);
  jest.useFakeTimers();

  const response = callFunction(functions, 'getServerTime', {});
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(response).rejects.toMatchObject({ reason: 'unreachable' });
});
