import { MINUTE_MS, TODAY_LINK } from '@fernday/domain';
import { createStore } from 'zustand/vanilla';

import { startPhone } from '@/lib/journal/testing/testPhone';
import { writeActiveUserId } from '@/lib/storage/activeUserId';
import type { LocalNotification } from '@/platform/notifications';
import { createFakeClock } from '@/testing/fakeClock';
import { createFakeJournalServices } from '@/testing/fakeJournalServices';
import { createFakePermissions } from '@/testing/fakePermissions';
import { buildUser } from '@/testing/fakeUserRepository';
import { flushPromises } from '@/testing/flushPromises';
import { TEST_TIME, TEST_TIME_ZONE, TEST_USER_ID } from '@/testing/momentFactory';

import { isReminderHandled } from './isReminderHandled';
import { startReminders } from './startReminders';

const TODAY_ID = 'reminder-2027-03-05';
const TOMORROW_ID = 'reminder-2027-03-06';

async function startReminderPhone({
  time = TEST_TIME,
  timeZone = TEST_TIME_ZONE,
  reminderTime = '20:00',
} = {}) {
  const clock = createFakeClock(time, timeZone);
  const phone = await startPhone(createFakeJournalServices({ clock }));
  const permissions = createFakePermissions();
  const userStore = createStore(() => buildUser({ reminderTime }));
  const session = { journal: phone.journal, userId: TEST_USER_ID, userStore };
  await writeActiveUserId(phone, TEST_USER_ID);
  const { stop: stopReminders } = startReminders({ ...phone, permissions }, session);
  await flushPromises();

  return {
    ...phone,
    permissions,
    stopReminders,
    scheduled: phone.notifications.scheduled,
    getDeliveryTime: (id: string) => phone.notifications.scheduled.get(id)?.deliveryTime,
    setReminderTime(newTime: string | null) {
      userStore.setState({ reminderTime: newTime });
      return flushPromises();
    },
  };
}

function buildNotification(id: string): LocalNotification {
  return { id, channel: 'reminders', title: 'Title', body: 'Body', url: TODAY_LINK };
}

describe('schedule', () => {
  it('covers 30 dates from today', async () => {
    const ids = [...(await startReminderPhone()).scheduled.keys()];

    expect([ids.length, ids[0], ids.at(-1)]).toEqual([30, TODAY_ID, 'reminder-2027-04-03']);
  });

  it('starts tomorrow when today’s time has passed', async () => {
    const phone = await startReminderPhone({ reminderTime: '09:00' });

    expect([...phone.scheduled.keys()][0]).toBe(TOMORROW_ID);
  });

  it('has no second reminder today after the time is moved, also across a restart', async () => {
    const phone = await startReminderPhone({ time: '2027-03-05T18:59:30Z' });
    await phone.stopReminders();
    await phone.advanceTime(MINUTE_MS);

    const userStore = createStore(() => buildUser({ reminderTime: '21:00' }));
    startReminders(phone, { journal: phone.journal, userId: TEST_USER_ID, userStore });
    await flushPromises();

    expect(phone.scheduled.has(TODAY_ID)).toBe(false);
    expect(phone.getDeliveryTime(TOMORROW_ID)).toEqual(new Date('2027-03-06T20:00Z'));
  });

  it('gains a date at midnight', async () => {
    const phone = await startReminderPhone({ time: '2027-03-05T22:59:30Z' });

    await phone.advanceTime(MINUTE_MS);

    expect(phone.scheduled.has('reminder-2027-04-04')).toBe(true);
  });

  it('opens Today from every reminder, so an old one shows the existing draft', async () => {
    const { scheduled } = await startReminderPhone();

    expect(new Set([...scheduled.values()].map(({ url }) => url))).toEqual(new Set([TODAY_LINK]));
  });

  it('does not repeat its wording within a week', async () => {
    const { scheduled } = await startReminderPhone();

    const titles = [...scheduled.values()].slice(0, 7).map(({ title }) => title);
    expect(new Set(titles).size).toBe(7);
  });

  it('is completed a minute after a failure', async () => {
    const phone = await startReminderPhone();
    jest.spyOn(phone.notifications, 'scheduleNotification').mockRejectedValueOnce(new Error());
    await phone.setReminderTime('21:00');

    await phone.advanceTime(MINUTE_MS);

    expect(phone.getDeliveryTime(TODAY_ID)).toEqual(new Date('2027-03-05T20:00Z'));
  });

  it('is not refilled after sign-out has cancelled it', async () => {
    const phone = await startReminderPhone();

    const pendingChange = phone.setReminderTime('21:00');
    await phone.stopReminders();
    await phone.notifications.cancelAllNotifications();
    await pendingChange;

    expect(phone.scheduled.size).toBe(0);
  });
});

