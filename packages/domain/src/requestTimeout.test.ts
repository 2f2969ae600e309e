import { REQUEST_TIMEOUT_MS, type RequestTimeout, runWithTimeout } from './requestTimeout';

jest.useFakeTimers();

function startRequest() {
  let timeout!: RequestTimeout;
  let sendResponse!: (response: string) => void;
  const result = runWithTimeout(requestTimeout => {
    timeout = requestTimeout;
    return new Promise<string>(resolve => (sendResponse = resolve));
  });
  return { result, sendResponse, timeout };
}

it('rejects as unreachable when the request never settles', async () => {
  const { result } = startRequest();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ reason: 'unreachable' });
});

it('does not expire while the request makes progress', async () => {
  const { result, sendResponse, timeout } = startRequest();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  timeout.restartTimeout();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  sendResponse('page');

  await expect(result).resolves.toBe('page');
});

it('leaves no timer after the response', async () => {
  await runWithTimeout(async () => 'page');

  expect(jest.getTimerCount()).toBe(0);
});
