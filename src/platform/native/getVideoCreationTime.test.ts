import { getVideoCreationTime } from './getVideoCreationTime';

it.each([
  [{ creationTime: '20240131T091500.000Z' }, '2024-01-31T09:15:00.000Z'],
  [{ creationDate: '2024-01-31T10:15:00+0100' }, '2024-01-31T10:15:00+01:00'],
  [{ creationTime: '19040101T000000.000Z' }, null],
  [{ creationTime: 'null' }, null],
  [{ creationDate: '2024' }, null],
  [{}, null],
])('converts %j to %j', (metadata, expected) => {
  expect(getVideoCreationTime(metadata)).toBe(expected);
});
