import { getNextReminderTime } from './reminderSchedule';

const timeZone = 'America/New_York';

it.each([
  ['later today', '20:00', '2027-03-13T12:00Z', '2027-03-14T01:00Z'],
  [
    '23 hours later at the start of daylight saving time',
    '20:00',
    '2027-03-14T01:00Z',
    '2027-03-15T00:00Z',
  ],
  ['an hour later when its time is skipped', '02:30', '2027-03-14T05:00Z', '2027-03-14T07:30Z'],
  ['on the next day after a skipped time', '02:30', '2027-03-14T07:30Z', '2027-03-15T06:30Z'],
  ['not repeated when its time occurs twice', '01:30', '2027-11-07T05:30Z', '2027-11-08T06:30Z'],
])('is %s', (_title, reminderTime, now, expectedTime) => {
  expect(getNextReminderTime({ reminderTime, timeZone }, new Date(now))).toEqual(
    new Date(expectedTime),
  );
});
