import type { Coordinates, Mood } from '@fernday/domain';

const HOME_COORDINATES: Coordinates = { lat: 52.52, lon: 13.4 };

/** An illustration in assets/art, with its sample coordinates, moods and notes. */
interface Scene {
  name: string;
  coordinates: Coordinates;
  moods: Mood[];
  notes: string[];
}

export const SCENES: Scene[] = [
  {
    name: 'mountain-lake',
    coordinates: { lat: 47.46, lon: 10.98 },
    moods: ['calm', 'happy'],
    notes: [
      'Four hours up, and not a ripple on the water.',
      'Swam for eleven seconds. It counts.',
      'Nobody spoke for ten minutes, and it was perfect.',
    ],
  },
  {
    name: 'coffee',
    coordinates: HOME_COORDINATES,
    moods: ['tired', 'calm', 'stressed'],
    notes: [
      'The café on the corner remembered my order.',
      'Third cup. The deadline is tomorrow.',
      'Slow morning, no plans at all.',
      'Two hours with Mum, and we still had things to say.',
    ],
  },
  {
    name: 'beach',
    coordinates: { lat: 54.18, lon: 12.08 },
    moods: ['happy', 'loved'],
    notes: [
      'Took the early train to the sea.',
      'Sand in the sandwiches, as tradition demands.',
      'Read a whole book without checking the time.',
    ],
  },
  {
    name: 'window-cat',
    coordinates: HOME_COORDINATES,
    moods: ['loved', 'calm', 'sad'],
    notes: [
      'Miso has supervised the street since breakfast.',
      'A grey sort of day. She stayed close.',
      'Bought her a bed. She prefers the windowsill.',
      'Home with a cold, in good company.',
    ],
  },
  {
    name: 'balloons',
    coordinates: { lat: 38.64, lon: 34.83 },
    moods: ['happy', 'loved'],
    notes: ['Up at five for this. Worth it.', 'Counted nineteen before losing track.'],
  },
  {
    name: 'city-night',
    coordinates: HOME_COORDINATES,
    moods: ['tired', 'happy', 'stressed'],
    notes: [
      'Missed the last tram and walked instead.',
      'Late at the office, but we shipped it.',
      'Dumplings, then the roof until midnight.',
    ],
  },
  {
    name: 'forest',
    coordinates: { lat: 52.48, lon: 13.22 },
    moods: ['calm', 'sad', 'happy'],
    notes: [
      'Took the long way round on purpose.',
      'Everything smelled of rain.',
      'Needed a walk. Feel a bit lighter now.',
    ],
  },
  {
    name: 'tulips',
    coordinates: { lat: 52.27, lon: 4.55 },
    moods: ['happy', 'loved'],
    notes: ['Cycled until the colours ran out.', 'Gran would have loved these.'],
  },
  {
    name: 'sailboat',
    coordinates: { lat: 52.43, lon: 13.17 },
    moods: ['calm', 'happy'],
    notes: ['Steered for the first time, mostly straight.', 'No wind, no hurry.'],
  },
  {
    name: 'campsite',
    coordinates: { lat: 53.42, lon: 12.7 },
    moods: ['loved', 'tired', 'calm'],
    notes: ['The tent went up on the second try.', 'Burnt every marshmallow. Ate them anyway.'],
  },
  {
    name: 'dunes',
    coordinates: { lat: 31.15, lon: -3.97 },
    moods: ['tired', 'calm'],
    notes: ['Two steps up, one step back.', 'I have never heard so little.'],
  },
  {
    name: 'snow-cabin',
    coordinates: { lat: 61.12, lon: 10.47 },
    moods: ['calm', 'loved'],
    notes: ['Snowed in with soup and a bad jigsaw.', 'First footprints of the morning were mine.'],
  },
];
