import { getWallClockTime } from '@fernday/domain';

import { parseFileNameTime } from './captureTime';

const TIME_ZONE = 'America/New_York';

it.each([
  ['IMG_20240131_101530.jpg', '10:15:30'],
  ['IMG20240131101530.jpg', '10:15:30'],
  ['20240131_101530(1).jpg', '10:15:30'],
  ['PXL_20240201_031530123.MP.jpg', '22:15:30'],
  ['IMG-20240131-WA0001.jpg', '12:00:00'],
  ['WhatsApp Image 2024-01-31 at 22.15.30.jpeg', '22:15:30'],
  ['Screenshot 2024-01-31 at 9.15.30\u202FPM.png', '21:15:30'],
  ['Screenshot 2024-01-31 at 12.15.30 AM.png', '00:15:30'],
  ['Screenshot_2024-01-31-10-15-30-123_com.example.jpg', '10:15:30'],
  ['Screenshot_20240131-101530.png', '10:15:30'],
  ['Capture d’écran 2024-01-31 à 10.15.30.png'.normalize('NFD'), '10:15:30'],
  ['Captura de pantalla 2024-01-31 a las 9.15.30 p. m..png', '21:15:30'],
  ['signal-2024-01-31-101530.jpg', '10:15:30'],
  ['IMG_٢٠٢٤٠١٣١_١٠١٥٣٠.jpg', '10:15:30'],
  ['2024年1月31日.jpg', '12:00:00'],
  ['2024-01-31.mp4', '12:00:00'],
  ['31.01.2024.jpg', '12:00:00'],
  ['Party 1-31-2024.jpg', '12:00:00'],
])('dates %s on 31 January at %s', (name, expectedTime) => {
  const { localDate, capturedAt } = parseFileNameTime(name, TIME_ZONE)!;

  expect(localDate).toBe('2024-01-31');
  expect(getWallClockTime(new Date(capturedAt), TIME_ZONE)).toEqual(
    new Date(`2024-01-31T${expectedTime}Z`),
  );
});

it.each([
  'IMG_2024.jpg',
  '01-02-2024.jpg',
  '01.02.2024.10.15.30.jpg',
  '01_02_2024_10_15_30.jpg',
  '24-01-31.jpg',
  '2024-02-30.jpg',
  '2024-01-31 to 2024-02-04.jpg',
  '1000020240131.jpg',
  '20121105_10151234567890_123_n.jpg',
  '9f20240131ab.jpg',
])('finds no date in %s', name => {
  expect(parseFileNameTime(name, TIME_ZONE)).toBeNull();
});
