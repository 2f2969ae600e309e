import { HOUR_MS } from '@fernday/domain';

import {
  restartPhone,
  SEAL_TIME,
  startOfflinePhoneWithCapture,
  startPhone,
  startPhoneWithDraft,
} from './testing/testPhone';

it('warns of a pending capture 12 hours before its deadline', async () => {
  const { notifications } = await startOfflinePhoneWithCapture();

  expect([...notifications.scheduled.values()]).toMatchObject([
    {
      channel: 'uploads',
      url: 'fernday://moment/ada_2027-03-05',
      deliveryTime: new Date(SEAL_TIME + 36 * HOUR_MS),
    },
  ]);
});

it('cancels the warning when the capture is uploaded', async () => {
  const phone = await startOfflinePhoneWithCapture();

  await phone.setOnline(true);

  expect(phone.notifications.scheduled.size).toBe(0);
});

it('does not schedule a warning whose time has passed', async () => {
  const phone = await startOfflinePhoneWithCapture();
  await phone.setTime(SEAL_TIME + 40 * HOUR_MS);
  phone.notifications.scheduled.clear();

  await restartPhone(phone);

  expect(phone.notifications.scheduled.size).toBe(0);
});

it('does not block an upload when scheduling fails', async () => {
  const phone = await startPhone();
  jest.spyOn(phone.notifications, 'scheduleNotification').mockRejectedValue(new Error('Denied'));

  await phone.saveCapture('beach');

  expect(phone.getStatus()).toEqual({ kind: 'saved' });
});

describe('an offline change to a saved moment', () => {
  async function startOfflinePhoneWithDraft() {
    const phone = await startPhoneWithDraft('friends');
    await phone.setOnline(false);
    return phone;
  }

  it('warns two hours before midnight', async () => {
    const phone = await startOfflinePhoneWithDraft();

    await phone.updateDetails({ mood: 'calm' });

    expect([...phone.notifications.scheduled.values()]).toMatchObject([
      {
        body: 'Connect before midnight to keep this change.',
        deliveryTime: new Date(SEAL_TIME - 2 * HOUR_MS),
        displayDurationMs: 2 * HOUR_MS,
      },
    ]);
  });

  it('warns 30 minutes before midnight when it is made at 23:00', async () => {
    const phone = await startOfflinePhoneWithDraft();
    await phone.setTime(SEAL_TIME - HOUR_MS);

    await phone.deleteMoment();

    expect([...phone.notifications.scheduled.values()]).toMatchObject([
      { deliveryTime: new Date(SEAL_TIME - HOUR_MS / 2) },
    ]);
  });

  it('removes the delivered warning at midnight', async () => {
    const phone = await startOfflinePhoneWithDraft();
    await phone.updateDetails({ mood: 'calm' });
    const { displayed, scheduled } = phone.notifications;
    scheduled.forEach(warning => displayed.set(warning.id, warning));
    scheduled.clear();

    await phone.setTime(SEAL_TIME);

    expect(displayed.size).toBe(0);
  });

  it('does not warn when it is only a visibility, which has no deadline', async () => {
    const phone = await startOfflinePhoneWithDraft();

    await phone.updateDetails({ visibility: 'private' });

    expect(phone.notifications.scheduled.size).toBe(0);
  });
});