describe('moments', () => {
  it('cancels only today’s reminder on an offline capture at 19:55', async () => {
    const phone = await startReminderPhone({ time: '2027-03-05T18:55:00Z' });
    await phone.setOnline(false);

    await phone.saveCapture('beach');

    expect(phone.scheduled.has(TODAY_ID)).toBe(false);
    expect(phone.scheduled.has(TOMORROW_ID)).toBe(true);
  });

  it('does not schedule the other dates again after a capture', async () => {
    const phone = await startReminderPhone();
    const scheduleNotification = jest.spyOn(phone.notifications, 'scheduleNotification');

    await phone.saveCapture('beach');

    expect(scheduleNotification.mock.calls.map(([{ id }]) => id)).not.toContain(TOMORROW_ID);
  });

  it('dismisses a delivered reminder on capture', async () => {
    const phone = await startReminderPhone({ reminderTime: '09:00' });
    await phone.notifications.showNotification(buildNotification(TODAY_ID));

    await phone.saveCapture('beach');

    expect(phone.notifications.displayed.size).toBe(0);
  });

  it('restores today’s reminder when the draft is deleted', async () => {
    const phone = await startReminderPhone();
    await phone.saveCapture('beach');

    await phone.deleteMoment();

    expect(phone.scheduled.has(TODAY_ID)).toBe(true);
  });

  it('schedules no reminder again when a note changes', async () => {
    const phone = await startReminderPhone();
    await phone.saveCapture('beach');
    const scheduleNotification = jest.spyOn(phone.notifications, 'scheduleNotification');

    await phone.updateDetails({ note: 'Windy' });

    const channels = scheduleNotification.mock.calls.map(([{ channel }]) => channel);
    expect(channels).not.toContain('reminders');
  });
});

describe('time zones', () => {
  const beforeClockChange = { time: '2027-03-13T05:30:00Z', timeZone: 'America/New_York' };

  it('keeps 20:00 across a clock change', async () => {
    const phone = await startReminderPhone(beforeClockChange);

    expect(phone.getDeliveryTime('reminder-2027-03-13')).toEqual(new Date('2027-03-14T01:00Z'));
    expect(phone.getDeliveryTime('reminder-2027-03-14')).toEqual(new Date('2027-03-15T00:00Z'));
  });

  it('delivers a skipped 02:30 once, at 03:30', async () => {
    const phone = await startReminderPhone({ ...beforeClockChange, reminderTime: '02:30' });

    expect(phone.getDeliveryTime('reminder-2027-03-14')).toEqual(new Date('2027-03-14T07:30Z'));
  });

  it('follows the phone to another zone on foreground', async () => {
    const phone = await startReminderPhone();
    phone.clock.setTimeZone('America/New_York');

    await phone.setActive(true);

    expect(phone.getDeliveryTime(TODAY_ID)).toEqual(new Date('2027-03-06T01:00Z'));
  });
});

describe('settings', () => {
  it('moves the reminders to a new time', async () => {
    const phone = await startReminderPhone();

    await phone.setReminderTime('08:15');

    expect(phone.scheduled.has(TODAY_ID)).toBe(false);
    expect(phone.getDeliveryTime(TOMORROW_ID)).toEqual(new Date('2027-03-06T07:15Z'));
  });

  it('cancels reminders, and no other notification, when they are turned off', async () => {
    const phone = await startReminderPhone();
    await phone.notifications.scheduleNotification(buildNotification('other'), new Date(TEST_TIME));

    await phone.setReminderTime(null);

    expect([...phone.scheduled.keys()]).toEqual(['other']);
  });

  it('follows the notification permission on foreground', async () => {
    const phone = await startReminderPhone();

    phone.permissions.statuses.notifications = 'denied';
    await phone.setActive(true);
    expect(phone.scheduled.size).toBe(0);

    phone.permissions.statuses.notifications = 'granted';
    await phone.setActive(true);
    expect(phone.scheduled.size).toBe(30);
  });
});

describe('the server’s notification', () => {
  it.each([
    [TODAY_ID, true],
    ['reminder-2027-03-04', true],
    ['reminder-2027-04-04', false],
    ['posted-ben', false],
  ])('%s is handled by the phone: %s', async (notificationId, expected) => {
    const phone = await startReminderPhone();

    expect(await isReminderHandled(phone, notificationId)).toBe(expected);
  });

  it('is handled after a capture that the server does not have yet', async () => {
    const phone = await startReminderPhone();
    await phone.setOnline(false);

    await phone.saveCapture('beach');

    expect(await isReminderHandled(phone, TODAY_ID)).toBe(true);
  });
});
