import { displayNameSchema, handleSchema, userRequestSchemas } from './user';

describe('handleSchema', () => {
  it.each(['sam', '@Sam', ' @ SAM\n', '＠Ｓａｍ', '\u200Esam\u200B'])('normalizes %p', text => {
    expect(handleSchema.parse(text)).toBe('sam');
  });

  it.each([
    ['sa', 'handle-too-short'],
    ['s'.repeat(21), 'handle-too-long'],
    ['sam rivera', 'handle-invalid'],
    ['sam/../x', 'handle-invalid'],
    ['__sam__', 'handle-taken'],
  ])('refuses %p as %s', (text, expectedReason) => {
    expect(handleSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedReason);
  });
});

describe('displayNameSchema', () => {
  it('collapses whitespace and composes accents', () => {
    expect(displayNameSchema.parse('  Zoe\u0308 \n Park ')).toBe('Zo\u00EB Park');
  });

  it('removes a direction override', () => {
    expect(displayNameSchema.parse('Ada\u202E Lane')).toBe('Ada Lane');
  });

  it('removes a lone surrogate and keeps a pair', () => {
    expect(displayNameSchema.parse('Ada\uD83D 🌿')).toBe('Ada 🌿');
  });

  it('accepts 30 emoji', () => {
    expect(displayNameSchema.safeParse('👨‍👩‍👧‍👦'.repeat(30)).success).toBe(true);
  });

  it.each([
    ['  ', 'name-required'],
    ['\u200B', 'name-required'],
    ['\u3164', 'name-required'],
    ['\u2800\uFE0F', 'name-required'],
    ['a'.repeat(31), 'name-too-long'],
  ])('refuses %p as %s', (text, expectedReason) => {
    expect(displayNameSchema.safeParse(text).error?.issues[0]?.message).toBe(expectedReason);
  });
});

describe('the createProfile request', () => {
  it.each([
    ['character', 'bear', true],
    ['character', 'dragon', false],
    ['photo', 'avatars/ada/1.jpg', true],
    ['photo', 'moments/ada/2027-03-05/1.jpg', false],
  ])('with the %s avatar %p is valid: %p', (avatarKind, avatarValue, isValid) => {
    const request = {
      displayName: 'Ada',
      handle: 'ada',
      timeZone: 'Europe/Berlin',
      avatarKind,
      avatarValue,
    };

    expect(userRequestSchemas.createProfile.safeParse(request).success).toBe(isValid);
  });
});
