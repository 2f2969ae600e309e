import { getFriendshipId, inviteCodeSchema } from './friends';

describe('inviteCodeSchema', () => {
  it.each([
    'AB0CD1EFGH',
    ' ab0cd-1efgh ',
    'ABOCD IEFGH',
    'ab0cd–lefgh.',
    'ＡＢ０ＣＤ１ＥＦＧＨ',
    'fernday://invite/AB0CD1EFGH',
    'Join me! Open fernday://invite/AB0CD1EFGH, or type the code.',
  ])('normalizes "%s" to AB0CD1EFGH', input => {
    expect(inviteCodeSchema.parse(input)).toBe('AB0CD1EFGH');
  });

  it.each(['', 'AB0CD1EFG', 'AB0CD1EFGHJ', 'AB0CD1EFG😀'])(
    'refuses "%s" as invite-code-invalid',
    input => {
      expect(inviteCodeSchema.safeParse(input).error?.issues).toMatchObject([
        { message: 'invite-code-invalid' },
      ]);
    },
  );
});

it('gives two users one friendship id in either order', () => {
  expect(getFriendshipId('ben', 'ada')).toBe(getFriendshipId('ada', 'ben'));
});
