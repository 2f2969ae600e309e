import { getReminderId } from '@fernday/domain';

import { BACKGROUND_TIMEOUT_MS } from '@/testing/fakeBackgroundScheduler';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE, TEST_USER_ID } from '@/testing/momentFactory';
import { neverSettle } from '@/testing/neverSettle';

import { startSession } from './testing/startSession';

type Phone = Awaited<ReturnType<typeof startSession>>;

async function startWithOfflineCapture() {
  const phone = await startSession();
  phone.services.network.setOnline(false);
  await phone.saveCapture('beach');
  return phone;
}

function leaveApp({ services }: Phone) {
  services.appState.setActive(false);
  return flushPromises();
}

async function quitApp(phone: Phone) {
  await leaveApp(phone);
  await phone.stop();
}

function restoreNetwork({ services }: Phone) {
  services.network.setOnline(true);
  return flushPromises();
}

function getServerMoment({ services }: Phone) {
  return services.server.getMoment(TEST_USER_ID, TEST_DATE);
}

describe('in the background', () => {
  it('sends a capture when the network returns', async () => {
    const phone = await startWithOfflineCapture();
    await leaveApp(phone);

    await restoreNetwork(phone);

    expect(getServerMoment(phone)).not.toBeNull();
  });

  it('sends nothing unless the system runs the task', async () => {
    const phone = await startWithOfflineCapture();
    phone.services.backgroundScheduler.unregisterTask();
    await leaveApp(phone);

    await restoreNetwork(phone);

    expect(getServerMoment(phone)).toBeNull();
  });

  it('sends a note that is saved as the app leaves', async () => {
    const phone = await startSession();
    await phone.saveCapture('beach');
    const { journal } = phone.getSession();
    phone.services.appState.subscribe(() => journal.updateDetails(TEST_DATE, { note: 'Windy' }));

    await leaveApp(phone);

    expect(getServerMoment(phone)?.note).toBe('Windy');
  });

  it('sends a capture that the camera delivers after the app has left', async () => {
    const phone = await startSession();
    await leaveApp(phone);

    await phone.saveCapture('beach');

    expect(getServerMoment(phone)).not.toBeNull();
  });

  it('sends a queued setting when the network returns', async () => {
    const phone = await startSession();
    phone.services.network.setOnline(false);
    await phone.getSession().updateUser({ kind: 'settings', settings: { reminderTime: '08:00' } });
    await leaveApp(phone);

    await restoreNetwork(phone);

    expect(phone.services.repositories.users.getUser(TEST_USER_ID).reminderTime).toBe('08:00');
  });

  it('sends a capture when the process has missed the return of the network', async () => {
    const phone = await startWithOfflineCapture();
    const { network } = phone.services;
    await leaveApp(phone);
    const staleStatus = jest.spyOn(network, 'isOnline').mockReturnValue(false);
    jest.spyOn(network, 'refreshStatus').mockImplementation(async () => staleStatus.mockRestore());
    await restoreNetwork(phone);

    await phone.services.backgroundScheduler.runTask();

    expect(getServerMoment(phone)).not.toBeNull();
  });

  it('requests no run when nothing is pending', async () => {
    const phone = await startSession();
    await phone.saveCapture('beach');
    const requestRun = jest.spyOn(phone.services.backgroundScheduler, 'requestImmediateRun');

    await leaveApp(phone);

    expect(requestRun).not.toHaveBeenCalled();
  });
});

describe('a background launch', () => {
  it('sends the capture of a process that ended in the foreground', async () => {
    const phone = await startWithOfflineCapture();
    await phone.stop();
    await leaveApp(phone);
    await restoreNetwork(phone);

    await startSession(phone.services);

    expect(getServerMoment(phone)).not.toBeNull();
  });

  it('starts no listener', async () => {
    const phone = await startWithOfflineCapture();
    await quitApp(phone);
    await restoreNetwork(phone);
    const subscribeSpies = Object.values(phone.services.repositories).flatMap((repository: any) =>
      Object.keys(repository)
        .filter(
          methodName => methodName.startsWith('subscribe') && methodName !== 'subscribeToUserId',
        )
        .map(methodName => jest.spyOn(repository, methodName)),
    );

    await startSession(phone.services);

    expect(subscribeSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
  });

  it('follows the server once the user opens the app', async () => {
    const firstPhone = await startSession();
    await quitApp(firstPhone);
    const { getSession, services } = await startSession(firstPhone.services);

    services.appState.setActive(true);
    services.server.seedMoment({ note: 'From another phone' });
    await flushPromises();

    expect(getSession().journal.getEntry(TEST_DATE)?.note).toBe('From another phone');
  });
});

describe('a run', () => {
  it('is complete when nothing is pending', async () => {
    const phone = await startSession();
    await leaveApp(phone);

    expect(await phone.services.backgroundScheduler.runTask()).toEqual({ isComplete: true });
  });

  it('is incomplete while a capture waits for the network', async () => {
    const phone = await startWithOfflineCapture();
    await leaveApp(phone);

    expect(await phone.services.backgroundScheduler.runTask()).toEqual({ isComplete: false });
  });

  it('ends as incomplete at its timeout when an upload stalls', async () => {
    const phone = await startSession();
    const { backgroundScheduler, clock, repositories } = phone.services;
    jest.spyOn(repositories.media, 'put').mockImplementation(neverSettle);
    await phone.saveCapture('beach');
    await leaveApp(phone);

    const result = backgroundScheduler.runTask();
    clock.advanceTime(BACKGROUND_TIMEOUT_MS);

    expect(await result).toEqual({ isComplete: false });
  });

  it('extends the reminders of an app that has stayed in the background', async () => {
    const phone = await startSession();
    await leaveApp(phone);
    phone.services.clock.setTime('2027-03-15T12:00Z');

    await phone.services.backgroundScheduler.runTask();

    expect(phone.services.notifications.scheduled.has(getReminderId('2027-04-13'))).toBe(true);
  });
});
