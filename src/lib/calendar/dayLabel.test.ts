import { formatDayLabel, formatEmptyDayLabel } from './dayLabel';
import { buildEntry } from './testing/buildEntry';

const TODAY = '2027-03-05';

describe('formatDayLabel', () => {
  it('names the date, the media type and the mood', () => {
    expect(formatDayLabel(buildEntry({ mood: 'calm' }), TODAY)).toBe('Friday 5 March, photo, calm');
  });

  it('names the status of a moment that the server does not have', () => {
    const entry = buildEntry({ mediaType: 'video', syncStatus: { kind: 'local-only' } });

    expect(formatDayLabel(entry, TODAY)).toBe('Friday 5 March, video, only on this phone');
  });
});

describe('formatEmptyDayLabel', () => {
  const bounds = {
    firstEntryDate: '2027-03-02',
    joinDate: '2027-03-02',
    today: TODAY,
    restoreCursor: null,
  };

  it.each([
    ['2027-03-01', 'Monday 1 March'],
    ['2027-03-04', 'Thursday 4 March, no moment'],
    ['2027-03-06', 'Saturday 6 March'],
  ])('labels %s as "%s"', (localDate, expectedLabel) => {
    expect(formatEmptyDayLabel(localDate, bounds)).toBe(expectedLabel);
  });
});
