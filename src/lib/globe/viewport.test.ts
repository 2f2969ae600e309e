import { createFakeClock } from '@/testing/fakeClock';

import { getInitialCamera } from './viewport';

const NOW = '2027-01-15T12:00Z';

it('starts at the place of today’s moment', () => {
  const place = { lat: -33.87, lon: 151.21 };

  expect(getInitialCamera(createFakeClock(NOW, 'Europe/Berlin'), place).center).toEqual(place);
});

it.each([
  ['Europe/Berlin', 15],
  ['America/New_York', -75],
  ['Pacific/Kiritimati', -150],
])('starts in %s at longitude %i without a place', (timeZone, expectedLongitude) => {
  const { center } = getInitialCamera(createFakeClock(NOW, timeZone), null);

  expect(center.lon).toBeCloseTo(expectedLongitude);
});
