import { DAY_MS, HOUR_MS, TODAY_LINK } from '@fernday/domain';
import { getReminderText } from '@fernday/strings';

import { createDeviceToken, createMoment, createUser } from '../testing/factories';
import { setUpTestBackend } from '../testing/testBackend';

const backend = setUpTestBackend();
const DUE_TIME_MS = Date.parse('2027-03-05T19:00Z');

/** Runs the job at `timeMs` and returns the ids of all pushes sent so far. */
async function sendRemindersAt(timeMs: number): Promise<string[]> {
  backend.clock.setTime(timeMs);
  await backend.runJob('sendReminders');
  return backend.pushSender.sentPushes.map(push => push.payload.id);
}

beforeEach(async () => {
  await createUser(backend, 'ada', { reminderTime: '20:00' });
  await createDeviceToken(backend, 'ada');
  await backend.runTriggers();
});

it('reminds a user who has no moment today', async () => {
  await sendRemindersAt(DUE_TIME_MS);

  const payload = { id: 'reminder-2027-03-05', channel: 'reminders', url: TODAY_LINK };
  expect(backend.pushSender.sentPushes).toEqual([
    { token: 'ada_phone', payload: { ...payload, ...getReminderText('2027-03-05') } },
  ]);
});

it('sends nothing before the reminder time', async () => {
  expect(await sendRemindersAt(DUE_TIME_MS - 1)).toEqual([]);
});

it("skips a day that has a moment and keeps the next day's reminder", async () => {
  await createMoment(backend, { ownerId: 'ada' });

  await sendRemindersAt(DUE_TIME_MS);

  expect(await sendRemindersAt(DUE_TIME_MS + DAY_MS)).toEqual(['reminder-2027-03-06']);
});

it('sends one reminder when the job is repeated', async () => {
  await sendRemindersAt(DUE_TIME_MS);

  expect(await sendRemindersAt(DUE_TIME_MS)).toHaveLength(1);
});

it('sends no second reminder after the time is moved to later that day', async () => {
  await sendRemindersAt(DUE_TIME_MS);
  await backend.firestore.doc('users/ada').update({ reminderTime: '21:00' });
  await backend.runTriggers();

  expect(await sendRemindersAt(DUE_TIME_MS + HOUR_MS)).toHaveLength(1);
});

it('sends one reminder when two runs overlap', async () => {
  await Promise.all([sendRemindersAt(DUE_TIME_MS), sendRemindersAt(DUE_TIME_MS)]);

  expect(backend.pushSender.sentPushes).toHaveLength(1);
});

it('drops a reminder whose day has ended', async () => {
  expect(await sendRemindersAt(Date.parse('2027-03-05T23:00Z'))).toEqual([]);
});

it('sends nothing when reminders were turned off and the trigger is late', async () => {
  await backend.firestore.doc('users/ada').update({ reminderTime: null });

  expect(await sendRemindersAt(DUE_TIME_MS)).toEqual([]);
});

it('processes the other users when one document is malformed', async () => {
  await backend.firestore.doc('users/broken').set({ nextReminderAt: new Date(0) });

  expect(await sendRemindersAt(DUE_TIME_MS)).toHaveLength(1);
});
