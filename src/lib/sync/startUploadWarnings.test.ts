import { HOUR_MS } from '@fernday/domain';

import {
  restartPhone,
  SEAL_TIME,
  startOfflinePhoneWithCapture,
  startPhone,
} from '@/lib/journal/testing/testPhone';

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
