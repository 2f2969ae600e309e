import { parseAppConfig } from './appConfig';

const firebase = { apiKey: 'key', projectId: 'fernday', appId: '1:2:web:3' };
const supportEmail = 'support@example.com';

it('removes whitespace around pasted values', () => {
  const json = { firebase: { ...firebase, apiKey: ' key\n' }, supportEmail: ` ${supportEmail} ` };

  expect(parseAppConfig(json)).toMatchObject({ firebase, supportEmail });
});

it('names every empty or absent value', () => {
  const json = { firebase: { apiKey: '', projectId: 'fernday' }, supportEmail: '' };

  expect(() => parseAppConfig(json)).toThrow(/: firebase.apiKey, firebase.appId, supportEmail$/);
});

it('rejects a support address that is not an e-mail address', () => {
  expect(() => parseAppConfig({ firebase, supportEmail: 'support' })).toThrow('supportEmail');
});

it.each([
  [undefined, 'https://us-central1-fernday.cloudfunctions.net'],
  ['', 'https://us-central1-fernday.cloudfunctions.net'],
  [' https://Invite.example.com/ ', 'https://invite.example.com'],
])('resolves the inviteOrigin %p to %s', (inviteOrigin, expected) => {
  expect(parseAppConfig({ firebase, supportEmail, inviteOrigin }).inviteOrigin).toBe(expected);
});

it.each(['example.com', 'http://example.com', 'https://example.com/invite'])(
  'rejects the inviteOrigin %s',
  inviteOrigin => {
    expect(() => parseAppConfig({ firebase, supportEmail, inviteOrigin })).toThrow('inviteOrigin');
  },
);
