import { formatDayLabel } from './dayLabel';
import { buildEntry } from './testing/buildEntry';

const TODAY = '2027-03-05';

describe('formatDayLabel', () => {
  it('names the date, the media type and the mood', () => {
    expect(formatDayLabel(TODAY, buildEntry({ mood: 'calm' }), TODAY)).toBe(
      'Friday 5 March, photo, calm',
    );
  });

  it('says "no moment" for an empty day', () => {
    expect(formatDayLabel('2027-03-04', undefined, TODAY)).toBe('Thursday 4 March, no moment');
  });

  it('gives only the date of a future day', () => {
    expect(formatDayLabel('2027-03-06', undefined, TODAY)).toBe('Saturday 6 March');
  });

  it('names the status of a moment that the server does not have', () => {
    const entry = buildEntry({ mediaType: 'video', syncStatus: { kind: 'local-only' } });

    expect(formatDayLabel(TODAY, entry, TODAY)).toBe('Friday 5 March, video, only on this phone');
  });
});
