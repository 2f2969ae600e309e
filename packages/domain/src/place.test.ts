import { createPlace } from './place';

describe('createPlace', () => {
  it('rounds to two decimals', () => {
    expect(createPlace({ lat: 43.4674, lon: 11.8851 })).toEqual({
      lat: 43.47,
      lon: 11.89,
      label: '43.47° N, 11.89° E',
    });
  });

  it('labels the southern and western hemispheres', () => {
    expect(createPlace({ lat: -33.4489, lon: -70.6 }).label).toBe('33.45° S, 70.60° W');
  });

  it('stores no negative zero', () => {
    expect(createPlace({ lat: 51.48, lon: -0.001 }).lon).toBe(0);
  });
});
