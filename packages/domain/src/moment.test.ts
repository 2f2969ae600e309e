import { getEffectiveVisibility, isSealed } from './moment';

const SEAL_AT = Date.parse('2027-03-05T23:00:00Z');
const GLOBE_DRAFT = { state: 'draft', sealAt: SEAL_AT, visibility: 'globe' } as const;

describe('isSealed', () => {
  it('is false for a draft before sealAt', () => {
    expect(isSealed(GLOBE_DRAFT, new Date(SEAL_AT - 1))).toBe(false);
  });

  it('is true for a draft at sealAt', () => {
    expect(isSealed(GLOBE_DRAFT, new Date(SEAL_AT))).toBe(true);
  });

  it('is true for a sealed moment when the clock is set back', () => {
    expect(isSealed({ ...GLOBE_DRAFT, state: 'sealed' }, new Date(SEAL_AT - 1))).toBe(true);
  });
});

describe('getEffectiveVisibility', () => {
  it('keeps globe before sealAt', () => {
    expect(getEffectiveVisibility(GLOBE_DRAFT, new Date(SEAL_AT - 1))).toBe('globe');
  });

  it('changes globe to friends at sealAt', () => {
    expect(getEffectiveVisibility(GLOBE_DRAFT, new Date(SEAL_AT))).toBe('friends');
  });
});
