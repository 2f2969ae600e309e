import { createFakeClock } from '@/testing/fakeClock';

import { getInitialCamera, getRevealCamera } from './viewport';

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

describe('getRevealCamera', () => {
  const viewport = { center: { lat: 0, lon: 0 }, zoom: 3, width: 320, height: 568 };
  const insets = { top: 76, bottom: 280 };

  it('returns null for a pin between the insets', () => {
    expect(getRevealCamera(viewport, insets, { lat: 12, lon: 0 })).toBeNull();
  });

  it.each([
    ['under the bottom inset', { lat: -5, lon: 0 }],
    ['under the top inset', { lat: 35, lon: 0 }],
    ['beside the viewport', { lat: 12, lon: 140 }],
  ])('moves a pin that is %s into view', (_position, coordinates) => {
    const camera = getRevealCamera(viewport, insets, coordinates);

    expect(camera).not.toBeNull();
    expect(getRevealCamera({ ...viewport, ...camera }, insets, coordinates)).toBeNull();
  });
});
