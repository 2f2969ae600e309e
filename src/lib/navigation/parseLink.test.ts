import { FRIENDS_LINK, getInviteLink, getMomentLink, TODAY_LINK } from '@fernday/domain';

import { parseLink } from './parseLink';

describe('parseLink', () => {
  it('opens a moment above Today', () => {
    expect(parseLink(getMomentLink('ben_2027-03-05'))).toEqual({
      tabName: 'Today',
      route: { name: 'MomentDetail', params: { momentId: 'ben_2027-03-05' } },
    });
  });

  it.each(['', '/', '?source=chat'])('opens an invite with the suffix %p above Friends', suffix => {
    expect(parseLink(getInviteLink('ABCD2345') + suffix)).toEqual({
      tabName: 'Friends',
      route: { name: 'Invite', params: { inviteCode: 'ABCD2345' } },
    });
  });

  it.each([
    'https://invite.example.com/invite/ABCD2345',
    'https://example.com/invite/ABCD2345/?source=/invite/chat',
  ])('opens %s like the fernday:// link', url => {
    expect(parseLink(url)).toEqual(parseLink('fernday://invite/ABCD2345'));
  });

  it('selects the Friends tab', () => {
    expect(parseLink(FRIENDS_LINK)).toEqual({ tabName: 'Friends' });
  });

  it.each([
    TODAY_LINK,
    'fernday://',
    'fernday://invite/',
    getMomentLink('..'),
    getMomentLink('ben_2027-13-45'),
  ])('leads %p to Today', url => {
    expect(parseLink(url)).toEqual({ tabName: 'Today' });
  });
});
