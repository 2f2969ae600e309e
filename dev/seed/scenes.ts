import type { Coordinates, Mood } from '@fernday/domain';

const HOME_COORDINATES: Coordinates = { lat: 52.52, lon: 13.4 };

/** An illustration in assets/art, with its sample coordinates, moods and notes. */
interface Scene {
  name: string;
  coordinates: Coordinates;
  /** The first and last month, from 1 to 12, of a seasonal scene. */
  season?: [number, number];
  isTripOnly?: boolean;
  moods: Mood[];
  notes: string[];
}

export const SCENES: Scene[] = [
  {
    name: 'mountain-lake',
    coordinates: { lat: 47.46, lon: 10.98 },
    season: [6, 10],
    moods: ['calm', 'happy'],
    notes: [
      'Four hours up, and not a ripple on the water.',
      'Swam for eleven seconds. It counts.',
      'Nobody spoke for ten minutes, and it was perfect.',
      'Cheese and an apple at the top.',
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
      'Wrote three pages before anyone was awake.',
      'The new place does a better heart.',
      'Interview at ten. Hands not quite steady.',
    ],
  },
  {
    name: 'beach',
    coordinates: { lat: 54.18, lon: 12.08 },
    season: [5, 9],
    moods: ['happy', 'loved'],
    notes: [
      'Took the early train to the sea.',
      'Sand in the sandwiches, as tradition demands.',
      'Read a whole book without checking the time.',
      'Colder than it looks. Went in anyway.',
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
      'She has opinions about the pigeons.',
      'Vet says she is perfect, if a little round.',
    ],
  },
  {
    name: 'balloons',
    coordinates: { lat: 52.73, lon: 12.21 },
    moods: ['happy', 'loved'],
    notes: [
      'Up at five for this. Worth it.',
      'Counted nineteen before losing track.',
      'They drifted right over the allotment.',
      'One day I will be in the basket.',
    ],
  },
  {
    name: 'city-night',
    coordinates: HOME_COORDINATES,
    moods: ['tired', 'happy', 'stressed'],
    notes: [
      'Missed the last tram and walked instead.',
      'Late at the office, but we shipped it.',
      'Dumplings, then the roof until midnight.',
      'Ears still ringing from the concert.',
      'Every window is somebody’s evening.',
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
      'Ten kilometres, and a deer at the eighth.',
      'Left the phone in my pocket until now.',
    ],
  },
  {
    name: 'tulips',
    coordinates: { lat: 52.43, lon: 13.42 },
    season: [3, 5],
    moods: ['happy', 'loved'],
    notes: [
      'Cycled until the colours ran out.',
      'Gran would have loved these.',
      'First day without a coat.',
    ],
  },
  {
    name: 'sailboat',
    coordinates: { lat: 52.43, lon: 13.17 },
    season: [4, 10],
    moods: ['calm', 'happy'],
    notes: [
      'Steered for the first time, mostly straight.',
      'No wind, no hurry.',
      'Stayed out until the light went.',
      'Finally got the bowline right.',
    ],
  },
  {
    name: 'campsite',
    coordinates: { lat: 53.42, lon: 12.7 },
    season: [6, 9],
    moods: ['loved', 'tired', 'calm'],
    notes: [
      'The tent went up on the second try.',
      'Burnt every marshmallow. Ate them anyway.',
      'Four shooting stars, one wish.',
    ],
  },
  {
    name: 'dunes',
    coordinates: { lat: 31.15, lon: -3.97 },
    isTripOnly: true,
    moods: ['tired', 'calm'],
    notes: ['Two steps up, one step back.', 'I have never heard so little.'],
  },
  {
    name: 'snow-cabin',
    coordinates: { lat: 51.76, lon: 10.66 },
    season: [11, 3],
    moods: ['calm', 'loved'],
    notes: [
      'Snowed in with soup and a bad jigsaw.',
      'First footprints of the morning were mine.',
      'Lit the stove with one match.',
      'Sledged until we couldn’t feel our knees.',
    ],
  },
  {
    name: 'tram',
    coordinates: { lat: 38.72, lon: -9.14 },
    isTripOnly: true,
    moods: ['happy'],
    notes: ['Tram 28, twice.'],
  },
  {
    name: 'lighthouse',
    coordinates: { lat: 54.18, lon: 12.08 },
    season: [9, 4],
    moods: ['calm', 'sad', 'loved'],
    notes: [
      'Had the whole pier to ourselves.',
      'Wind strong enough to lean on.',
      'Grandpa’s favourite spot. Missed him today.',
    ],
  },
  {
    name: 'noodles',
    coordinates: { lat: 52.5, lon: 13.42 },
    moods: ['happy', 'loved', 'tired'],
    notes: [
      'Queued forty minutes. Would queue again.',
      'Somebody ordered extra chilli for everyone.',
      'The cure for a long day.',
      'Six hours of broth, gone in six minutes.',
      'Our usual table, our usual order.',
    ],
  },
  {
    name: 'bicycle',
    coordinates: HOME_COORDINATES,
    moods: ['happy', 'tired', 'stressed'],
    notes: [
      'Green lights all the way to work.',
      'Mended the puncture myself.',
      'Found a street I had never seen.',
      'Late again, but what a ride.',
    ],
  },
  {
    name: 'rain',
    coordinates: { lat: 52.53, lon: 13.38 },
    moods: ['sad', 'tired', 'happy'],
    notes: [
      'Remembered the umbrella for once.',
      'Soaked by nine. Dry by five.',
      'My niece inspected every puddle.',
      'Third day of this.',
    ],
  },
  {
    name: 'autumn-park',
    coordinates: { lat: 52.51, lon: 13.36 },
    season: [9, 11],
    moods: ['calm', 'happy', 'loved'],
    notes: ['Lunch on our bench.', 'A pocket full of conkers.', 'The whole park turned overnight.'],
  },
  {
    name: 'bookshelf',
    coordinates: HOME_COORDINATES,
    moods: ['calm', 'tired', 'sad'],
    notes: [
      'One more chapter turned into five.',
      'Sorted them by colour. Can’t find anything.',
      'Finished it, and sat there a while.',
      'The shelves are up, and nearly level.',
      'Cancelled everything. No regrets.',
    ],
  },
  {
    name: 'record-player',
    coordinates: HOME_COORDINATES,
    moods: ['happy', 'loved', 'calm'],
    notes: [
      'Two euros at the flea market, not a scratch.',
      'Danced while the pasta boiled over.',
      'Dad’s old records arrived.',
      'Same side, four times.',
    ],
  },
  {
    name: 'market',
    coordinates: { lat: 52.51, lon: 13.46 },
    moods: ['happy', 'calm', 'stressed'],
    notes: [
      'Went for lemons. Came back with everything.',
      'Cooking for nine tonight.',
      'The plum man gave me one for the road.',
      'A good morning for doing very little.',
    ],
  },
  {
    name: 'dog',
    coordinates: { lat: 52.47, lon: 13.4 },
    moods: ['happy', 'loved', 'tired'],
    notes: [
      'Looking after Biscuit for the day.',
      'Threw the ball two hundred times.',
      'He sat! For almost a second.',
      'Made three friends, all of them dogs.',
    ],
  },
];

/** Returns the scenes of an ordinary day in `month`, which is from 1 to 12. */
export function listSeasonalScenes(month: number): Scene[] {
  return SCENES.filter(({ isTripOnly, season: [firstMonth, lastMonth] = [1, 12] }) => {
    const isInSeason =
      firstMonth <= lastMonth
        ? month >= firstMonth && month <= lastMonth
        : month >= firstMonth || month <= lastMonth;
    return isInSeason && !isTripOnly;
  });
}
