import { createUser } from '../testing/factories';
import { expectRefusal } from '../testing/inspection';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();

async function isHandleAvailable(userId: string, handle: string): Promise<boolean> {
  return (await backend.invokeCallable('checkHandle', userId, { handle })).isAvailable;
}

beforeEach(() => createUser(backend, 'ada'));

it('reports an unused handle as available to a user without a profile', async () => {
  expect(await isHandleAvailable('sam', 'sam')).toBe(true);
});

it.each(['ada', ' @Ada '])('reports %j as taken', async handle => {
  expect(await isHandleAvailable('sam', handle)).toBe(false);
});

it("reports the caller's own handle as available", async () => {
  expect(await isHandleAvailable('ada', 'ada')).toBe(true);
});

it('refuses an invalid handle with handle-invalid', () =>
  expectRefusal(isHandleAvailable('sam', 'sam/lee'), 'handle-invalid'));
