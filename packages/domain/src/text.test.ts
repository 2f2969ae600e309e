import { MAX_NOTE_LENGTH } from './moment';
import { isWithinTextLimit } from './text';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

describe('isWithinTextLimit', () => {
  it('counts a joined emoji as one character', () => {
    expect(isWithinTextLimit('a'.repeat(279) + FAMILY_EMOJI, MAX_NOTE_LENGTH)).toBe(true);
  });

  it('refuses one character over the limit', () => {
    expect(isWithinTextLimit('a'.repeat(280) + FAMILY_EMOJI, MAX_NOTE_LENGTH)).toBe(false);
  });

  it('refuses one grapheme that is longer than the rules allow', () => {
    expect(isWithinTextLimit(`a${'\u0301'.repeat(15)}`, 1)).toBe(false);
  });
});
