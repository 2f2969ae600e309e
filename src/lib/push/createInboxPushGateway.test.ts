import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@fernday/domain';

import { writeHandledDates } from '@/lib/reminders/isReminderHandled';
import { writeActiveUserId } from '@/lib/storage/activeUserId';
import type { PushGateway } from '@/platform/pushGateway';
import { createTestServices, type TestServices } from '@/testing/createTestServices';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_DATE, TEST_USER_ID } from '@/testing/momentFactory';

import { createInboxPushGateway } from './createInboxPushGateway';

let services: TestServices;
let gateway: PushGateway;

async function sendMessage(id: string): Promise<void> {
  services.clock.advanceTime(SECOND_MS);
  const payload = {
    id,
    channel: 'friends',
    title: 'Title',
    body: 'Body',
    url: 'fernday://friends',
  } as const;
  const message = { id, payload, createdAt: services.clock.now().getTime() };
  services.friendServer.setState(({ pushMessages }) => ({
    pushMessages: [...pushMessages, message],
  }));
  await flushPromises();
}

const getDisplayedIds = () => [...services.notifications.displayed.keys()];

beforeEach(async () => {
  services = createTestServices();
  gateway = createInboxPushGateway(services);
  await gateway.register();
});

it('returns the same token after a restart', async () => {
  expect(await createInboxPushGateway(services).register()).toBe(await gateway.register());
});

it('refuses to register while signed out', async () => {
  await services.repositories.auth.signOut();

  await expect(gateway.register()).rejects.toMatchObject({ reason: 'unauthenticated' });
});

it('shows a new message as a notification', async () => {
  await sendMessage('first');

  expect(getDisplayedIds()).toEqual(['first']);
});

it('does not show a dismissed message again', async () => {
  await sendMessage('first');
  await services.notifications.cancelNotifications(['first']);

  await sendMessage('second');

  expect(getDisplayedIds()).toEqual(['second']);
});

it('drops a message that waited an hour for the network', async () => {
  services.network.setOnline(false);
  await sendMessage('first');
  services.clock.advanceTime(HOUR_MS);

  services.network.setOnline(true);
  await flushPromises();

  expect(getDisplayedIds()).toEqual([]);
});

describe.each([6, -6])('with a phone clock that is %d minutes off', minuteCount => {
  let offsetMs: number;

  async function restartGateway(): Promise<void> {
    gateway.unregister();
    const now = () => new Date(services.clock.now().getTime() + offsetMs);
    await createInboxPushGateway({ ...services, clock: { ...services.clock, now } }).register();
    await flushPromises();
  }

  beforeEach(() => {
    offsetMs = minuteCount * MINUTE_MS;
  });

  it('shows a new message', async () => {
    await restartGateway();

    await sendMessage('first');

    expect(getDisplayedIds()).toEqual(['first']);
  });

  it('does not repeat a message after a restart', async () => {
    await sendMessage('first');
    await services.notifications.cancelNotifications(['first']);

    await restartGateway();

    expect(getDisplayedIds()).toEqual([]);
  });

  it('shows a new message after the clock is corrected', async () => {
    await restartGateway();
    offsetMs = 0;

    await sendMessage('first');

    expect(getDisplayedIds()).toEqual(['first']);
  });
});

it('shows a reminder only for a date that the phone does not handle itself', async () => {
  await writeActiveUserId(services, TEST_USER_ID);
  await writeHandledDates(services, TEST_USER_ID, [TEST_DATE]);

  await sendMessage(`reminder-${TEST_DATE}`);
  await sendMessage('reminder-2027-03-06');

  expect(getDisplayedIds()).toEqual(['reminder-2027-03-06']);
});

it('shows nothing after unregister, even when a registration was in progress', async () => {
  const registration = gateway.register();
  gateway.unregister();
  await registration;

  await sendMessage('first');

  expect(getDisplayedIds()).toEqual([]);
});

it('reports a tap once to a listener of both notifications and push', () => {
  const handleOpen = jest.fn();
  services.notifications.onOpen(handleOpen);
  gateway.onOpen(handleOpen);

  services.notifications.openNotification('fernday://friends');

  expect(handleOpen).toHaveBeenCalledTimes(1);
});

it('continues after a notification fails to show', async () => {
  jest.spyOn(services.notifications, 'showNotification').mockRejectedValueOnce(new Error('Failed'));

  await sendMessage('first');
  await sendMessage('second');

  expect(getDisplayedIds()).toEqual(['second']);
});
