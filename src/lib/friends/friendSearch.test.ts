import { inviteStrings } from '@fernday/strings';

import { parseFriendSearch } from './friendSearch';

const CODE = '7K2MQ9XW4D';
const LINK = `https://invite.example.com/invite/${CODE}`;
const MESSAGE = inviteStrings.formatInviteMessage('Ada', LINK, CODE);

it.each([
  ['a code as it is displayed', '7K2MQ 9XW4D'],
  ['a code with a dash and a full stop', ' 7k2mq–9xw4d. '],
  ['a code in a sentence', 'hey, my code is: 7K2MQ-9XW4D 🙂'],
  ['a link', LINK],
  ['a link without its scheme', LINK.replace('https://', '')],
  ['a link with a query, in brackets', `<${LINK}?source=chat>`],
  ['a link between direction marks', `\u200E${LINK}\u200F`],
  ['a link inside a redirect', `https://mail.example.com/?url=${encodeURIComponent(LINK)}&id=1`],
  ['a message', MESSAGE],
  ['a message without its line breaks', MESSAGE.replaceAll('\n', '')],
  ['a message with a chat prefix', `[09/01/2027, 17:40] @ada_l: ${MESSAGE}`],
  ['a message whose link is wrapped', MESSAGE.replace('/7K2', '/7K2\n> ')],
  ['the last line of a message', MESSAGE.split('\n').at(-1)!],
  ['a message whose name resembles a link', MESSAGE.replace('Ada', 'invite/0000000000')],
  ['a release 1 message', `Open fernday://invite/${CODE} or enter the code 7K2MQ-9XW4D under “Add`],
])('finds the code in %s', (_description, input) => {
  expect(parseFriendSearch(input)).toEqual({ inviteCode: CODE, handle: null });
});

it.each([
  [' Cleo ', 'cleo'],
  ['@alexandria', 'alexandria'],
  ['cleo_smith1', 'cleo_smith1'],
])('parses %p as the handle %s', (input, handle) => {
  expect(parseFriendSearch(input)).toEqual({ inviteCode: null, handle });
});

it('parses ten letters and digits as both', () => {
  expect(parseFriendSearch(CODE)).toEqual({ inviteCode: CODE, handle: CODE.toLowerCase() });
});

it.each(['', 'cleo smith', '7K2MQ-9X', 'cleo@example.com', 'jo@gmail.com', LINK.slice(0, -2)])(
  'returns null for %p',
  input => {
    expect(parseFriendSearch(input)).toBeNull();
  },
);
